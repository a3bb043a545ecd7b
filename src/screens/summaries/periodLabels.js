import moment from 'moment';
import {formatRange, formatWeekdayDate} from '~domain/dateFormat';

export const PERIOD_LABELS = {
  day: {
    name: 'Day',
    currentName: 'Today',
    formatTitle: range => formatWeekdayDate(range.startTimestamp),
  },
  week: {name: 'Week', currentName: 'This week', formatTitle: formatRange},
  month: {
    name: 'Month',
    currentName: 'This month',
    formatTitle: range => moment(range.startTimestamp).format('MMMM YYYY'),
  },
  year: {
    name: 'Year',
    currentName: 'This year',
    formatTitle: range => moment(range.startTimestamp).format('YYYY'),
  },
};
