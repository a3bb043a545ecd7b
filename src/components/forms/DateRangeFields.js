import {validateEndDate} from '~domain/fieldRules';
import DateTimeField from './DateTimeField';

/** The inclusive `startDate` and `endDate` fields of a form. */
const DateRangeFields = ({control}) => (
  <>
    <DateTimeField
      control={control}
      name="startDate"
      label="First day"
      mode="date"
    />
    <DateTimeField
      control={control}
      name="endDate"
      label="Last day"
      mode="date"
      validate={validateEndDate}
    />
  </>
);

export default DateRangeFields;
