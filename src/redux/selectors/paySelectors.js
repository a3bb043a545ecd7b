import {createSelector} from '@reduxjs/toolkit';
import {sumExpenses} from '~domain/expense';
import {groupByKey} from '~domain/grouping';
import {sumJobTotals} from '~domain/jobPay';
import {listPayPeriods, sumPayPeriods} from '~domain/payPeriods';
import {
  calculateBalance,
  listReceipts,
  sumPayments,
} from '~domain/payStatement';
import {toDate, toTimestampRange} from '~domain/period';
import {findShortPay} from '~domain/shortPay';
import {
  createPageMapper,
  findRecord,
  listRecords,
} from '~redux/persistence/pages';
import {selectExpensePages} from './expenseSelectors';
import {selectJobPages} from './jobSelectors';
import {createNewestFirstComparator} from './newestFirst';
import {selectCompletedJobsInRange} from './periodSelectors';
import {selectWeekStart} from './settingsSelectors';

const NO_RECORDS = [];

const listWorkdaysByPage = createPageMapper(jobs =>
  groupByKey(
    jobs.filter(job => job.completedAt !== null),
    job => toDate(job.completedAt),
  ).map(([date, dayJobs]) => ({
    date,
    jobCount: dayJobs.length,
    earnedCents: sumJobTotals(dayJobs),
  })),
);

const listDeductionsByPage = createPageMapper(expenses =>
  expenses.filter(expense => expense.payStatementId !== null),
);

const selectWorkdays = createSelector([selectJobPages], pages =>
  listWorkdaysByPage(pages)
    .flat()
    .sort(createNewestFirstComparator(workday => workday.date))
    .reverse(),
);

const selectStatements = createSelector(
  [state => state.payStatements],
  listRecords,
);

export const selectStatement = (state, statementId) =>
  findRecord(state.payStatements, statementId);

export const selectReceipts = createSelector([selectStatements], statements =>
  statements.flatMap(listReceipts),
);

const selectReceiptsBySource = createSelector(
  [selectReceipts],
  receipts =>
    new Map(
      groupByKey(
        receipts.filter(receipt => receipt.sourceStatementId !== null),
        receipt => receipt.sourceStatementId,
      ),
    ),
);

const selectDeductionsByStatement = createSelector(
  [selectExpensePages],
  pages =>
    new Map(
      groupByKey(
        listDeductionsByPage(pages).flat(),
        deduction => deduction.payStatementId,
      ),
    ),
);

export const selectDeductions = (state, statementId) =>
  selectDeductionsByStatement(state).get(statementId) ?? NO_RECORDS;

/**
 * (state, today) → a function from a statement and its earnings to its balance.
 */
const selectBalanceCalculator = createSelector(
  [
    selectDeductionsByStatement,
    selectReceiptsBySource,
    (_state, today) => toDate(today),
  ],
  (deductionsByStatement, receiptsBySource, today) =>
    (statement, earnedCents) =>
      calculateBalance({
        statement,
        earnedCents,
        deductionsCents: sumExpenses(
          deductionsByStatement.get(statement.id) ?? NO_RECORDS,
        ),
        movedCents: sumPayments(
          receiptsBySource.get(statement.id) ?? NO_RECORDS,
        ),
        today,
      }),
);

const selectWorkedPeriods = createSelector(
  [selectStatements, selectWorkdays, selectWeekStart],
  listPayPeriods,
);

/**
 * (state, today) → every pay period with its balance, newest first. Past weeks
 * before the first recorded statement have the status "unchecked".
 */
export const selectPayPeriods = createSelector(
  [selectWorkedPeriods, selectBalanceCalculator],
  (periods, getBalance) => {
    const firstRecordedIndex = periods.findLastIndex(
      period => period.statement.id !== null,
    );
    return periods.map(({statement, jobCount, earnedCents}, index) => {
      const balance = getBalance(statement, earnedCents);
      const isUnchecked =
        balance.status === 'awaiting' &&
        firstRecordedIndex !== -1 &&
        index > firstRecordedIndex;
      return {
        ...balance,
        id: statement.startDate,
        statement,
        jobCount,
        status: isUnchecked ? 'unchecked' : balance.status,
      };
    });
  },
);

/** (state, today) → {shortCount, shortCents, awaitingCents, heldCents} */
export const selectPayTotals = createSelector(
  [selectPayPeriods],
  sumPayPeriods,
);

/**
 * (state, today, statement) → the balance of `statement` and the records behind
 * it.
 */
export const selectStatementDetails = createSelector(
  [
    selectBalanceCalculator,
    (_state, _today, statement) => statement,
    (state, _today, statement) =>
      selectCompletedJobsInRange(state, toTimestampRange(statement)),
    (state, _today, statement) => selectDeductions(state, statement.id),
  ],
  (getBalance, statement, newestJobs, deductions) => {
    const jobs = [...newestJobs].reverse();
    const details = {
      ...getBalance(statement, sumJobTotals(jobs)),
      statement,
      jobs,
      deductions,
    };
    return {...details, ...findShortPay(details)};
  },
);
