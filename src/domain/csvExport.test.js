import Papa from 'papaparse';
import {buildExpense, buildJob, buildShift} from '../../test/factories';
import {buildCsv} from './csvExport';
import {createNote} from './job';
import {getPeriodRange} from './period';

const exportSheet = (sheetName, records) =>
  buildCsv(sheetName, {
    jobs: [],
    expenses: [],
    shifts: [],
    range: getPeriodRange('day', Date.now()),
    now: Date.now(),
    ...records,
  });

const parseCsv = csv =>
  Papa.parse(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;

const exportJob = fields =>
  parseCsv(
    exportSheet('jobs', {jobs: [buildJob({status: 'completed', ...fields})]}),
  )[0];

test('starts with a byte order mark', () => {
  expect(exportSheet('jobs')).toMatch(/^\uFEFFDate,/);
});

test('writes ISO dates and plain numbers', () => {
  expect(exportJob({payCents: 125000})).toMatchObject({
    Date: '2027-01-08',
    Earnings: '1250.00',
  });
});

test('returns a note with a quote, a comma and a line break intact', () => {
  const text = 'Said "fine", then left.\nCall back.';

  expect(exportJob({notes: [createNote(text)]}).Notes).toBe(text);
});

test.each(['=1+1', '+1', '-1', '@A1', '\tx', '\rx', '=1+1\nsecond line'])(
  'keeps the user text %p as text',
  text => {
    expect(exportJob({customerName: text}).Customer).toBe(`'${text}`);
  },
);

test('quotes text that a semicolon would split into a formula', () => {
  expect(
    exportSheet('expenses', {expenses: [buildExpense({note: 'a;=1+1'})]}),
  ).toContain('"a;=1+1"');
});

test('keeps a negative adjustment a number', () => {
  expect(exportJob({adjustmentCents: -500}).Adjustment).toBe('-5.00');
});

test.each(['jobs', 'all'])(
  'leaves Wi-Fi passwords out of the %s sheet',
  sheetName => {
    const jobs = [
      buildJob({
        status: 'completed',
        wifiSsid: 'Home',
        wifiPassword: 'maple-river',
      }),
    ];

    expect(exportSheet(sheetName, {jobs})).not.toContain('maple-river');
  },
);

test('counts the hours, but not the miles, of a shift that began before the period', () => {
  const shifts = [buildShift('2027-01-07 20:00', '2027-01-08 01:30', 80)];

  expect(parseCsv(exportSheet('shifts', {shifts}))).toMatchObject([
    {Hours: '1.50', Miles: ''},
  ]);
});
