import {createSelector} from '@reduxjs/toolkit';
import {createPageMapper} from '~redux/persistence/pages';
import {createNewestFirstComparator, takeNewest} from './newestFirst';

const compareByDate = createNewestFirstComparator(expense => expense.date);

// Reversed first, so that a day's latest entry leads.
const listSortedPages = createPageMapper(expenses =>
  expenses.reverse().sort(compareByDate),
);

export const selectExpensePages = state => state.expenses;

/** (state, count) → at least the newest `count` expenses, in whole days. */
export const selectNewestExpenses = createSelector(
  [selectExpensePages, (_state, count) => count],
  (pages, count) => takeNewest(listSortedPages(pages), compareByDate, count),
);
