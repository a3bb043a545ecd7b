import fc from 'fast-check';
import {sumBy} from '~domain/money';
import {HOUR_MS} from '~domain/period';
import {
  buildCompletedJob,
  buildExpense,
  buildJob,
  toLocalTime,
} from '../../../test/factories';
import {buildState} from '../../../test/storageHelpers';
import {selectPeriodTotals} from './periodSelectors';
import {selectEarningsBars} from './summarySelectors';

test('a week that starts on Sunday leaves out the Sunday before', () => {
  const jobs = [
    buildCompletedJob('2027-01-03 10:00', 4500),
    buildCompletedJob('2027-01-10 10:00', 2800),
  ];
  const state = buildState({jobs, settings: {weekStart: 0}});

  expect(
    selectPeriodTotals(state, 'week', toLocalTime('2027-01-10 12:00'))
      .earningsCents,
  ).toBe(2800);
});

test('23:30 on a 25-hour day in New York counts on that day', () => {
  global.setTimeZone('America/New_York');
  const state = buildState({
    jobs: [
      buildJob({
        status: 'completed',
        completedAt: Date.parse('2026-11-02T04:30Z'),
      }),
    ],
  });

  expect(
    selectPeriodTotals(state, 'day', toLocalTime('2026-11-01 00:00'))
      .earningsCents,
  ).toBe(4500);
});

test("a week-scope expense counts in its own date's year", () => {
  const state = buildState({
    expenses: [buildExpense({date: '2026-12-31', scope: 'week'})],
  });

  expect(
    selectPeriodTotals(state, 'year', toLocalTime('2026-06-01 00:00'))
      .expensesCents,
  ).toBe(2000);
  expect(
    selectPeriodTotals(state, 'year', toLocalTime('2027-01-01 00:00'))
      .expensesCents,
  ).toBe(0);
});

describe.each(['America/New_York', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s',
  timeZone => {
    // The days on which these zones change their clocks in 2026.
    const clockChanges = fc.constantFrom(
      '03-08',
      '04-05',
      '09-06',
      '10-04',
      '11-01',
    );

    test.each([
      ['week', 7, 200],
      ['year', 12, 9000],
    ])(
      "a %s's earnings are the sum of its %i parts",
      (unit, partCount, maxOffsetHours) => {
        global.setTimeZone(timeZone);
        const halfHourOffsets = fc.array(
          fc.noBias(
            fc.integer({min: -2 * maxOffsetHours, max: 2 * maxOffsetHours}),
          ),
          {minLength: 120},
        );

        fc.assert(
          fc.property(
            clockChanges,
            fc.nat(6),
            halfHourOffsets,
            (day, weekStart, offsets) => {
              const timestamp = toLocalTime(`2026-${day} 12:00`);
              const jobs = offsets.map((offset, index) =>
                buildJob({
                  status: 'completed',
                  completedAt: timestamp + (offset * HOUR_MS) / 2,
                  payCents: index + 1,
                }),
              );
              const state = buildState({jobs, settings: {weekStart}});
              const bars = selectEarningsBars(state, unit, timestamp);
              const partEarnings = bars.map(
                bar =>
                  selectPeriodTotals(state, bar.unit, bar.range.startTimestamp)
                    .earningsCents,
              );

              expect(partEarnings).toHaveLength(partCount);
              expect(partEarnings).toEqual(bars.map(bar => bar.cents));
              expect(sumBy(partEarnings, Number)).toBe(
                selectPeriodTotals(state, unit, timestamp).earningsCents,
              );
            },
          ),
          {seed: 1, numRuns: 40},
        );
      },
    );
  },
);
