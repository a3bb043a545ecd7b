import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getControl,
  getTodayEarnings,
  launchApp,
  pressControls,
  queryControl,
} from '../appDriver';
import {buildExpense, buildJob, toLocalTime} from '../factories';
import {buildBackupText} from '../storageHelpers';

const RECORDS = {
  settings: {weekStart: 0},
  jobs: [
    buildJob({status: 'completed'}),
    buildJob({status: 'completed'}),
    buildJob(),
  ],
  expenses: [buildExpense()],
};

const openSettings = async () => {
  const app = await launchApp(RECORDS);
  await pressControls('More', 'Settings');
  return app;
};

const eraseWith = async word => {
  await pressControls('Erase all data');
  await fillFields({'Type ERASE to confirm': word});
  await pressControls('Erase everything');
};

test('export, erase and restore bring back the same totals without a restart', async () => {
  const {phone} = await openSettings();

  await pressControls('Export a backup', 'Export');
  await eraseWith('ERASE');
  phone.pickedFileText = phone.exportedFiles[0].text;
  await pressControls('More', 'Settings', 'Restore from a backup', 'Restore');

  expect(getTodayEarnings()).toHaveTextContent(/\$90\.00/);
  expect(getControl(/^Today:/)).toHaveAccessibleName(/net profit \$70\.00/);
});

test('a change after a restore survives a restart with the restored records', async () => {
  const {phone, restartApp} = await openSettings();
  phone.pickedFileText = buildBackupText({
    jobs: [buildJob({status: 'onJob', payCents: 700})],
  });

  await pressControls('Restore from a backup', 'Restore', 'Complete job');
  await restartApp();

  expect(getTodayEarnings()).toHaveTextContent(/\$7\.00/);
});

describe('export', () => {
  test('says that the file holds Wi-Fi passwords', async () => {
    await openSettings();

    await pressControls('Export a backup');

    expect(screen.getByText(/Wi-Fi passwords/)).toBeOnTheScreen();
  });

  test.each([
    ['saved', 'Last saved Jan 8'],
    ['cancelled', 'No backup saved yet'],
  ])(
    'after a %s dialog, Settings shows "%s"',
    async (exportResult, expected) => {
      const {phone} = await openSettings();
      phone.exportResult = exportResult;

      await pressControls('Export a backup', 'Export');

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  test('shows an error and writes nothing when the file fails', async () => {
    const {services, storage} = await openSettings();
    services.files.exportFile.mockRejectedValue(new Error('No space'));

    await pressControls('Export a backup', 'Export');

    expect(screen.getByText("Couldn't export the backup")).toBeOnTheScreen();
    expect(storage.writeEntries).not.toHaveBeenCalled();
  });

  test('shows progress while it runs', async () => {
    const {services} = await openSettings();
    services.files.exportFile.mockReturnValue(new Promise(() => {}));

    await pressControls('Export a backup', 'Export');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('starts once on a double tap', async () => {
    const {services} = await openSettings();
    const button = getControl('Restore from a backup');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    await advanceTime();

    expect(services.files.pickTextFile).toHaveBeenCalledTimes(1);
  });

  test('shows what the file holds and what it replaces', async () => {
    const {phone} = await openSettings();
    phone.pickedFileText = buildBackupText({jobs: [buildJob()]});

    await pressControls('Restore from a backup');

    expect(
      screen.getByText(
        /It holds 1 job,.*replaces everything on this phone: 3 jobs/,
      ),
    ).toBeOnTheScreen();
  });

  test('refuses a truncated file and changes nothing', async () => {
    const {phone, storage} = await openSettings();
    phone.pickedFileText = buildBackupText().slice(0, -40);

    await pressControls('Restore from a backup');

    expect(screen.getByText(/cut short/)).toBeOnTheScreen();
    expect(storage.writeEntries).not.toHaveBeenCalled();
  });

  test('states the size limit', async () => {
    const {services} = await openSettings();
    services.files.pickTextFile.mockRejectedValue({code: 'fileTooLarge'});

    await pressControls('Restore from a backup');

    expect(screen.getByText(/over the 100 MB limit/)).toBeOnTheScreen();
  });

  test('keeps the current records when its write fails', async () => {
    const {phone, storage} = await openSettings();
    phone.pickedFileText = buildBackupText();
    storage.faults.failWrites = true;

    await pressControls(
      'Restore from a backup',
      'Restore',
      'OK',
      'Back',
      'Home',
    );

    expect(getTodayEarnings()).toHaveTextContent(/\$90\.00/);
  });
});

describe('erase', () => {
  test('needs the word ERASE', async () => {
    const {storage} = await openSettings();

    await eraseWith('yes');

    expect(storage.writeEntries).not.toHaveBeenCalled();
  });

  test('leaves a fresh install', async () => {
    const {readStoredData, services} = await openSettings();

    await eraseWith('ERASE');

    expect(await readStoredData()).toMatchObject({
      settings: {weekStart: 1},
      jobs: [],
      expenses: [],
      priceItems: [{payCents: 0}, {payCents: 0}],
    });
    expect(services.files.deleteExports).toHaveBeenCalled();
  });
});

test.each([
  [
    'changes and a backup 14 days old',
    '2026-12-25 20:00',
    '2027-01-08 09:00',
    true,
  ],
  [
    'changes and a backup 13 days old',
    '2026-12-26 08:00',
    '2027-01-08 09:00',
    false,
  ],
  ['an old backup and no changes', '2026-06-01 08:00', null, false],
  ['14 days of changes and no backup', null, '2026-12-25 09:00', true],
])('the reminder with %s', async (_name, backupTime, changeTime, isShown) => {
  await launchApp({
    settings: {
      lastBackupAt: backupTime && toLocalTime(backupTime),
      firstChangeSinceBackupAt: changeTime && toLocalTime(changeTime),
    },
  });

  await pressControls('More');

  expect(queryControl('Back up') !== null).toBe(isShown);
});
