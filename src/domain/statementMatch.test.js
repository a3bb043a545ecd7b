import {buildJob} from '../../test/factories';
import {indexJobsByWorkOrder, matchStatement} from './statementMatch';

const job = buildJob({workOrderNumber: '884213', payCents: 6500});

const matchRows = (rows, periodJobs = [job], otherJobs = []) =>
  matchStatement(
    rows.map(([workOrder, cents]) => ({workOrder, cents})),
    periodJobs,
    indexJobsByWorkOrder([...periodJobs, ...otherJobs]),
  );

test.each([
  '884213',
  '884,213',
  '884213.0',
  '#884213',
  'wo 884213',
  'WO-00884213',
  'W.O. # 884 213',
])('matches the work order %p', workOrder => {
  expect(matchRows([[workOrder, 6500]]).paidRight).toHaveLength(1);
});

test('sums the rows of one work order', () => {
  expect(
    matchRows([
      ['884213', 4500],
      ['884213', 2000],
    ]).paidRight,
  ).toHaveLength(1);
});

test.each([
  ['short', [['884213', 4500]]],
  ['overpaid', [['884213', 7000]]],
  ['missing', []],
  ['notInApp', [['999', 100]]],
])('lists one result as %s', (outcome, rows) => {
  expect(matchRows(rows)[outcome]).toHaveLength(1);
});

test('finds a job of another period', () => {
  expect(matchRows([['884213', 2000]], [], [job]).otherPeriod).toEqual([
    {job, paidCents: 2000},
  ]);
});

test("prefers this period's job when a work order repeats", () => {
  const earlierJob = buildJob({workOrderNumber: '884213'});

  expect(matchRows([['884213', 6500]], [job], [earlierJob])).toMatchObject({
    paidRight: [{job}],
    otherPeriod: [],
  });
});

test('finds the unpaid one of two jobs that share a work order', () => {
  const secondVisit = buildJob({workOrderNumber: '884213', payCents: 2800});

  expect(matchRows([['884213', 2800]], [job, secondVisit]).short).toEqual([
    {job, paidCents: 0},
  ]);
});

test('never matches a job with no work order to a row with none', () => {
  expect(matchRows([['', 4500]], [buildJob()])).toMatchObject({
    noWorkOrder: [{}],
    notInApp: [{}],
    missing: [],
  });
});
