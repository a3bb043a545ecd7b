import {screen} from '@testing-library/react-native';
import {createPriceItem} from '~domain/catalog';
import {fillFields, getTextGroup, launchApp, pressControls} from '../appDriver';
import {buildJob, EXTRA_OUTLET, MODEM} from '../factories';

const openCalculator = async (jobFields, records) => {
  await launchApp({jobs: [buildJob(jobFields)], ...records});
  await pressControls('Dana Whitfield', 'Add work');
};

const deductFromJob = async amount => {
  await launchApp({jobs: [buildJob()]});
  await pressControls('Dana Whitfield', 'Adjustment', 'Deduct');
  await fillFields({Amount: amount});
  await pressControls('Save');
};

test('a typed quantity updates the running total', async () => {
  await openCalculator({outletCount: 1});

  await fillFields({'Extra outlet quantity': '120'});

  expect(getTextGroup('Job total')).toHaveTextContent(/\$1,245\.00/);
});

test('a quantity past the limit states the limit and is not applied', async () => {
  await openCalculator({outletCount: 1});

  await fillFields({'Extra outlet quantity': '10000'});
  await pressControls('Apply');

  expect(
    screen.getByText('Enter a whole number up to 9,999.'),
  ).toBeOnTheScreen();
});

test('a new task joins the selection without losing it', async () => {
  await openCalculator();

  await pressControls('Modem', 'New task');
  await fillFields({Name: 'Wall fish', Pay: '25'});
  await pressControls('Save', 'Apply');

  expect(getTextGroup('Total')).toHaveTextContent(/\$75\.00/);
});

test('unchecking a task removes its pay', async () => {
  await openCalculator({outletCount: 2});

  await pressControls('Extra outlet', 'Apply');

  expect(getTextGroup('Total')).toHaveTextContent(/\$45\.00/);
});

test('a deleted task stays on the job after Apply', async () => {
  await openCalculator(
    {outletCount: 2},
    {priceItems: [{...EXTRA_OUTLET, archived: true}]},
  );

  await pressControls('Apply');

  expect(getTextGroup('Total')).toHaveTextContent(/\$65\.00/);
});

test('asks before dropping a device that has a serial', async () => {
  await openCalculator({devices: [{...MODEM, serial: 'A456'}]});

  await pressControls('Modem', 'Apply');

  expect(screen.getByText('Modem A456')).toBeOnTheScreen();
});

test('a long list can be filtered', async () => {
  const priceItems = Array.from({length: 15}, (_value, index) =>
    createPriceItem({kind: 'task', name: `Task ${index}`, payCents: 100}),
  );
  await openCalculator({}, {priceItems});

  await fillFields({'Find a task or equipment': '14'});

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Task 14/);
});

test('a deduction lowers the total', async () => {
  await deductFromJob('5');

  expect(getTextGroup('Total')).toHaveTextContent(/\$40\.00/);
});

test('a deduction larger than the pay is refused with the reason', async () => {
  await deductFromJob('45.01');

  expect(screen.getByText(/job total below 0/)).toBeOnTheScreen();
});
