import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getControl,
  getField,
  launchApp,
  pickDateTime,
  pressControls,
} from '../appDriver';
import {buildJob, INSTALLATION} from '../factories';

const startJob = async records => {
  const app = await launchApp(records);
  await pressControls('New job');
  await fillFields({'Customer name': 'Dana Whitfield'});
  return app;
};

test('logs a finished job with no survey text and no shift prompt', async () => {
  const {readStoredData, phone} = await startJob({});
  await fillFields({Phone: '3125550142'});

  await pressControls('Already done', /^Save/);

  expect(await readStoredData()).toMatchObject({
    jobs: [{status: 'completed', totalCents: 4500}],
    shifts: [],
  });
  expect(phone.composedTexts).toEqual([]);
});

test('refuses a completion time in the future', async () => {
  await startJob({});
  await pressControls('Already done');

  await pickDateTime('Completed', '2027-01-09 10:00');

  expect(
    screen.getByText("This time can't be in the future."),
  ).toBeOnTheScreen();
});

test('saves the pay of a job type that had none with the job', async () => {
  const {readStoredData} = await startJob();

  await fillFields({'Base pay for Installation': '45'});
  await pressControls('Save · $45.00');

  expect(await readStoredData()).toMatchObject({
    jobs: [{totalCents: 4500}],
    priceItems: [{payCents: 4500}, {payCents: 0}],
  });
});

test('needs a name, an address or a work order', async () => {
  await launchApp({});

  await pressControls('New job', /^Save/);

  expect(
    screen.getByText('Enter a name, an address or a work order.'),
  ).toBeOnTheScreen();
});

test('titles a job by its work order when it has nothing else', async () => {
  await startJob({});

  await fillFields({'Customer name': '', 'Work order': '884213'});
  await pressControls(/^Save/);

  expect(screen.getByRole('heading', {name: 'WO 884213'})).toBeOnTheScreen();
});

test('shows a bad phone number when the field loses focus', async () => {
  await startJob({});

  await fillFields({Phone: '312 555 014'});
  fireEvent(getField('Phone'), 'blur');
  await advanceTime();

  expect(screen.getByText(/^Enter 10 digits/)).toBeOnTheScreen();
});

test("the form's notes become the job's first note", async () => {
  await startJob({});

  await fillFields({Notes: 'Gate code 4417'});
  await pressControls(/^Save/, 'Notes');

  expect(screen.getByText('Gate code 4417')).toBeOnTheScreen();
});

test('"Add another" opens an empty form with the last used type', async () => {
  await startJob({});

  await pressControls('Service call', /^Save/, 'Add another');

  expect(getField('Customer name')).toHaveDisplayValue('');
  expect(getControl('Service call')).toBeChecked();
});

test('Save tapped twice during a 500 ms write makes one job', async () => {
  const {storage, readStoredData} = await startJob({});
  storage.faults.writeDelayMs = 500;

  fireEvent.press(getControl(/^Save/));
  await advanceTime(200);
  await pressControls(/^Save/);
  await advanceTime();

  expect((await readStoredData()).jobs).toHaveLength(1);
});

test('a failed write shows the save error and keeps the form', async () => {
  const {storage} = await startJob({});
  storage.faults.failWrites = true;

  await pressControls(/^Save/);

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(getField('Customer name')).toHaveDisplayValue('Dana Whitfield');
});

test('a retry after a failed write makes one job', async () => {
  const {storage, readStoredData} = await startJob();
  await fillFields({'Base pay for Installation': '45'});
  storage.writeEntries.mockRejectedValueOnce(new Error('Disk full'));

  await pressControls(/^Save/, /^Save/);

  expect((await readStoredData()).jobs).toMatchObject([{totalCents: 4500}]);
});

test('asks before closing a changed form', async () => {
  await startJob({});

  await pressControls('Close', 'Keep editing');

  expect(getField('Customer name')).toHaveDisplayValue('Dana Whitfield');
});

test('editing a job whose type was deleted keeps its pay', async () => {
  const {readStoredData} = await launchApp({
    priceItems: [{...INSTALLATION, archived: true}],
    jobs: [buildJob()],
  });

  await pressControls('Dana Whitfield', 'Job menu', 'Edit job');
  await fillFields({Address: '418 Alder Court'});
  await pressControls(/^Save/);

  expect((await readStoredData()).jobs).toMatchObject([
    {address: '418 Alder Court', totalCents: 4500},
  ]);
});

test('work added in the edit form is saved to that job', async () => {
  const {readStoredData} = await launchApp({jobs: [buildJob()]});

  await pressControls(
    'Dana Whitfield',
    'Job menu',
    'Edit job',
    'Add work',
    'Modem',
    'Apply',
    /^Save/,
  );

  expect((await readStoredData()).jobs).toMatchObject([{totalCents: 5000}]);
});
