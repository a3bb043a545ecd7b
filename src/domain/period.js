import moment from 'moment';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;

const getPeriodStart = (unit, timestamp, weekStart) => {
  const time = moment(timestamp);
  if (unit !== 'week') {
    return time.startOf(unit);
  }
  const elapsedDayCount = (time.day() - weekStart + 7) % 7;
  return time.subtract(elapsedDayCount, 'day').startOf('day');
};

/**
 * Returns the local day, week, month or year that contains `timestamp`.
 * `endTimestamp` is exclusive. `weekStart` 0 is Sunday.
 */
export const getPeriodRange = (unit, timestamp, weekStart) => {
  const start = getPeriodStart(unit, timestamp, weekStart);
  // Where clocks change at midnight, `start` is 01:00 and the end is not.
  const end = start.clone().add(1, unit).startOf('day');
  return {startTimestamp: start.valueOf(), endTimestamp: end.valueOf()};
};

export const addPeriods = (unit, timestamp, count) =>
  moment(timestamp).add(count, unit).valueOf();

/** Counts the local calendar days from `fromTimestamp` to `untilTimestamp`. */
export const countDaysBetween = (fromTimestamp, untilTimestamp) =>
  moment(untilTimestamp)
    .endOf('day')
    .diff(moment(fromTimestamp).endOf('day'), 'day');

export const doDateRangesOverlap = (first, second) =>
  first.startDate <= second.endDate && second.startDate <= first.endDate;

export const isInRange = (timestamp, {startTimestamp, endTimestamp}) =>
  timestamp >= startTimestamp && timestamp < endTimestamp;

const padNumber = (number, length) => String(number).padStart(length, '0');

/**
 * Returns the local calendar date of `timestamp` as YYYY-MM-DD. It runs once
 * per record in some selectors, where moment is too slow.
 */
export const toDate = timestamp => {
  const date = new Date(timestamp);
  return [
    padNumber(date.getFullYear(), 4),
    padNumber(date.getMonth() + 1, 2),
    padNumber(date.getDate(), 2),
  ].join('-');
};

/** Returns the local time of `timestamp` as HH:mm. */
export const toTimeOfDay = timestamp => {
  const date = new Date(timestamp);
  return `${padNumber(date.getHours(), 2)}:${padNumber(date.getMinutes(), 2)}`;
};

/** Returns the first instant of the local calendar date `date`. */
export const toTimestamp = date => new Date(`${date}T00:00`).getTime();

export const addDays = (date, dayCount) =>
  toDate(addPeriods('day', toTimestamp(date), dayCount));

/** Converts inclusive calendar dates to a timestamp range. */
export const toTimestampRange = ({startDate, endDate}) => ({
  startTimestamp: toTimestamp(startDate),
  endTimestamp: getPeriodRange('day', toTimestamp(endDate)).endTimestamp,
});

/** Converts a timestamp range to inclusive calendar dates. */
export const toDateRange = ({startTimestamp, endTimestamp}) => ({
  startDate: toDate(startTimestamp),
  endDate: toDate(endTimestamp - 1),
});

/** Compares whole minutes, the precision of the time picker. */
export const isEarlierMinute = (timestamp, otherTimestamp) =>
  Math.floor(timestamp / MINUTE_MS) < Math.floor(otherTimestamp / MINUTE_MS);
