import moment from 'moment';
import DateTimeField from '~components/forms/DateTimeField';
import FormSheet from '~components/forms/FormSheet';
import {formatWeekdayDate} from '~domain/dateFormat';
import {parseMiles} from '~domain/miles';
import {isOpenShift} from '~domain/shift';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {addShift, removeShift, updateShift} from '~redux/slices/shiftsSlice';
import MilesField from './MilesField';

const getYesterdayAt = hour => moment({hour}).subtract(1, 'day').valueOf();

/** Edits `shift`, or adds a past shift. */
const ShiftSheet = ({shift, onClose}) => {
  const {removeAfterConfirming} = useRemoval();
  const form = useSaveForm({
    defaultValues: shift
      ? {
          startedAt: shift.startedAt,
          endedAt: shift.endedAt,
          miles: String(shift.miles ?? ''),
        }
      : {startedAt: getYesterdayAt(8), endedAt: getYesterdayAt(17), miles: ''},
    createAction: values => {
      const changes = {...values, miles: parseMiles(values.miles)};
      return shift
        ? updateShift({shiftId: shift.id, changes})
        : addShift(changes);
    },
    onSaved: onClose,
  });

  const deleteShift = () =>
    removeAfterConfirming({
      name: `the shift on ${formatWeekdayDate(shift.startedAt)}`,
      message: 'Its hours and miles go with it. Your jobs stay.',
      action: removeShift({shiftId: shift.id}),
      onRemoved: onClose,
    });

  return (
    <FormSheet
      form={form}
      title={shift ? 'Edit shift' : 'Add a past shift'}
      onDelete={shift && deleteShift}
      onClose={onClose}>
      <DateTimeField control={form.control} name="startedAt" label="Started" />
      {!(shift && isOpenShift(shift)) && (
        <DateTimeField control={form.control} name="endedAt" label="Ended" />
      )}
      <MilesField control={form.control} />
    </FormSheet>
  );
};

export default ShiftSheet;
