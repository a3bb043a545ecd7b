import {buildJob, buildPayment, buildStatement} from '../../test/factories';
import {findShortPay} from './shortPay';

const jobs = [buildJob({payCents: 2000}), buildJob({payCents: 2800})];

test.each([
  ['equal to one job settles that job', 2800, 2000, [2000], 2000],
  [
    'equal to both jobs settles both, and leaves the rest unexplained',
    4800,
    1200,
    [],
    0,
  ],
  [
    'of another amount lowers what both are owed',
    3000,
    1800,
    [2000, 2800],
    1800,
  ],
  [
    'goes first to the unexplained part of the gap',
    1200,
    4800,
    [2000, 2800],
    4800,
  ],
])(
  'back pay %s',
  (_title, backPayCents, outstandingCents, expectedShortfalls, markedCents) => {
    const statement = buildStatement('2026-12-21', 0, {
      payments: [{...buildPayment(backPayCents), kind: 'backPay'}],
      underpayments: jobs.map(job => ({jobId: job.id, paidCents: 0})),
    });

    expect(
      findShortPay({statement, jobs, deductions: [], outstandingCents}),
    ).toMatchObject({
      shortPaidJobs: expectedShortfalls.map(shortCents => ({shortCents})),
      markedCents,
    });
  },
);
