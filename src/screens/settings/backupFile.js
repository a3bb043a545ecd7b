import moment from 'moment';
import {formatCount} from '~domain/text';

// The time makes each name new: saving over a longer file on Android can leave
// its trailing bytes.
export const createBackupFileName = () =>
  `DropTally-backup-${moment().format('YYYY-MM-DD-HHmmss')}.json`;

export const describeDataSet = ({
  jobs,
  expenses,
  shifts,
  payStatements,
  priceItems,
}) =>
  [
    formatCount(jobs.length, 'job'),
    formatCount(expenses.length, 'expense'),
    formatCount(shifts.length, 'shift'),
    formatCount(payStatements.length, 'pay statement'),
    formatCount(priceItems.filter(item => !item.archived).length, 'price'),
  ].join(', ');
