import {screen} from '@testing-library/react-native';
import {
  fillFields,
  getTodayEarnings,
  launchApp,
  launchAppWithStorage,
  pressControls,
} from '../appDriver';
import {buildExpense, buildJob} from '../factories';
import {createTestStorage} from '../storageHelpers';

const launchWithFault = async ({faults, entries}) => {
  const storage = await createTestStorage({
    jobs: [buildJob({status: 'completed'})],
    expenses: [buildExpense()],
  });
  Object.assign(storage.faults, faults);
  Object.assign(storage.entries, entries);
  return launchAppWithStorage(storage);
};

const FAILED_READ = {faults: {failReads: true}};
const CORRUPT_PAGE = {entries: {'expenses/0': '{"a'}};

test('a failed read shows the load error screen and writes nothing', async () => {
  const {storage} = await launchWithFault(FAILED_READ);

  expect(screen.getByText("We couldn't open your records")).toBeOnTheScreen();
  expect(storage.writeEntries).not.toHaveBeenCalled();
});

test('the splash does not cover the load error screen', async () => {
  const {services} = await launchWithFault(FAILED_READ);

  expect(services.splash.hideSplash).toHaveBeenCalled();
});

test('everything is there after "Try again"', async () => {
  const {storage} = await launchWithFault(FAILED_READ);
  storage.faults.failReads = false;

  await pressControls('Try again');

  expect(getTodayEarnings()).toHaveTextContent(/\$45\.00/);
});

test('records of a newer version ask for an update', async () => {
  await launchWithFault({entries: {meta: '{"formatVersion":2}'}});

  expect(
    screen.getByText('Update DropTally to open your records'),
  ).toBeOnTheScreen();
});

test('"Save a copy" says how much could not be read', async () => {
  await launchWithFault(CORRUPT_PAGE);

  await pressControls('Save a copy');

  expect(
    screen.getByText(
      /It holds 1 job.*1 of 6 parts of your records could not be read/,
    ),
  ).toBeOnTheScreen();
});

test('the saved copy can be restored', async () => {
  const {phone} = await launchWithFault(CORRUPT_PAGE);

  await pressControls('Save a copy', 'OK');
  phone.pickedFileText = phone.exportedFiles[0].text;
  await pressControls('Restore from a backup', 'Restore');

  expect(getTodayEarnings()).toHaveTextContent(/\$45\.00/);
});

test('no empty copy is saved when nothing can be read', async () => {
  const {phone} = await launchWithFault(FAILED_READ);

  await pressControls('Save a copy');

  expect(
    screen.getByText(/None of your records could be read/),
  ).toBeOnTheScreen();
  expect(phone.exportedFiles).toEqual([]);
});

test('"Erase and start over" opens a fresh install', async () => {
  await launchWithFault(CORRUPT_PAGE);

  await pressControls('Erase and start over');
  await fillFields({'Type ERASE to confirm': 'ERASE'});
  await pressControls('Erase everything');

  expect(screen.getByText(/^No jobs yet/)).toBeOnTheScreen();
});

test('a render error leads back to Home', async () => {
  await launchApp({jobs: [{...buildJob(), lines: null}]});
  // React logs the error that the boundary catches.
  console.error.mockImplementation();

  await pressControls('Dana Whitfield');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControls('Try again');

  expect(screen.getByText('Up next')).toBeOnTheScreen();
});
