import {useSelector} from 'react-redux';
import {selectPeriodTotals} from '~redux/selectors/periodSelectors';
import {useToday} from './useClock';

/**
 * Returns the totals of the `unit` period around `timestamp`, by default today.
 */
const usePeriodTotals = (unit, timestamp) => {
  const today = useToday();
  return useSelector(state =>
    selectPeriodTotals(state, unit, timestamp ?? today),
  );
};

export default usePeriodTotals;
