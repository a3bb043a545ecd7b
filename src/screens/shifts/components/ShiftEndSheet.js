import {useSelector} from 'react-redux';
import Text from '~components/base/Text';
import DateTimeField from '~components/forms/DateTimeField';
import FormSheet from '~components/forms/FormSheet';
import {formatTime, formatWeekdayDate} from '~domain/dateFormat';
import {HOUR_MS} from '~domain/period';
import {findLastJobActivity} from '~domain/shift';
import useSaveForm from '~hooks/useSaveForm';
import {selectJobs} from '~redux/selectors/jobSelectors';
import {updateShift} from '~redux/slices/shiftsSlice';

const USUAL_SHIFT_HOURS = 8;

/** Asks when a forgotten shift ended, and closes with the saved time. */
const ShiftEndSheet = ({shift, onClose}) => {
  const lastActivityAt = findLastJobActivity(shift, useSelector(selectJobs));
  const form = useSaveForm({
    defaultValues: {
      endedAt: lastActivityAt ?? shift.startedAt + USUAL_SHIFT_HOURS * HOUR_MS,
    },
    createAction: changes => updateShift({shiftId: shift.id, changes}),
    onSaved: ({payload}) => onClose(payload.changes.endedAt),
  });
  const suggestion =
    lastActivityAt === null
      ? `${USUAL_SHIFT_HOURS} hours after the start`
      : 'your last job activity';

  return (
    <FormSheet
      form={form}
      title="When did this shift end?"
      submitLabel="End shift"
      onClose={onClose}>
      <Text color="textMuted">
        It started on {formatWeekdayDate(shift.startedAt)} at{' '}
        {formatTime(shift.startedAt)}.
      </Text>
      <DateTimeField
        control={form.control}
        name="endedAt"
        label="Ended"
        hint={`Suggested: ${suggestion}. Tap to change it.`}
      />
    </FormSheet>
  );
};

export default ShiftEndSheet;
