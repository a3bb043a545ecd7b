import Badge from '~components/feedback/Badge';
import {useCurrency} from '~context/CurrencyContext';

const BADGES = {
  current: {label: 'This week', tone: 'muted'},
  awaiting: {label: 'Awaiting pay', tone: 'info'},
  unchecked: {label: 'Not checked', tone: 'muted'},
  paid: {label: 'Paid in full', tone: 'success'},
  short: {label: 'Short', tone: 'danger', hasAmount: true},
  overpaid: {label: 'Overpaid', tone: 'warning', hasAmount: true},
};

const PayStatusBadge = ({status, outstandingCents}) => {
  const {formatCents} = useCurrency();
  const {label, tone, hasAmount} = BADGES[status];
  return (
    <Badge
      tone={tone}
      label={
        hasAmount
          ? `${label} ${formatCents(Math.abs(outstandingCents))}`
          : label
      }
    />
  );
};

export default PayStatusBadge;
