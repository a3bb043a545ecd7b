import {screen} from '@testing-library/react-native';
import {
  fillFields,
  getControl,
  getTextGroup,
  launchApp,
  pickDateTime,
  pressControls,
} from '../appDriver';
import {
  buildCompletedJob,
  buildJob,
  buildShift,
  toLocalTime,
} from '../factories';

const openShifts = async shifts => {
  await launchApp({shifts});
  await pressControls('More', 'Shifts');
};

const YESTERDAY_SHIFT = buildShift('2027-01-07 09:00', '2027-01-07 12:00');

test('ending a shift during a job warns first', async () => {
  await launchApp({
    shifts: [buildShift()],
    jobs: [buildJob({status: 'onJob'})],
  });

  await pressControls('End shift', 'Keep working');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('ending a shift shows its recap', async () => {
  await launchApp({
    shifts: [buildShift()],
    jobs: [
      buildJob({status: 'completed'}),
      buildJob({customerName: 'Ken Sato'}),
    ],
  });

  await pressControls('End shift');

  expect(getTextGroup('Earned this shift')).toHaveTextContent(/\$45\.00/);
  expect(getTextGroup('Hours')).toHaveTextContent(/6 h/);
  expect(screen.getByText('1 job still open: Ken Sato')).toBeOnTheScreen();
});

test('the recap records business miles', async () => {
  const {readStoredData} = await launchApp({shifts: [buildShift()]});

  await pressControls('End shift');
  await fillFields({'Business miles': '86,5'});
  await pressControls('Done');

  expect((await readStoredData()).shifts).toMatchObject([{miles: 86.5}]);
});

test('a shift open past 24 hours is ended at its last job activity', async () => {
  const {readStoredData} = await launchApp({
    shifts: [buildShift('2027-01-07 08:00')],
    jobs: [buildCompletedJob('2027-01-07 16:40', 4500)],
  });

  await pressControls('End it', 'End shift');

  expect((await readStoredData()).shifts).toMatchObject([
    {endedAt: toLocalTime('2027-01-07 16:40')},
  ]);
});

test('adds a forgotten shift', async () => {
  await openShifts([]);

  await pressControls('Add a past shift', 'Save');

  expect(getControl('Yesterday')).toHaveTextContent(/9 h/);
});

test('refuses a shift that overlaps another', async () => {
  await openShifts([YESTERDAY_SHIFT]);

  await pressControls('Add a past shift', 'Save');

  expect(
    screen.getByText('These times overlap another shift.'),
  ).toBeOnTheScreen();
});

test('corrects the end of a shift', async () => {
  await openShifts([YESTERDAY_SHIFT]);

  await pressControls('Yesterday');
  await pickDateTime('Ended', '2027-01-07 13:30');
  await pressControls('Save');

  expect(getControl('Yesterday')).toHaveTextContent(/4 h 30 min/);
});

test('deletes a shift', async () => {
  await openShifts([YESTERDAY_SHIFT]);

  await pressControls('Yesterday', 'Delete', 'Delete');

  expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
});
