// Compares the rows of a pay statement with the jobs that they should pay.
import {createDeduction} from './expense';
import {groupByKey} from './grouping';
import {sumBy} from './money';
import {normalizeWorkOrder} from './workOrder';

const getJobKey = job => normalizeWorkOrder(job.workOrderNumber);

const sumRows = rows => sumBy(rows, row => Math.abs(row.cents));

/** Maps each normalized work order of `jobs` to the last job that has it. */
export const indexJobsByWorkOrder = jobs =>
  new Map(jobs.map(job => [getJobKey(job), job]).filter(([key]) => key !== ''));

/**
 * Divides the `rows` of one work order among the `jobs` that share it. Jobs
 * whose exact total is on a row are paid first, and the last takes any surplus.
 */
const allocateRows = (jobs, rows) => {
  const hasExactRow = job => rows.some(row => row.cents === job.totalCents);
  const orderedJobs = [
    ...jobs.filter(hasExactRow),
    ...jobs.filter(job => !hasExactRow(job)),
  ];
  let remainingCents = sumRows(rows);
  return orderedJobs.map((job, index) => {
    const paidCents =
      index === jobs.length - 1
        ? remainingCents
        : Math.min(job.totalCents, remainingCents);
    remainingCents -= paidCents;
    return {job, paidCents};
  });
};

const getOutcome = ({job, paidCents}, isListed) => {
  if (paidCents === job.totalCents) {
    return 'paidRight';
  }
  if (!isListed) {
    return 'missing';
  }
  return paidCents < job.totalCents ? 'short' : 'overpaid';
};

/**
 * Returns lists by outcome. `notInApp` holds statement rows; every other list
 * holds {job, paidCents}. `jobsByKey` indexes all jobs by work order.
 */
export const matchStatement = (payRows, periodJobs, jobsByKey) => {
  const match = {
    paidRight: [],
    short: [],
    overpaid: [],
    missing: [],
    otherPeriod: [],
    notInApp: [],
    noWorkOrder: [],
  };
  const rowsByKey = new Map(
    groupByKey(payRows, row => normalizeWorkOrder(row.workOrder)),
  );

  for (const [key, jobs] of groupByKey(periodJobs, getJobKey)) {
    if (key === '') {
      match.noWorkOrder = jobs.map(job => ({job, paidCents: null}));
    } else {
      for (const result of allocateRows(jobs, rowsByKey.get(key) ?? [])) {
        match[getOutcome(result, rowsByKey.has(key))].push(result);
      }
      rowsByKey.delete(key);
    }
  }
  for (const [key, rows] of rowsByKey) {
    if (jobsByKey.has(key)) {
      match.otherPeriod.push({
        job: jobsByKey.get(key),
        paidCents: sumRows(rows),
      });
    } else {
      match.notInApp.push(...rows);
    }
  }
  return match;
};

/** Each of `withheldRows` has a `rowClass`. "ignored" rows do not count. */
export const calculateDeposit = (payRows, withheldRows) =>
  Math.max(
    0,
    sumRows(payRows) -
      sumRows(withheldRows.filter(row => row.rowClass !== 'ignored')),
  );

/** Returns what a reviewed match stores on its statement. */
export const toMatchRecords = ({
  match,
  withheldRows,
  jobsByKey,
  payStatementId,
  paidDate,
}) => ({
  retainageCents: sumRows(
    withheldRows.filter(row => row.rowClass === 'retainage'),
  ),
  underpayments: [...match.short, ...match.missing].map(({job, paidCents}) => ({
    jobId: job.id,
    paidCents,
  })),
  uncheckedJobIds: match.noWorkOrder.map(({job}) => job.id),
  deductions: withheldRows
    .filter(row => row.rowClass !== 'retainage' && row.rowClass !== 'ignored')
    .map(row =>
      createDeduction({
        payStatementId,
        date: paidDate,
        deductionKind: row.rowClass,
        amountCents: Math.abs(row.cents),
        note: row.description || null,
        jobId: jobsByKey.get(normalizeWorkOrder(row.workOrder))?.id ?? null,
      }),
    ),
});
