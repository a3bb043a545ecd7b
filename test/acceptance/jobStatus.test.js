import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getControl,
  getTodayEarnings,
  getWeekEarnings,
  launchApp,
  pickDateTime,
  pressControls,
} from '../appDriver';
import {buildJob, buildShift, toLocalTime} from '../factories';

test('on shift, a scheduled job is completed in 3 taps on Home', async () => {
  await launchApp({shifts: [buildShift()], jobs: [buildJob()]});

  await pressControls('Go', 'Arrived', 'Complete job');

  expect(
    screen.getByText('$45.00 added. $45.00 earned today.'),
  ).toBeOnTheScreen();
});

test('a double tap moves one step', async () => {
  const {readStoredData} = await launchApp({
    jobs: [buildJob({status: 'onRoute'})],
  });

  fireEvent.press(getControl('Arrived'));
  await advanceTime(300);
  await pressControls('Complete job');

  expect((await readStoredData()).jobs).toMatchObject([{status: 'onJob'}]);
});

test('declining "Start shift?" still moves the job', async () => {
  const {readStoredData} = await launchApp({jobs: [buildJob()]});

  await pressControls('Go', 'Not now');

  expect(await readStoredData()).toMatchObject({
    jobs: [{status: 'onRoute'}],
    shifts: [],
  });
});

test('declining the pause changes nothing', async () => {
  const {storage} = await launchApp({
    jobs: [buildJob({status: 'onJob'}), buildJob()],
  });

  await pressControls('Go', 'Cancel');

  expect(storage.writeEntries).not.toHaveBeenCalled();
});

test('pausing a job, starting the shift and moving a job are one write', async () => {
  const {storage} = await launchApp({
    jobs: [buildJob({status: 'onJob'}), buildJob()],
  });

  await pressControls('Go', 'Pause it', 'Start shift');

  expect(storage.writeEntries).toHaveBeenCalledTimes(1);
});

test('a job completed a day late can count for the arrival day', async () => {
  await launchApp({
    jobs: [
      buildJob({
        status: 'onJob',
        onRouteAt: null,
        onJobAt: toLocalTime('2027-01-07 16:00'),
      }),
    ],
  });

  await pressControls('Complete job', 'Yesterday');

  expect(getTodayEarnings()).toHaveTextContent(/\$0\.00/);
  expect(getWeekEarnings()).toHaveTextContent(/\$45\.00/);
});

test('a confirmed step back takes the job out of the earnings', async () => {
  await launchApp({jobs: [buildJob({status: 'completed'})]});

  await pressControls(
    'History',
    'Dana Whitfield',
    'Job menu',
    'Back to On Job',
    'Move back',
    'Back',
    'Home',
  );

  expect(getTodayEarnings()).toHaveTextContent(/\$0\.00/);
});

test('a cancelled job can go back to Scheduled', async () => {
  await launchApp({jobs: [buildJob({status: 'onJob'})]});

  await pressControls(
    'Dana Whitfield',
    'Job menu',
    'Cancel job',
    'Cancel job',
    'Back to Scheduled',
    'Move back',
  );

  expect(getControl(/^Start route/)).toBeOnTheScreen();
});

test('a corrected completion time moves the pay to that day', async () => {
  await launchApp({jobs: [buildJob({status: 'completed'})]});

  await pressControls(
    'History',
    'Dana Whitfield',
    'Job menu',
    'Correct the times',
  );
  await pickDateTime('Completed', '2027-01-03 10:00');
  await pressControls('Save', 'Back', 'Home');

  expect(getWeekEarnings()).toHaveTextContent(/\$0\.00/);
});

test("starting today's first job can complete yesterday's forgotten one for yesterday", async () => {
  const onJobAt = toLocalTime('2027-01-07 16:00');
  const {readStoredData} = await launchApp({
    shifts: [buildShift()],
    jobs: [buildJob({status: 'onJob', onRouteAt: null, onJobAt}), buildJob()],
  });

  await pressControls('Go', 'Complete it');

  expect((await readStoredData()).jobs).toMatchObject([
    {completedAt: onJobAt},
    {status: 'onRoute'},
  ]);
});

describe('when no one is home', () => {
  const reportNoOneHome = async () => {
    const app = await launchApp({
      jobs: [
        buildJob({
          status: 'onRoute',
          outletCount: 2,
          customerPhone: '3125550142',
        }),
      ],
    });
    await pressControls('Dana Whitfield', 'Job menu', 'No one home');
    return app;
  };

  test('trip pay replaces the work, and no survey is sent', async () => {
    const {readStoredData, phone} = await reportNoOneHome();

    await pressControls('Add your trip pay');
    await fillFields({Pay: '12'});
    await pressControls('Save');

    expect((await readStoredData()).jobs).toMatchObject([
      {status: 'completed', totalCents: 1200},
    ]);
    expect(phone.composedTexts).toEqual([]);
  });

  test('without trip pay the job is cancelled with a note', async () => {
    const {readStoredData} = await reportNoOneHome();

    await pressControls('Cancel with no pay');

    expect((await readStoredData()).jobs).toMatchObject([
      {
        status: 'cancelled',
        notes: [{text: 'No one home for the Installation job.'}],
      },
    ]);
  });
});
