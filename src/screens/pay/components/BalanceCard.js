import Hint from '~components/feedback/Hint';
import AmountLine from '~components/layout/AmountLine';
import Card from '~components/layout/Card';
import Divider from '~components/layout/Divider';
import WrapRow from '~components/layout/WrapRow';
import {formatCount} from '~domain/text';
import PayStatusBadge from './PayStatusBadge';

const TOTAL_COLORS = {short: 'danger', paid: 'success', overpaid: 'warning'};

const BalanceCard = ({details}) => {
  const {
    statement,
    jobs,
    deductions,
    earnedCents,
    deductionsCents,
    paidCents,
    movedCents,
    outstandingCents,
    status,
  } = details;
  return (
    <Card>
      <WrapRow isSpread>
        <Hint>{formatCount(jobs.length, 'job')}</Hint>
        <PayStatusBadge status={status} outstandingCents={outstandingCents} />
      </WrapRow>
      <AmountLine label="You earned" cents={earnedCents} />
      {deductions.length > 0 && (
        <AmountLine
          label={`Deductions (${deductions.length})`}
          cents={-deductionsCents}
        />
      )}
      {statement.retainageCents > 0 && (
        <AmountLine label="Retainage" cents={-statement.retainageCents} />
      )}
      <AmountLine label="You were paid" cents={paidCents + movedCents} />
      {movedCents > 0 && (
        <AmountLine label="Of that, for earlier weeks" cents={movedCents} />
      )}
      <Divider />
      <AmountLine
        label={outstandingCents < 0 ? 'Overpaid by' : 'Still owed'}
        cents={Math.abs(outstandingCents)}
        color={TOTAL_COLORS[status]}
        isTotal
      />
    </Card>
  );
};

export default BalanceCard;
