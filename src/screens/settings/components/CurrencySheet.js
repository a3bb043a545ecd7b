import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import {useCurrency} from '~context/CurrencyContext';
import {validateCurrencySymbol} from '~domain/fieldRules';
import useSaveForm from '~hooks/useSaveForm';
import {updateSettings} from '~redux/slices/settingsSlice';

const CurrencySheet = ({onClose}) => {
  const form = useSaveForm({
    defaultValues: {currency: useCurrency().currencySymbol},
    createAction: ({currency}) => updateSettings({currency: currency.trim()}),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Currency symbol" onClose={onClose}>
      <TextField
        control={form.control}
        name="currency"
        label="Symbol"
        hint="Only the symbol changes. Amounts are not converted."
        validate={validateCurrencySymbol}
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
};

export default CurrencySheet;
