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

/** (state, range) → the expenses of both scopes dated in `range`, newest first. */
export const selectExpensesInRange = createSelector(
  [selectExpensePages, selectRangeStart, selectRangeEnd],
  (pages, start, end) => queryExpensesByDate(pages, toDate(start), toDate(end)),
);

export const selectPeriodUnit = (_state, unit) => unit;

/** (state, unit, timestamp) → the period's range, using the week start setting. */
const selectPeriodRange = createSelector(
  [selectPeriodUnit, (_state, _unit, timestamp) => timestamp, selectWeekStart],
  getPeriodRange,
);

const selectPeriodJobs = (state, unit, timestamp) =>
  selectCompletedJobsInRange(state, selectPeriodRange(state, unit, timestamp));

const selectPeriodExpenses = (state, unit, timestamp) =>
  selectExpensesInRange(state, selectPeriodRange(state, unit, timestamp));

/**
 * (state, unit, timestamp) → the period's totals and the records behind them.
 * A day counts day-scope expenses only.
 */
export const selectPeriodTotals = createSelector(
  [selectPeriodUnit, selectPeriodRange, selectPeriodJobs, selectPeriodExpenses],
  (unit, range, jobs, datedExpenses) => {
    const expenses =
      unit === 'day'
        ? datedExpenses.filter(expense => expense.scope === 'day')
        : datedExpenses;
    const earningsCents = sumJobTotals(jobs);
    const expensesCents = sumExpenses(expenses);
    const profitCents = earningsCents - expensesCents;
    return {range, jobs, expenses, earningsCents, expensesCents, profitCents};
  },
);
