import CheckMark from '~components/controls/CheckMark';
import Stepper from '~components/controls/Stepper';
import ListRow from '~components/layout/ListRow';
import SplitRow from '~components/layout/SplitRow';
import {useCurrency} from '~context/CurrencyContext';
import {joinDetails} from '~domain/text';
import {calculateItemPay, validateQuantity} from '../calculatorItems';

/** `quantityText` is undefined while the item is unchecked. */
const CalculatorRow = ({item, pricedJob, quantityText, onChange}) => {
  const {formatCents} = useCurrency();
  const isChecked = quantityText !== undefined;
  const errorMessage = validateQuantity(item, quantityText);
  const payCents = calculateItemPay(item, pricedJob);
  const unitText = item.payCents
    ? `${formatCents(item.payCents)} each`
    : 'No pay';
  const uncheckItem = () => onChange(undefined);

  return (
    <SplitRow
      control={
        isChecked && (
          <Stepper
            label={item.name}
            text={quantityText}
            onChange={onChange}
            onStepToZero={uncheckItem}
          />
        )
      }>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={<CheckMark isChecked={isChecked} />}
        title={item.name}
        subtitle={
          errorMessage ??
          joinDetails(unitText, payCents > 0 && formatCents(payCents))
        }
        subtitleColor={errorMessage ? 'danger' : 'textMuted'}
        onPress={isChecked ? uncheckItem : () => onChange('1')}
      />
    </SplitRow>
  );
};

export default CalculatorRow;
