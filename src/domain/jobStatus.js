import {formatDate, formatTime} from './dateFormat';
import {LIMITS} from './limits';
import {isEarlierMinute} from './period';
import {countJsonBytes} from './text';
import ValidationError from './ValidationError';

export const STATUS_LABELS = {
  scheduled: 'Scheduled',
  onRoute: 'On Route',
  onJob: 'On Job',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const NEXT_STATUS = {
  scheduled: 'onRoute',
  onRoute: 'onJob',
  onJob: 'completed',
};

export const PREVIOUS_STATUS = {
  onRoute: 'scheduled',
  onJob: 'onRoute',
  completed: 'onJob',
  cancelled: 'scheduled',
};

/** The job field that records when each status was reached, in order. */
export const STATUS_TIME_FIELDS = {
  onRoute: 'onRouteAt',
  onJob: 'onJobAt',
  completed: 'completedAt',
};

export const isActiveStatus = status =>
  status === 'onRoute' || status === 'onJob';

export const isOpenStatus = status => status in NEXT_STATUS;

/**
 * Whether an open job is under way, has no time, or is due before `timestamp`.
 */
export const isDueBy = (job, timestamp) =>
  isActiveStatus(job.status) ||
  job.scheduledAt === null ||
  job.scheduledAt < timestamp;

const listStatusTimes = job =>
  Object.values(STATUS_TIME_FIELDS)
    .map(field => job[field])
    .filter(timestamp => timestamp !== null);

const resetToScheduled = job => ({
  ...job,
  status: 'scheduled',
  onRouteAt: null,
  onJobAt: null,
});

const stepForward = (job, status, timestamp) => ({
  ...job,
  status,
  // The times stay in order even if the phone's clock was set back.
  [STATUS_TIME_FIELDS[status]]: Math.max(timestamp, ...listStatusTimes(job)),
});

const stepBack = (job, status) => {
  if (status === 'scheduled') {
    return resetToScheduled(job);
  }
  const field = STATUS_TIME_FIELDS[status];
  const clearedField = STATUS_TIME_FIELDS[job.status];
  // A job logged as already done has no earlier time, and must not lose its
  // day.
  const timestamp = job[field] ?? job[clearedField];
  return {...job, status, [field]: timestamp, [clearedField]: null};
};

/** Moves `job` one step forward, one step back, or to cancelled. */
export const applyStatus = (job, status, timestamp) => {
  if (status === NEXT_STATUS[job.status]) {
    return stepForward(job, status, timestamp);
  }
  if (status === PREVIOUS_STATUS[job.status]) {
    return stepBack(job, status);
  }
  if (status === 'cancelled' && isOpenStatus(job.status)) {
    return {...job, status};
  }
  throw new ValidationError('statusChanged');
};

/**
 * Returns an active job to scheduled, and notes its arrival time if it fits.
 */
export const pauseJob = (job, noteId, timestamp) => {
  const pausedJob = resetToScheduled(job);
  if (
    job.onJobAt === null ||
    countJsonBytes(job) > LIMITS.editedRecordByteCount
  ) {
    return pausedJob;
  }
  const arrival = `${formatDate(job.onJobAt)} at ${formatTime(job.onJobAt)}`;
  const text = `Paused for another job. Arrived ${arrival}.`;
  return {
    ...pausedJob,
    notes: [...job.notes, {id: noteId, text, createdAt: timestamp}],
  };
};

/** Returns the statuses of `job` whose times can be corrected, in order. */
export const listTimedStatuses = job => {
  const statuses = Object.keys(STATUS_TIME_FIELDS);
  return job.status === 'cancelled'
    ? statuses.filter(status => job[STATUS_TIME_FIELDS[status]] !== null)
    : statuses.slice(0, statuses.indexOf(job.status) + 1);
};

/**
 * Sets the status times in `changes`, which must be in order and not after
 * `now`.
 */
export const applyStatusTimes = (job, changes, now) => {
  const fields = listTimedStatuses(job).map(
    status => STATUS_TIME_FIELDS[status],
  );
  if (Object.keys(changes).some(field => !fields.includes(field))) {
    throw new ValidationError('statusChanged');
  }
  const nextJob = {...job, ...changes};
  let previousTimestamp = -Infinity;
  for (const field of fields.filter(name => nextJob[name] !== null)) {
    if (isEarlierMinute(now, nextJob[field])) {
      throw new ValidationError('futureTime', field);
    }
    if (isEarlierMinute(nextJob[field], previousTimestamp)) {
      throw new ValidationError('timeOutOfOrder', field);
    }
    previousTimestamp = nextJob[field];
  }
  return nextJob;
};
