import AmountField from '~components/forms/AmountField';
import TextField from '~components/forms/TextField';
import {validateName, validatePrice} from '~domain/fieldRules';

/** The `name` and `pay` fields of a price. `focusedField` names one of them. */
const PriceFields = ({form, payLabel, focusedField}) => (
  <>
    <TextField
      control={form.control}
      name="name"
      label="Name"
      validate={validateName}
      autoFocus={focusedField === 'name'}
      hasNextField
    />
    <AmountField
      control={form.control}
      name="pay"
      label={payLabel}
      validate={validatePrice}
      autoFocus={focusedField === 'pay'}
      onSubmitEditing={form.submit}
    />
  </>
);

export default PriceFields;
