import AmountField from '~components/forms/AmountField';
import DateTimeField from '~components/forms/DateTimeField';
import FormSheet from '~components/forms/FormSheet';
import {useCurrency} from '~context/CurrencyContext';
import {validateAmount} from '~domain/fieldRules';
import {createId} from '~domain/id';
import {formatPlainAmount, parseAmount} from '~domain/money';
import {toDate} from '~domain/period';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {removePayment, savePayment} from '~redux/slices/payStatementsSlice';

/** Edits `payment`, or adds one that starts at `suggestedCents`. */
const PaymentSheet = ({period, payment, suggestedCents, onClose}) => {
  const {removeAfterConfirming} = useRemoval();
  const {formatCents} = useCurrency();
  const suggestedAmount =
    suggestedCents > 0 ? formatPlainAmount(suggestedCents) : '';
  const form = useSaveForm({
    defaultValues: {
      amount: payment
        ? formatPlainAmount(payment.amountCents)
        : suggestedAmount,
      date: payment?.date ?? toDate(Date.now()),
    },
    createAction: ({amount, date}) =>
      savePayment({
        period,
        payment: {
          id: payment?.id ?? createId(),
          date,
          amountCents: parseAmount(amount),
        },
      }),
    onSaved: onClose,
  });

  const deletePayment = () =>
    removeAfterConfirming({
      name: `the ${formatCents(payment.amountCents)} payment`,
      message: 'This statement is then owed that much again.',
      action: removePayment({period, paymentId: payment.id}),
      onRemoved: onClose,
    });

  return (
    <FormSheet
      form={form}
      title={payment ? 'Edit payment' : 'Add payment'}
      onDelete={payment && deletePayment}
      onClose={onClose}>
      <AmountField
        control={form.control}
        name="amount"
        label="Amount received"
        validate={validateAmount}
        autoFocus={!payment}
      />
      <DateTimeField
        control={form.control}
        name="date"
        label="Paid on"
        mode="date"
      />
    </FormSheet>
  );
};

export default PaymentSheet;
