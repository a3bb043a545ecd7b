import Chip from '~components/controls/Chip';
import DateRangeFields from '~components/forms/DateRangeFields';
import FormSheet from '~components/forms/FormSheet';
import WrapRow from '~components/layout/WrapRow';
import {addDays} from '~domain/period';
import useSaveForm from '~hooks/useSaveForm';
import {setStatementDates} from '~redux/slices/payStatementsSlice';

const StatementDatesSheet = ({period, onClose}) => {
  const form = useSaveForm({
    defaultValues: {startDate: period.startDate, endDate: period.endDate},
    createAction: dates => setStatementDates({period, ...dates}),
    onSaved: onClose,
  });

  const setDayCount = dayCount =>
    form.setValue(
      'endDate',
      addDays(form.getValues('startDate'), dayCount - 1),
      {shouldDirty: true, shouldValidate: true},
    );

  return (
    <FormSheet form={form} title="Days this statement covers" onClose={onClose}>
      <DateRangeFields control={form.control} />
      <WrapRow>
        <Chip label="Make it 1 week" onPress={() => setDayCount(7)} />
        <Chip label="Make it 2 weeks" onPress={() => setDayCount(14)} />
      </WrapRow>
    </FormSheet>
  );
};

export default StatementDatesSheet;
