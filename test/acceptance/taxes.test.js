import {
  fillFields,
  getControl,
  getTextGroup,
  launchApp,
  pressControls,
} from '../appDriver';
import {
  buildCompletedJob,
  buildExpense,
  buildPayment,
  buildShift,
  buildStatement,
} from '../factories';

beforeEach(async () => {
  await launchApp({
    jobs: [buildCompletedJob('2026-10-05 10:00', 100000)],
    expenses: [buildExpense({date: '2026-10-05', amountCents: 4000})],
    shifts: [
      buildShift('2026-10-05 08:00', '2026-10-05 17:00', 100),
      buildShift('2027-01-05 08:00', '2027-01-05 17:00', 10),
    ],
    payStatements: [
      buildStatement('2026-10-05', 0, {
        payments: [
          buildPayment(90000, '2026-10-23'),
          buildPayment(10000, '2027-01-02'),
        ],
      }),
    ],
  });
  await pressControls('More', 'Taxes');
});

test('opens on the year of the next payment, and marks it', () => {
  expect(getTextGroup('Sep – Dec')).toHaveTextContent(
    /Due Jan 15, 2027\$240\.00In 7 days/,
  );
});

test('choosing mileage changes the taxable profit', async () => {
  await pressControls('Mileage');

  expect(getTextGroup('Taxable profit')).toHaveTextContent(/\$924\.00/);
});

test('choosing mileage leaves the profit in Summaries alone', async () => {
  await pressControls('Mileage', 'Back', 'Summaries', 'Year', 'Previous year');

  expect(getTextGroup(/^Profit from/)).toHaveTextContent(/\$960\.00/);
});

test('the set-aside percentage can be changed', async () => {
  await pressControls('Change 25%');
  await fillFields({'Percent of profit': '30'});
  await pressControls('Save');

  expect(getTextGroup('Set aside (30%)')).toHaveTextContent(/\$288\.00/);
});

test('a year with no mileage rate asks for one', async () => {
  await pressControls('Next year', 'Add the rate');
  await fillFields({'Cents per mile': '77.5'});
  await pressControls('Save');

  expect(getControl('Mileage')).toHaveTextContent(/\$7\.75/);
});

test('money received counts by the day it arrived', () => {
  expect(getTextGroup('Received in 2026')).toHaveTextContent(/\$900\.00/);
});
