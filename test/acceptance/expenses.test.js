import {screen} from '@testing-library/react-native';
import {fillFields, launchApp, listTexts, pressControls} from '../appDriver';
import {buildExpense} from '../factories';

test("in Los Angeles at 19:00 on New Year's Eve, an expense is dated Dec 31", async () => {
  global.setTimeZone('America/Los_Angeles');
  jest.setSystemTime(Date.parse('2027-01-01T03:00Z'));
  const {readStoredData} = await launchApp({});

  await pressControls('Add expense');
  await fillFields({Amount: '31.60'});
  await pressControls('Save expense');

  expect((await readStoredData()).expenses).toMatchObject([
    {date: '2026-12-31', amountCents: 3160},
  ]);
});

test('groups expenses by date, newest first', async () => {
  await launchApp({
    expenses: [
      buildExpense(),
      buildExpense({date: '2027-01-06'}),
      buildExpense(),
    ],
  });

  await pressControls('Expenses');

  expect(listTexts(/^(Today|Wed, Jan 6)$/)).toEqual(['Today', 'Wed, Jan 6']);
});

test('an edit shows in the list', async () => {
  await launchApp({expenses: [buildExpense()]});

  await pressControls('Expenses', 'Fuel');
  await fillFields({Amount: '35'});
  await pressControls('Save expense');

  expect(screen.getByText('$35.00 this week')).toBeOnTheScreen();
});

test('Undo brings back a deleted expense', async () => {
  const expenses = [buildExpense()];
  const {readStoredData} = await launchApp({expenses});

  await pressControls('Expenses', 'Fuel', 'Delete');
  expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
  await pressControls('Undo');

  expect((await readStoredData()).expenses).toEqual(expenses);
});
