import {formatCount} from '~domain/text';

const describeDataSet = ({jobs, expenses, shifts, payStatements, priceItems}) =>
  [
    formatCount(jobs.length, 'job'),
    formatCount(expenses.length, 'expense'),
    formatCount(shifts.length, 'shift'),
    formatCount(payStatements.length, 'pay statement'),
    formatCount(priceItems.filter(item => !item.archived).length, 'price'),
  ].join(', ');

export default describeDataSet;
