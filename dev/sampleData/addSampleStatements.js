import {createDeduction} from '~domain/expense';
import {groupByKey} from '~domain/grouping';
import {createId} from '~domain/id';
import {sumJobTotals} from '~domain/jobPay';
import {createPayStatement} from '~domain/payStatement';
import {
  addDays,
  getPeriodRange,
  toDate,
  toDateRange,
  toTimestamp,
} from '~domain/period';

const PAY_DELAY_DAY_COUNT = 12;
const SHORTFALL_CENTS = 1000;
const RETAINAGE_CENTS = 7500;

/** Returns [{startDate, endDate, jobs}] for each week with a completed job. */
const listWorkedWeeks = (jobs, weekStart) => {
  const days = groupByKey(
    jobs.filter(job => job.status === 'completed'),
    job => toDate(job.completedAt),
  );
  const getWeek = date =>
    toDateRange(getPeriodRange('week', toTimestamp(date), weekStart));
  return groupByKey(days, ([date]) => getWeek(date).startDate).map(
    ([startDate, weekDays]) => ({
      ...getWeek(startDate),
      jobs: weekDays.flatMap(([, dayJobs]) => dayJobs),
    }),
  );
};

const getPayDate = week => addDays(week.endDate, PAY_DELAY_DAY_COUNT);

const createPaidStatement = (week, withheldCents = 0) =>
  createPayStatement({
    id: createId(),
    startDate: week.startDate,
    endDate: week.endDate,
    payments: [
      {
        id: createId(),
        kind: 'deposit',
        date: getPayDate(week),
        amountCents: sumJobTotals(week.jobs) - withheldCents,
        sourceStatementId: null,
      },
    ],
  });

/** Pays every week that is due in full, except the latest, which is short. */
const addSampleStatements = (dataSet, now) => {
  const weeks = listWorkedWeeks(
    dataSet.jobs,
    dataSet.settings.weekStart,
  ).filter(week => getPayDate(week) <= toDate(now));
  const shortWeek = weeks.pop();
  const [omittedJob, shortJob] = shortWeek.jobs;
  const chargeback = {
    deductionKind: 'chargeback',
    amountCents: 2800,
    date: getPayDate(shortWeek),
    note: 'Repeat call',
  };
  const shortStatement = {
    ...createPaidStatement(
      shortWeek,
      omittedJob.totalCents +
        SHORTFALL_CENTS +
        RETAINAGE_CENTS +
        chargeback.amountCents,
    ),
    retainageCents: RETAINAGE_CENTS,
    underpayments: [
      {jobId: omittedJob.id, paidCents: 0, note: 'Not on the statement'},
      {
        jobId: shortJob.id,
        paidCents: shortJob.totalCents - SHORTFALL_CENTS,
        note: 'Paid at the old rate',
      },
    ],
  };
  return {
    ...dataSet,
    payStatements: [
      ...weeks.map(week => createPaidStatement(week)),
      shortStatement,
    ],
    expenses: [
      ...dataSet.expenses,
      createDeduction({...chargeback, payStatementId: shortStatement.id}),
    ],
  };
};

export default addSampleStatements;
