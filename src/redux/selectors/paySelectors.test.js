import {buildCompletedJob, buildStatement} from '../../../test/factories';
import {buildState} from '../../../test/storageHelpers';
import {selectPayPeriods, selectPayTotals} from './paySelectors';

const jobs = [
  buildCompletedJob('2026-12-15 10:00', 100),
  buildCompletedJob('2026-12-27 23:59', 2000),
  buildCompletedJob('2026-12-28 00:00', 30000),
  buildCompletedJob('2027-01-05 10:00', 400000),
];

const listPeriods = records =>
  selectPayPeriods(buildState({jobs, ...records}), Date.now()).map(
    ({statement, earnedCents, status}) => [
      statement.startDate,
      statement.endDate,
      earnedCents,
      status,
    ],
  );

test('lists statements and the worked weeks that have none', () => {
  expect(
    listPeriods({payStatements: [buildStatement('2026-12-21', 1500)]}),
  ).toEqual([
    ['2027-01-04', '2027-01-10', 400000, 'current'],
    ['2026-12-28', '2027-01-03', 30000, 'awaiting'],
    ['2026-12-21', '2026-12-27', 2000, 'short'],
    ['2026-12-14', '2026-12-20', 100, 'unchecked'],
  ]);
});

test('a new week start trims the weeks around a statement and leaves it intact', () => {
  expect(
    listPeriods({
      payStatements: [buildStatement('2026-12-21', 2000)],
      settings: {weekStart: 0},
    }).slice(1, 3),
  ).toEqual([
    ['2026-12-28', '2027-01-02', 30000, 'awaiting'],
    ['2026-12-21', '2026-12-27', 2000, 'paid'],
  ]);
});

test('a two-week statement replaces both weeks', () => {
  const payStatements = [
    buildStatement('2026-12-14', 2200, {endDate: '2026-12-27'}),
  ];

  expect(listPeriods({payStatements}).slice(2)).toEqual([
    ['2026-12-14', '2026-12-27', 2100, 'overpaid'],
  ]);
});

test('awaiting pay includes this week, and no week before the first statement', () => {
  const state = buildState({
    jobs,
    payStatements: [buildStatement('2026-12-21', 2000)],
  });

  expect(selectPayTotals(state, Date.now()).awaitingCents).toBe(430000);
});
