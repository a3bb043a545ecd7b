import moment from 'moment';
import {countDaysBetween, MINUTE_MS} from './period';
import {formatInteger} from './text';

const RELATIVE_DAY_NAMES = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** Appends the year to `pattern` unless `timestamp` is in the current year. */
const formatWithYear = (timestamp, pattern) => {
  const time = moment(timestamp);
  const isCurrentYear = time.year() === moment().year();
  return time.format(isCurrentYear ? pattern : `${pattern}, YYYY`);
};

/** Returns "Today", "Yesterday", "Tomorrow" or undefined. */
export const getRelativeDayName = timestamp =>
  RELATIVE_DAY_NAMES[countDaysBetween(Date.now(), timestamp)];

/** "2:03 PM" */
export const formatTime = timestamp => moment(timestamp).format('h:mm A');

/** "Jan 8" */
export const formatDate = timestamp => formatWithYear(timestamp, 'MMM D');

/** "Jan 8, 2027" */
export const formatFullDate = timestamp =>
  moment(timestamp).format('MMM D, YYYY');

/** "Fri, Jan 8" */
export const formatWeekdayDate = timestamp =>
  formatWithYear(timestamp, 'ddd, MMM D');

/** "Today" or "Wed, Jan 6" */
export const formatDay = timestamp =>
  getRelativeDayName(timestamp) ?? formatWeekdayDate(timestamp);

/** "Today, 2:03 PM" or "Jan 6, 2:03 PM" */
export const formatDateTime = timestamp => {
  const day = getRelativeDayName(timestamp) ?? formatDate(timestamp);
  return `${day}, ${formatTime(timestamp)}`;
};

/** "Jan 4 – 10", "Dec 28 – Jan 3", or "Jan 4" for a single day */
export const formatRange = ({startTimestamp, endTimestamp}) => {
  const start = moment(startTimestamp);
  const lastTimestamp = endTimestamp - 1;
  if (start.isSame(lastTimestamp, 'day')) {
    return formatDate(startTimestamp);
  }
  const endPattern = start.isSame(lastTimestamp, 'month') ? 'D' : 'MMM D';
  const endText = formatWithYear(lastTimestamp, endPattern);
  return `${start.format('MMM D')} – ${endText}`;
};

/** "38 min", "8 h" or "8 h 15 min" */
export const formatDuration = durationMs => {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hoursText = `${formatInteger(Math.floor(totalMinutes / 60))} h`;
  const minutesText = `${totalMinutes % 60} min`;
  if (totalMinutes < 60) {
    return minutesText;
  }
  return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
};
