import Banknote from 'lucide-react-native/icons/banknote';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Amount from '~components/base/Amount';
import Chip from '~components/controls/Chip';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import WrapRow from '~components/layout/WrapRow';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {formatDate} from '~domain/dateFormat';
import {DEDUCTION_KIND_LABELS} from '~domain/expense';
import {PAYMENT_KIND_LABELS} from '~domain/payStatement';
import {toTimestamp} from '~domain/period';
import {joinDetails} from '~domain/text';
import DeductionSheet from './DeductionSheet';
import PaymentSheet from './PaymentSheet';
import RetainageSheet from './RetainageSheet';

const EntryRow = ({cents, ...rowProps}) => (
  <ListRow
    value={<Amount cents={cents} />}
    subtitleLineCount={2}
    hasChevron
    {...rowProps}
  />
);

/** The payments, deductions and retainage of a statement. */
const StatementEntries = ({
  details: {period, statement, deductions, heldCents},
}) => {
  const {openSheet} = useDialog();
  const {formatCents} = useCurrency();
  const {payments, retainageCents, retainageReleasedDate} = statement;
  const hasEntries =
    payments.length > 0 || deductions.length > 0 || retainageCents > 0;
  const editRetainage = () => openSheet(RetainageSheet, {statement});

  return (
    <>
      {hasEntries && (
        <ListCard>
          {payments.map(payment => (
            <EntryRow
              key={payment.id}
              icon={Banknote}
              title={PAYMENT_KIND_LABELS[payment.kind]}
              subtitle={joinDetails(
                formatDate(toTimestamp(payment.date)),
                payment.sourceStatementId && 'in a later deposit',
              )}
              cents={payment.amountCents}
              onPress={() => openSheet(PaymentSheet, {period, payment})}
            />
          ))}
          {deductions.map(deduction => (
            <EntryRow
              key={deduction.id}
              icon={CircleMinus}
              title={DEDUCTION_KIND_LABELS[deduction.deductionKind]}
              subtitle={deduction.note}
              cents={-deduction.amountCents}
              onPress={() => openSheet(DeductionSheet, {period, deduction})}
            />
          ))}
          {retainageCents > 0 && (
            <EntryRow
              icon={Lock}
              title="Retainage"
              subtitle={
                heldCents > 0
                  ? `${formatCents(heldCents)} still held`
                  : joinDetails(
                      'Released',
                      retainageReleasedDate &&
                        formatDate(toTimestamp(retainageReleasedDate)),
                    )
              }
              cents={retainageCents}
              onPress={editRetainage}
            />
          )}
        </ListCard>
      )}
      <WrapRow>
        <Chip
          label="Deduction"
          accessibilityLabel="Add deduction"
          icon={Plus}
          onPress={() => openSheet(DeductionSheet, {period})}
        />
        {retainageCents === 0 && (
          <Chip
            label="Retainage"
            accessibilityLabel="Add retainage"
            icon={Plus}
            onPress={editRetainage}
          />
        )}
      </WrapRow>
    </>
  );
};

export default StatementEntries;
