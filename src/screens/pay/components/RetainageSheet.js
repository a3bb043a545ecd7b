import AmountField from '~components/forms/AmountField';
import DateTimeField from '~components/forms/DateTimeField';
import FormSheet from '~components/forms/FormSheet';
import {allowBlank, validateAmount} from '~domain/fieldRules';
import {formatPlainAmount, parseAmount} from '~domain/money';
import {toPeriod} from '~domain/payStatement';
import useSaveForm from '~hooks/useSaveForm';
import {setRetainage} from '~redux/slices/payStatementsSlice';

const RetainageSheet = ({statement, onClose}) => {
  const isNew = statement.retainageCents === 0;
  const form = useSaveForm({
    defaultValues: {
      amount: isNew ? '' : formatPlainAmount(statement.retainageCents),
      retainageReleasedDate: statement.retainageReleasedDate,
    },
    createAction: ({amount, retainageReleasedDate}) =>
      setRetainage({
        period: toPeriod(statement),
        retainageCents: parseAmount(amount) ?? 0,
        retainageReleasedDate,
      }),
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title="Retainage" onClose={onClose}>
      <AmountField
        control={form.control}
        name="amount"
        label="Amount held back"
        hint="Pay that the company keeps for now and owes you later."
        validate={allowBlank(validateAmount)}
        autoFocus={isNew}
      />
      {!isNew && (
        <DateTimeField
          control={form.control}
          name="retainageReleasedDate"
          label="Released on"
          hint="If it came inside a later deposit, move it from that statement instead."
          mode="date"
          isClearable
        />
      )}
    </FormSheet>
  );
};

export default RetainageSheet;
