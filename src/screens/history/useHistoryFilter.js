import {useDeferredValue, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {addPeriods, getPeriodRange} from '~domain/period';
import {useToday} from '~hooks/useClock';
import {selectWeekStart} from '~redux/selectors/settingsSelectors';

export const ANY_DATE = {label: 'Any date'};

const NO_CRITERIA = {query: '', status: null, dates: ANY_DATE};

/**
 * `dates` is ANY_DATE, {label, range}, or {label, unit, offset} relative to
 * `today`.
 */
const resolveRange = ({range = null, unit, offset}, today, weekStart) =>
  unit
    ? getPeriodRange(unit, addPeriods(unit, today, offset), weekStart)
    : range;

/**
 * Returns the `criteria` that the controls show, and the `filter` to select
 * with.
 */
const useHistoryFilter = () => {
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const weekStart = useSelector(selectWeekStart);
  const today = useToday();
  // A typed letter paints before the list is searched.
  const {query, status, dates} = useDeferredValue(criteria);
  const filter = useMemo(
    () => ({query, status, range: resolveRange(dates, today, weekStart)}),
    [query, status, dates, today, weekStart],
  );

  return {
    criteria,
    filter,
    isFiltered: query.trim() !== '' || status !== null || dates !== ANY_DATE,
    updateCriteria: changes =>
      setCriteria(previous => ({...previous, ...changes})),
    clearCriteria: () => setCriteria(NO_CRITERIA),
  };
};

export default useHistoryFilter;
