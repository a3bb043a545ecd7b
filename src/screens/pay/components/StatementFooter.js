import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Button from '~components/controls/Button';
import ButtonRow from '~components/controls/ButtonRow';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {useToast} from '~context/ToastContext';
import {buildDisputeText} from '~domain/dispute';
import {createId} from '~domain/id';
import {findDeposit} from '~domain/payStatement';
import {toDate} from '~domain/period';
import useLinks from '~hooks/useLinks';
import usePressGuard from '~hooks/usePressGuard';
import useSave from '~hooks/useSave';
import {
  removePayment,
  removeStatement,
  savePayment,
} from '~redux/slices/payStatementsSlice';
import PaymentSheet from './PaymentSheet';

const StatementFooter = ({details}) => {
  const {period, statement, isRecorded, outstandingCents, markedCents, status} =
    details;
  const {openSheet} = useDialog();
  const {showToast} = useToast();
  const {shareText} = useLinks();
  const {currencySymbol, formatCents} = useCurrency();
  const save = useSave();
  // The buttons replace each other, so they share one double-tap guard.
  const runGuarded = usePressGuard(handler => handler());
  const hasDeposit = findDeposit(statement) !== undefined;

  const addPayment = () => {
    const suggestedCents = hasDeposit
      ? outstandingCents
      : outstandingCents - markedCents;
    openSheet(PaymentSheet, {period, suggestedCents});
  };

  const markPaidInFull = async () => {
    const payment = {
      id: createId(),
      date: toDate(Date.now()),
      amountCents: outstandingCents,
    };
    const undoAction = isRecorded
      ? removePayment({period, paymentId: payment.id})
      : removeStatement({period});
    if (await save(savePayment({period, payment}))) {
      showToast(`${formatCents(outstandingCents)} recorded as paid today`, {
        action: {label: 'Undo', onPress: () => save(undoAction)},
      });
    }
  };

  const shareDispute = () =>
    shareText(buildDisputeText(details, currencySymbol));

  return (
    <ButtonRow>
      <Button
        label="Add payment"
        variant="secondary"
        onPress={() => runGuarded(addPayment)}
      />
      {!hasDeposit && markedCents === 0 && outstandingCents > 0 && (
        <Button
          label="Paid in full"
          icon={Check}
          variant="accent"
          onPress={() => runGuarded(markPaidInFull)}
        />
      )}
      {hasDeposit && (status === 'short' || markedCents > 0) && (
        <Button
          label="Share dispute"
          icon={Share}
          variant="accent"
          onPress={() => runGuarded(shareDispute)}
        />
      )}
    </ButtonRow>
  );
};

export default StatementFooter;
