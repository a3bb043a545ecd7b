import DateRangeFields from '~components/forms/DateRangeFields';
import FormSheet from '~components/forms/FormSheet';
import {getPeriodRange, toDateRange, toTimestampRange} from '~domain/period';
import useSubmitForm from '~hooks/useSubmitForm';

/** Closes with the chosen timestamp range. */
const DateRangeSheet = ({
  range = getPeriodRange('day', Date.now()),
  onClose,
}) => {
  const form = useSubmitForm({
    defaultValues: toDateRange(range),
    onSubmit: toTimestampRange,
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Choose dates"
      submitLabel="Show jobs"
      onClose={onClose}>
      <DateRangeFields control={form.control} />
    </FormSheet>
  );
};

export default DateRangeSheet;
