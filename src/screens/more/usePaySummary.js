import {useDeferredValue} from 'react';
import {useSelector} from 'react-redux';
import {useCurrency} from '~context/CurrencyContext';
import {formatCount} from '~domain/text';
import {useToday} from '~hooks/useClock';
import {selectPayTotals} from '~redux/selectors/paySelectors';

/** Returns the subtitle of the Check my pay row. */
const usePaySummary = () => {
  const today = useToday();
  const {formatCents} = useCurrency();
  // The totals first read every job, so the menu paints before them.
  const hasPainted = useDeferredValue(true, false);
  const totals = useSelector(state =>
    hasPainted ? selectPayTotals(state, today) : null,
  );
  return totals?.shortCount > 0
    ? `${formatCount(totals.shortCount, 'statement')} short by ${formatCents(totals.shortCents)}`
    : 'Catch short-paid jobs';
};

export default usePaySummary;
