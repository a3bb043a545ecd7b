import {screen} from '@testing-library/react-native';
import {
  fillFields,
  launchApp,
  listTexts,
  pickDateTime,
  pressControls,
} from '../appDriver';
import {buildCompletedJob, buildJob} from '../factories';

const listCustomers = () => listTexts(/^Customer \w$/);

beforeEach(async () => {
  await launchApp({
    jobs: [
      buildCompletedJob('2027-01-05 10:00', 4500, {
        customerName: 'Customer B',
        address: '7 Muñoz Lane',
      }),
      buildCompletedJob('2027-01-03 23:59', 4500, {customerName: 'Customer C'}),
      buildJob({customerName: 'Customer A', status: 'cancelled'}),
    ],
  });
  await pressControls('History');
});

test('lists jobs newest first', () => {
  expect(listCustomers()).toEqual(['Customer A', 'Customer B', 'Customer C']);
});

test('searches as the user types', async () => {
  await fillFields({'Search jobs': 'MUNOZ'});

  expect(listCustomers()).toEqual(['Customer B']);
});

test('filters by status', async () => {
  await pressControls('Scheduled');

  expect(screen.getByText('No jobs match')).toBeOnTheScreen();
});

test('filters by a date preset', async () => {
  await pressControls('Any date', 'Last week');

  expect(listCustomers()).toEqual(['Customer C']);
});

test('a chosen date range includes its last day', async () => {
  await pressControls('Any date', 'Choose dates…');
  await pickDateTime('First day', '2027-01-01 00:00');
  await pickDateTime('Last day', '2027-01-03 00:00');
  await pressControls('Show jobs');

  expect(listCustomers()).toEqual(['Customer C']);
});

test('"Show all jobs" clears a search that found nothing', async () => {
  await fillFields({'Search jobs': 'zzz'});

  await pressControls('Show all jobs');

  expect(listCustomers()).toHaveLength(3);
});

test('shows a job that was added while another tab was selected', async () => {
  await pressControls('Home', 'New job');
  await fillFields({'Customer name': 'Customer D'});

  await pressControls(/^Save/, 'Back', 'History');

  expect(listCustomers()).toContain('Customer D');
});
