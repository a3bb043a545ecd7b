import {formatCleanTable, TABLE_FORMS} from '../../test/tableForms';
import {sortStatementRows} from './statementRows';
import {readStatementTable} from './statementTable';

const ROWS = [
  ['Work order', 'Description', 'Amount'],
  ['884213', 'Install', '45.00'],
  ['884220', 'Fiber build', '1250.00'],
  ['870001', 'Chargeback', '-28.00'],
];

const sortRows = text => {
  const table = readStatementTable(text, new Set(['884213', '884220']));
  return sortStatementRows(table, table.suggestedColumns);
};

test.each([
  ['nothing unusual', formatCleanTable],
  [
    'only spaces, as copied from a PDF',
    rows => formatCleanTable(rows, '  ').replace('1250', '1,250'),
  ],
  ...TABLE_FORMS,
])('reads a statement with %s', (_name, formatTable) => {
  expect(sortRows(formatTable(ROWS))).toMatchObject({
    amountRows: [
      {workOrder: '884213', cents: 4500},
      {workOrder: '884220', cents: 125000},
      {workOrder: '870001', cents: -2800},
    ],
    unreadableRows: [],
  });
});

test.each([
  '-28.00',
  '(28.00)',
  '($28.00)',
  '-$28.00',
  '$-28.00',
  '28.00-',
  '−28.00',
])('reads %p as negative', amount => {
  expect(sortRows(`WO,Amount\n884213,${amount}`).amountRows).toMatchObject([
    {cents: -2800},
  ]);
});

test('suggests the paid column over the billed one', () => {
  expect(
    sortRows('WO,Amount,Paid,YTD\n884213,65.00,45.00,900.00').amountRows,
  ).toMatchObject([{cents: 4500}]);
});

test('skips a total row that also sums the work orders', () => {
  expect(
    sortRows('Date,WO,Amount\nDec 21,884213,45.00\nTotal,884213,45.00')
      .amountRows,
  ).toHaveLength(1);
});

test('refuses a header with no rows under it', () => {
  expect(() => sortRows('WO,Amount')).toThrow('no rows');
});

test('skips a total that has no label', () => {
  expect(
    sortRows('WO,Amount\n884213,45.00\n884220,5.00\n,50.00').amountRows,
  ).toHaveLength(2);
});

test('keeps a job row whose description is a total word', () => {
  expect(
    sortRows('WO,Description,Amount\n884213,Deposit,45.00').amountRows,
  ).toHaveLength(1);
});

test.each([
  ['WO,Amount\n884213,pending', '“pending” is not an amount'],
  ['WO,Amount\n884213,1000000', 'the amount is over 999,999.99'],
  [
    'WO,Work,Qty,Amount\n884213,Install, modem,1,45.00',
    'it has more columns than the other rows',
  ],
])('reports the unreadable row of %p', (text, problem) => {
  expect(sortRows(text).unreadableRows).toMatchObject([
    {rowNumber: 2, problem},
  ]);
});

test.each([
  'Net pay,40.00',
  'YTD earnings,900.00',
  'Total labor,45.00',
  'Total chargebacks,-5.00',
  'Amount due,40.00',
  'Deductions',
])('skips the summary row %p', row => {
  expect(sortRows(`WO,Amount\n884213,45.00\n${row}`)).toMatchObject({
    amountRows: [{cents: 4500}],
    unreadableRows: [],
  });
});

test('reads the net pay that the statement states', () => {
  expect(
    sortRows('WO,Amount\n884213,45.00\nNet pay,40.00').statedNetCents,
  ).toBe(4000);
});

test('suggests the extended amount over the rate', () => {
  expect(
    sortRows('WO,Qty,Rate,Ext\n884213,2,10.00,20.00').amountRows,
  ).toMatchObject([{cents: 2000}]);
});

test.each([
  'WO,Gross,Retainage,Net\n884213,45.00,4.50,40.50',
  'WO,Amount,Retainage\n884213,45.00,-4.50',
])('separates the retainage column of %p', text => {
  expect(sortRows(text).amountRows).toMatchObject([
    {cents: 4500},
    {cents: -450},
  ]);
});
