import {createSelector} from '@reduxjs/toolkit';
import {sumPayments} from '~domain/payStatement';
import {isInRange} from '~domain/period';
import {calculateTaxYear, getYearRange} from '~domain/tax';
import {selectReceipts} from './paySelectors';
import {
  selectCompletedJobsInRange,
  selectExpensesInRange,
} from './periodSelectors';
import {selectSettings} from './settingsSelectors';
import {selectShiftsInRange} from './shiftSelectors';

const selectYear = (_state, year) => year;

/** (state, year) → the result of `calculateTaxYear`. */
export const selectTaxYear = createSelector(
  [
    selectYear,
    (state, year) => selectCompletedJobsInRange(state, getYearRange(year)),
    (state, year) => selectExpensesInRange(state, getYearRange(year)),
    (state, year) => selectShiftsInRange(state, getYearRange(year)),
    selectSettings,
  ],
  (year, jobs, expenses, overlappingShifts, settings) => {
    const range = getYearRange(year);
    const shifts = overlappingShifts.filter(shift =>
      isInRange(shift.startedAt, range),
    );
    return calculateTaxYear({year, jobs, expenses, shifts, settings});
  },
);

/**
 * (state, year) → the cents received. Moved money is already in its deposit.
 */
export const selectReceivedInYear = createSelector(
  [selectReceipts, selectYear],
  (receipts, year) =>
    sumPayments(
      receipts.filter(
        receipt =>
          receipt.sourceStatementId === null &&
          receipt.date.startsWith(`${year}-`),
      ),
    ),
);
