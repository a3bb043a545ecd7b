import Papa from 'papaparse';
import {
  describeExpense,
  EXPENSE_CATEGORY_LABELS,
  EXPENSE_SCOPE_LABELS,
} from './expense';
import {formatWorkOrder} from './job';
import {describeWork} from './jobWork';
import {formatPlainAmount} from './money';
import {HOUR_MS, isInRange, toDate, toTimeOfDay} from './period';
import {calculateShiftTimeInRange} from './shift';
import {SCHEDULE_C_LINES} from './taxData';
import {joinDetails} from './text';

const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's `escapeFormulae` would also turn a negative amount into text.
const protectText = text => (/^[=+\-@\t\r]/.test(text) ? `'${text}` : text);

const listJobRows = ({jobs}) =>
  jobs.map(job => ({
    Date: toDate(job.completedAt),
    Time: toTimeOfDay(job.completedAt),
    Record: 'Job',
    Description: protectText(
      joinDetails(job.jobTypeName, formatWorkOrder(job)),
    ),
    'Work order': protectText(job.workOrderNumber),
    Customer: protectText(job.customerName),
    Address: protectText(job.address),
    'Job type': protectText(job.jobTypeName),
    Work: protectText(describeWork(job)),
    Notes: protectText(job.notes.map(note => note.text).join('\n')),
    Adjustment: formatPlainAmount(job.adjustmentCents),
    Earnings: formatPlainAmount(job.totalCents),
  }));

const listExpenseRows = ({expenses}) =>
  expenses.map(expense => ({
    Date: expense.date,
    Record: 'Expense',
    Description: protectText(describeExpense(expense)),
    Category: EXPENSE_CATEGORY_LABELS[expense.category],
    'Schedule C line': SCHEDULE_C_LINES[expense.category],
    'Counts for': EXPENSE_SCOPE_LABELS[expense.scope],
    Expense: formatPlainAmount(expense.amountCents),
  }));

// A shift's hours are split at the period's edges. Its miles go with its start.
const listShiftRows = ({shifts, range, now}) =>
  shifts.map(shift => ({
    Date: toDate(shift.startedAt),
    Time: toTimeOfDay(shift.startedAt),
    Record: 'Shift',
    'End date': shift.endedAt && toDate(shift.endedAt),
    'End time': shift.endedAt && toTimeOfDay(shift.endedAt),
    Hours: (calculateShiftTimeInRange(shift, range, now) / HOUR_MS).toFixed(2),
    Miles: isInRange(shift.startedAt, range) ? shift.miles : null,
  }));

const SHEETS = {
  all: {
    columns: [
      'Date',
      'Record',
      'Description',
      'Category',
      'Schedule C line',
      'Earnings',
      'Expense',
      'Hours',
      'Miles',
    ],
    rowSources: [listJobRows, listExpenseRows, listShiftRows],
  },
  jobs: {
    columns: [
      'Date',
      'Time',
      'Work order',
      'Customer',
      'Address',
      'Job type',
      'Work',
      'Adjustment',
      'Earnings',
      'Notes',
    ],
    rowSources: [listJobRows],
  },
  expenses: {
    columns: [
      'Date',
      'Category',
      'Schedule C line',
      'Counts for',
      'Expense',
      'Description',
    ],
    rowSources: [listExpenseRows],
  },
  shifts: {
    columns: ['Date', 'Time', 'End date', 'End time', 'Hours', 'Miles'],
    rowSources: [listShiftRows],
  },
};

/**
 * Returns the CSV of sheet "all", "jobs", "expenses" or "shifts". `records` is
 * {jobs, expenses, shifts, range, now}, each list newest first.
 */
export const buildCsv = (sheetName, records) => {
  const {columns, rowSources} = SHEETS[sheetName];
  const rows = rowSources.flatMap(listRows => listRows(records).reverse());
  const table = [
    columns,
    ...rows.map(row => columns.map(column => row[column])),
  ];
  // A spreadsheet that splits on semicolons must not start a new cell mid-text.
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, {quotes: cell => /[;\t]/.test(cell)})}\r\n`;
};
