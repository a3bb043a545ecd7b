import {screen, within} from '@testing-library/react-native';
import {MINUTE_MS} from '~domain/period';
import {LIGHT_COLORS} from '~theme/colors';
import {
  advanceTime,
  getControl,
  getTodayEarnings,
  getWeekEarnings,
  launchApp,
  listTexts,
  pressControls,
  resumeAppAt,
} from '../appDriver';
import {
  buildCompletedJob,
  buildExpense,
  buildJob,
  toLocalTime,
} from '../factories';

test('Up next is in time order, with untimed jobs last', async () => {
  await launchApp({
    jobs: [
      buildJob({customerName: 'Customer C'}),
      buildJob({
        customerName: 'Customer B',
        scheduledAt: toLocalTime('2027-01-08 17:00'),
      }),
      buildJob({
        customerName: 'Customer A',
        scheduledAt: toLocalTime('2027-01-08 15:00'),
      }),
    ],
  });

  expect(listTexts(/^Customer/)).toEqual([
    'Customer A',
    'Customer B',
    'Customer C',
  ]);
});

test('marks a job past its time as overdue', async () => {
  await launchApp({
    jobs: [buildJob({scheduledAt: toLocalTime('2027-01-08 13:00')})],
  });

  expect(getControl('Dana Whitfield')).toHaveTextContent(/Overdue/);
});

test('earning 60.30 and spending 20.10 and 40.20 is a plain 0.00', async () => {
  await launchApp({
    jobs: [buildJob({status: 'completed', payCents: 6030})],
    expenses: [
      buildExpense({amountCents: 2010}),
      buildExpense({amountCents: 4020}),
    ],
  });

  expect(within(getControl(/^Today:/)).getByText('$0.00')).toHaveStyle({
    color: LIGHT_COLORS.text,
  });
});

test('a loss is red', async () => {
  await launchApp({expenses: [buildExpense()]});

  expect(within(getControl(/^Today:/)).getByText('-$20.00')).toHaveStyle({
    color: LIGHT_COLORS.danger,
  });
});

describe('left open on Sunday night', () => {
  beforeEach(async () => {
    jest.setSystemTime(toLocalTime('2027-01-10 23:58'));
    await launchApp({jobs: [buildCompletedJob('2027-01-10 10:00', 4500)]});
  });

  test('resumed on Monday, today and this week are 0.00', async () => {
    await resumeAppAt('2027-01-11 06:30');

    expect(getTodayEarnings()).toHaveTextContent(/\$0\.00/);
    expect(getWeekEarnings()).toHaveTextContent(/\$0\.00/);
  });

  test('the day changes at midnight', async () => {
    await advanceTime(2 * MINUTE_MS);

    expect(getTodayEarnings()).toHaveTextContent(/Mon, Jan 11\$0\.00/);
  });
});

test("tapping today's total opens Summaries on the day", async () => {
  await launchApp({});

  await pressControls(/^Earned today/);

  expect(
    screen.getByText(/^Daily profit counts day expenses only/),
  ).toBeOnTheScreen();
});
