import {HOUR_MS, isEarlierMinute} from './period';
import ValidationError from './ValidationError';

const LONG_SHIFT_MS = 16 * HOUR_MS;

export const isOpenShift = shift => shift.endedAt === null;

/** Whether `openShift` has run so long that `now` is unlikely to be its end. */
export const isLongShift = (openShift, now) =>
  now - openShift.startedAt > LONG_SHIFT_MS;

export const isShiftInOrder = shift =>
  isOpenShift(shift) || !isEarlierMinute(shift.endedAt, shift.startedAt);

const doShiftsOverlap = (first, second) =>
  isEarlierMinute(first.startedAt, second.endedAt ?? Infinity) &&
  isEarlierMinute(second.startedAt, first.endedAt ?? Infinity);

/**
 * Throws if `shift` is out of order, after `now`, or overlaps one of `shifts`.
 */
export const assertValidShift = (shift, shifts, now) => {
  if (isEarlierMinute(now, shift.startedAt)) {
    throw new ValidationError('futureTime', 'startedAt');
  }
  if (!isOpenShift(shift) && isEarlierMinute(now, shift.endedAt)) {
    throw new ValidationError('futureTime', 'endedAt');
  }
  if (!isShiftInOrder(shift)) {
    throw new ValidationError('timeOutOfOrder', 'endedAt');
  }
  if (
    shifts.some(other => other.id !== shift.id && doShiftsOverlap(shift, other))
  ) {
    throw new ValidationError('shiftOverlap');
  }
};

/**
 * Returns the milliseconds of `shift` inside `range`. An open shift ends at
 * `now`.
 */
export const calculateShiftTimeInRange = (shift, range, now) =>
  Math.max(
    0,
    Math.min(shift.endedAt ?? now, range.endTimestamp) -
      Math.max(shift.startedAt, range.startTimestamp),
  );

/** Returns the latest status time of `jobs` since `shift` started, or null. */
export const findLastJobActivity = (shift, jobs) => {
  const timestamps = jobs
    .map(job => job.completedAt ?? job.onJobAt ?? job.onRouteAt)
    .filter(timestamp => timestamp !== null && timestamp >= shift.startedAt);
  return timestamps.length > 0 ? Math.max(...timestamps) : null;
};
