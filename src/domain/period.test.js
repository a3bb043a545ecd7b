import {toLocalTime} from '../../test/factories';
import {
  countDaysBetween,
  getPeriodRange,
  HOUR_MS,
  toDate,
  toDateRange,
} from './period';

test.each([
  ['day', 1, '2027-01-10', '2027-01-10'],
  ['week', 1, '2027-01-04', '2027-01-10'],
  ['week', 0, '2027-01-10', '2027-01-16'],
  ['week', 6, '2027-01-09', '2027-01-15'],
  ['month', 1, '2027-01-01', '2027-01-31'],
  ['year', 1, '2027-01-01', '2027-12-31'],
])(
  'the %s of Sunday Jan 10 with weekStart %i is %s to %s',
  (unit, weekStart, startDate, endDate) => {
    const range = getPeriodRange(
      unit,
      toLocalTime('2027-01-10 12:00'),
      weekStart,
    );

    expect(toDateRange(range)).toEqual({startDate, endDate});
  },
);

test.each([
  ['America/New_York', '2026-11-01', 25],
  ['America/New_York', '2026-03-08', 23],
  ['America/Santiago', '2026-09-06', 23],
])('in %s, %s has %i hours', (timeZone, date, hourCount) => {
  global.setTimeZone(timeZone);

  const range = getPeriodRange('day', toLocalTime(`${date} 12:00`));

  expect(range.endTimestamp - range.startTimestamp).toBe(hourCount * HOUR_MS);
});

test('a calendar date is local, not UTC', () => {
  global.setTimeZone('America/Los_Angeles');

  expect(toDate(Date.parse('2027-01-01T03:00Z'))).toBe('2026-12-31');
});

test('counts calendar days across a clock change', () => {
  expect(
    countDaysBetween(
      toLocalTime('2026-03-07 23:00'),
      toLocalTime('2026-03-09 00:30'),
    ),
  ).toBe(2);
});
