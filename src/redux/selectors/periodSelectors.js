import {createSelector} from '@reduxjs/toolkit';
import {sumExpenses} from '~domain/expense';
import {sumJobTotals} from '~domain/jobPay';
import {getPeriodRange, toDate} from '~domain/period';
import {createPageMapper} from '~redux/persistence/pages';
import {selectExpensePages} from './expenseSelectors';
import {selectJobPages} from './jobSelectors';
import {createNewestFirstComparator} from './newestFirst';
import {selectWeekStart} from './settingsSelectors';

/**
 * Returns a query for the records whose `field` is in [start, end), newest
 * first. It reads only the pages whose values reach into that interval.
 */
const createRangeQuery = field => {
  const compare = createNewestFirstComparator(record => record[field]);
  const listSortedPages = createPageMapper(records =>
    records.filter(record => record[field] !== null).sort(compare),
  );
  return (pages, start, end) =>
    listSortedPages(pages)
      .filter(
        page =>
          page.length > 0 &&
          page[0][field] >= start &&
          page.at(-1)[field] < end,
      )
      .flat()
      .filter(record => record[field] >= start && record[field] < end)
      .sort(compare);
};

const queryJobsByCompletion = createRangeQuery('completedAt');
const queryExpensesByDate = createRangeQuery('date');

export const selectRangeStart = (_state, range) => range.startTimestamp;
export const selectRangeEnd = (_state, range) => range.endTimestamp;

/** (state, range) → the jobs completed in `range`, newest first. */
export const selectCompletedJobsInRange = createSelector(
  [selectJobPages, selectRangeStart, selectRangeEnd],
  queryJobsByCompletion,
);

/**
 * (state, range) → the expenses of both scopes dated in `range`, newest first.
 */
export const selectExpensesInRange = createSelector(
  [selectExpensePages, selectRangeStart, selectRangeEnd],
  (pages, start, end) => queryExpensesByDate(pages, toDate(start), toDate(end)),
);

const selectRangeTotals = createSelector(
  [
    selectRangeStart,
    selectRangeEnd,
    (_state, _range, unit) => unit,
    selectCompletedJobsInRange,
    selectExpensesInRange,
  ],
  (startTimestamp, endTimestamp, unit, jobs, datedExpenses) => {
    const expenses =
      unit === 'day'
        ? datedExpenses.filter(expense => expense.scope === 'day')
        : datedExpenses;
    const earningsCents = sumJobTotals(jobs);
    const expensesCents = sumExpenses(expenses);
    return {
      unit,
      range: {startTimestamp, endTimestamp},
      jobs,
      expenses,
      earningsCents,
      expensesCents,
      profitCents: earningsCents - expensesCents,
    };
  },
);

/**
 * Selects a period's totals and the records behind them. A day counts day-scope
 * expenses only. The range is not memoized, since the time zone can change.
 */
export const selectPeriodTotals = (state, unit, timestamp) =>
  selectRangeTotals(
    state,
    getPeriodRange(unit, timestamp, selectWeekStart(state)),
    unit,
  );
