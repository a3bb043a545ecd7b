import Text from '~components/base/Text';
import AmountField from '~components/forms/AmountField';
import ChoiceField from '~components/forms/ChoiceField';
import FormSheet from '~components/forms/FormSheet';
import {validateAmount} from '~domain/fieldRules';
import {parseAmount} from '~domain/money';
import useSubmitForm from '~hooks/useSubmitForm';

const SIGN_OPTIONS = [
  {value: 1, label: 'Paid to you'},
  {value: -1, label: 'Taken off'},
];

/** Closes with the signed cents of a statement row that could not be read. */
const RowAmountSheet = ({row, onClose}) => {
  const form = useSubmitForm({
    defaultValues: {amount: '', sign: 1},
    onSubmit: ({amount, sign}) => sign * parseAmount(amount),
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Row ${row.rowNumber}`}
      submitLabel="Done"
      onClose={onClose}>
      <Text color="textMuted" numberOfLines={4}>
        {row.text}
      </Text>
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        validate={validateAmount}
        autoFocus
      />
      <ChoiceField
        control={form.control}
        name="sign"
        label="This amount was"
        options={SIGN_OPTIONS}
        isSegmented
      />
    </FormSheet>
  );
};

export default RowAmountSheet;
