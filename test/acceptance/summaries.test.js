import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {formatAmount, parseAmount, sumBy} from '~domain/money';
import {getControl, getTextGroup, launchApp, pressControls} from '../appDriver';
import {buildCompletedJob, buildExpense, buildShift} from '../factories';

const openSummaries = async () => {
  const app = await launchApp({
    jobs: [
      buildCompletedJob('2027-01-02 10:00', 100000),
      buildCompletedJob('2027-01-05 10:00', 20010, {customerName: 'Ken Sato'}),
      buildCompletedJob('2027-01-08 10:00', 9990),
    ],
    expenses: [
      buildExpense({amountCents: 2000}),
      buildExpense({amountCents: 8000, scope: 'week', category: 'vehicle'}),
    ],
    shifts: [
      buildShift('2027-01-03 22:00', '2027-01-04 02:00'),
      buildShift('2027-01-05 08:00', '2027-01-05 14:00'),
    ],
  });
  await pressControls('Summaries');
  return app;
};

test.each([
  ['Day', 'Profit from 1 job$79.90'],
  ['Week', 'Profit from 2 jobs$200.00'],
  ['Month', 'Profit from 3 jobs$1,200.00'],
  ['Year', 'Profit from 3 jobs$1,200.00'],
])('%s shows its job count and profit', async (unit, expected) => {
  await openSummaries();

  await pressControls(unit);

  expect(getTextGroup(/^Profit from/)).toHaveTextContent(expected);
});

test('profit per hour uses only the shift time inside the period', async () => {
  await openSummaries();

  expect(getTextGroup('Hours')).toHaveTextContent(/8 h$/);
  expect(getTextGroup('Profit per hour')).toHaveTextContent(/\$25\.00/);
});

test('the arrow steps to the previous week', async () => {
  await openSummaries();

  await pressControls('Previous week');

  expect(getTextGroup('Earnings')).toHaveTextContent(/\$1,000\.00/);
});

test("a bar speaks its amount and opens that day's jobs", async () => {
  await openSummaries();

  await pressControls('Tue, Jan 5: $200.10 earned');

  expect(getControl('Day')).toBeChecked();
  expect(getControl('Ken Sato')).toBeOnTheScreen();
});

test.each([
  ['Installation × 2', /\$300\.00/],
  ['Vehicle', /\$80\.00/],
])('a week breaks out %s', async (label, expected) => {
  await openSummaries();

  expect(getTextGroup(label)).toHaveTextContent(expected);
});

test.each([
  ['Week', 'Jobs', 'Earnings', 'Earnings'],
  ['Day', 'Expenses', 'Expense', 'Expenses'],
  ['Year', 'Everything in one file', 'Expense', 'Expenses'],
])(
  'the %s export of "%s" sums to the total on screen',
  async (unit, sheet, column, label) => {
    const {phone} = await openSummaries();

    await pressControls(unit, 'Export a spreadsheet', sheet);

    const {data: rows} = Papa.parse(phone.exportedFiles[0].text, {
      header: true,
      skipEmptyLines: true,
    });
    const totalCents = sumBy(rows, row => parseAmount(row[column]) ?? 0);
    expect(getTextGroup(label)).toHaveTextContent(
      `${label}${formatAmount(totalCents, '$')}`,
    );
  },
);

test('a failed export shows an error', async () => {
  const {services} = await openSummaries();
  services.files.exportFile.mockRejectedValue(new Error('No space'));

  await pressControls('Export a spreadsheet', 'Jobs');

  expect(screen.getByText("Couldn't export — try again")).toBeOnTheScreen();
});
