import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getControl,
  getTextGroup,
  getTodayEarnings,
  getWeekEarnings,
  launchApp,
  listTexts,
  pressControls,
} from '../appDriver';
import {buildJob, buildShift, EXTENDER, MODEM, TV_BOX} from '../factories';

test('check 1: a fresh install shows zero totals, Off duty and the setup prompt', async () => {
  await launchApp();

  expect(listTexts(/^\$/)).toEqual(Array(6).fill('$0.00'));
  expect(screen.getByText('Off duty')).toBeOnTheScreen();
  expect(
    screen.getByText('No jobs yet — set up your prices, then add a job'),
  ).toBeOnTheScreen();
});

test('check 2: an Installation with 2 Extra outlets totals 65.00', async () => {
  await launchApp({});

  await pressControls('New job', 'Installation');
  await fillFields({'Customer name': 'Dana Whitfield'});
  await pressControls(
    'Add work',
    'Extra outlet',
    'One more Extra outlet',
    'Apply',
    /^Save/,
  );

  expect(getTextGroup('Total')).toHaveTextContent(/\$65\.00/);
});

test('check 3: a completed job keeps its total when the price changes', async () => {
  await launchApp({jobs: [buildJob({status: 'completed', outletCount: 2})]});

  await pressControls('More', 'Pricing', 'Installation');
  await fillFields({'Base pay': '50.00'});
  await pressControls('Save', 'Back', 'History', 'Dana Whitfield');

  expect(getTextGroup('Total')).toHaveTextContent(/\$65\.00/);
});

test('check 4: completing a job adds it to today and this week at once', async () => {
  await launchApp({jobs: [buildJob({status: 'onJob', outletCount: 2})]});

  await pressControls('Complete job');

  expect(getTodayEarnings()).toHaveTextContent(/\$65\.00/);
  expect(getWeekEarnings()).toHaveTextContent(/\$65\.00/);
});

test('check 5: a job that is On Job is not in the earnings', async () => {
  await launchApp({jobs: [buildJob({status: 'onJob'})]});

  expect(getTodayEarnings()).toHaveTextContent(/\$0\.00/);
  expect(getWeekEarnings()).toHaveTextContent(/\$0\.00/);
});

test('check 6: a weekly expense lowers the week profit and not the daily profit', async () => {
  await launchApp({jobs: [buildJob({status: 'completed', payCents: 30000})]});

  await pressControls('Add expense');
  await fillFields({Amount: '80'});
  await pressControls('Fuel', 'Week', 'Save expense');

  expect(getControl(/^This week:/)).toHaveAccessibleName(
    /net profit \$220\.00/,
  );
  expect(getControl(/^Today:/)).toHaveAccessibleName(/net profit \$300\.00/);
});

test('check 7: completing a job opens the survey text and shows when it was sent', async () => {
  const {phone} = await launchApp({
    settings: {
      surveyTemplate: 'Hi {customer}, a survey about {date} is coming.',
    },
    jobs: [buildJob({status: 'onJob', customerPhone: '3125550142'})],
  });

  await pressControls('Dana Whitfield', /^Complete job/);

  expect(phone.composedTexts).toEqual([
    {
      phone: '3125550142',
      body: 'Hi Dana Whitfield, a survey about Jan 8 is coming.',
    },
  ]);
  expect(screen.getByText('Survey sent · Today, 2:00 PM')).toBeOnTheScreen();
});

test('check 8: 2 modems in the Custom calculator add their lines and 10.00', async () => {
  await launchApp({});

  await pressControls('New job');
  await fillFields({'Customer name': 'Dana Whitfield'});
  await pressControls('Custom', 'Modem', 'One more Modem', 'Apply', /^Save/);

  expect(getTextGroup('Modem')).toHaveTextContent(/2 × \$5\.00/);
  expect(getTextGroup('Total')).toHaveTextContent(/\$10\.00/);
});

test('check 9: a dragged equipment order is kept when the job is reopened', async () => {
  const job = buildJob({status: 'onJob', devices: [MODEM, TV_BOX, EXTENDER]});
  const [first, second, third] = job.equipment;
  const {restartApp} = await launchApp({jobs: [job]});

  await pressControls('Dana Whitfield');
  fireEvent(screen.getByText('0 of 3 active'), 'dragEnd', {
    data: [third, first, second],
  });
  await advanceTime();
  await restartApp();
  await pressControls('Dana Whitfield');

  expect(
    screen.getAllByRole('switch').map(({props}) => props.accessibilityLabel),
  ).toEqual(['Activate Extender', 'Activate Modem', 'Activate TV box']);
});

test('check 10: starting a second job pauses the first after a prompt', async () => {
  const {readStoredData} = await launchApp({
    shifts: [buildShift()],
    jobs: [buildJob({status: 'onJob'}), buildJob({customerName: 'Ken Sato'})],
  });

  await pressControls('Go to Ken Sato');
  expect(screen.getByText('Pause the current job?')).toBeOnTheScreen();
  await pressControls('Pause it');

  const {jobs} = await readStoredData();
  expect(jobs.map(job => job.status)).toEqual(['scheduled', 'onRoute']);
});

test('check 11: going on route while off duty offers to start the shift', async () => {
  await launchApp({jobs: [buildJob()]});

  await pressControls('Go to Dana Whitfield');
  expect(screen.getByText('Start shift?')).toBeOnTheScreen();
  await pressControls('Start shift');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('check 12: a job is created, edited and deleted with no network', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const {readStoredData} = await launchApp({});
  const readNames = async () =>
    (await readStoredData()).jobs.map(job => job.customerName);

  await pressControls('New job');
  await fillFields({'Customer name': 'Dana'});
  await pressControls(/^Save/);
  expect(await readNames()).toEqual(['Dana']);

  await pressControls('Job menu', 'Edit job');
  await fillFields({'Customer name': 'Dana Whitfield'});
  await pressControls(/^Save/);
  expect(await readNames()).toEqual(['Dana Whitfield']);

  await pressControls('Job menu', 'Delete job', 'Delete');
  expect(await readNames()).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
