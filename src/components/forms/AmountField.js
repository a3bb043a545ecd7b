import Text from '~components/base/Text';
import {useCurrency} from '~context/CurrencyContext';
import TextField from './TextField';

/** A TextField for money. Its value is the text as typed. */
const AmountField = ({variant = 'input', ...fieldProps}) => {
  const {currencySymbol} = useCurrency();
  return (
    <TextField
      variant={variant}
      leading={<Text variant={variant}>{currencySymbol}</Text>}
      placeholder="0.00"
      keyboardType="decimal-pad"
      selectTextOnFocus
      {...fieldProps}
    />
  );
};

export default AmountField;
