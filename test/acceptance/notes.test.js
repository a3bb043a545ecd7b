import {screen} from '@testing-library/react-native';
import {createNote} from '~domain/job';
import {
  fillFields,
  getField,
  launchApp,
  listTexts,
  pressControls,
} from '../appDriver';
import {buildCompletedJob} from '../factories';

const openPastJobNotes = async () => {
  const app = await launchApp({
    jobs: [
      buildCompletedJob('2026-06-01 10:00', 4500, {
        notes: [createNote('Note one')],
      }),
    ],
  });
  await pressControls('History', 'Dana Whitfield', 'Notes');
  return app;
};

const addNote = async text => {
  await fillFields({'Add a note': text});
  await pressControls('Save note');
};

test('lists notes newest first', async () => {
  await openPastJobNotes();

  await addNote('Note two');
  await addNote('Note three');

  expect(listTexts(/^Note \w+$/)).toEqual([
    'Note three',
    'Note two',
    'Note one',
  ]);
});

test('edits a note', async () => {
  await openPastJobNotes();

  await pressControls('Note one');
  await fillFields({Note: 'Note edited'});
  await pressControls('Save');

  expect(listTexts(/^Note \w+$/)).toEqual(['Note edited']);
});

test('Undo brings back a deleted note', async () => {
  await openPastJobNotes();

  await pressControls('Note one', 'Delete');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  await pressControls('Undo');

  expect(screen.getByText('Note one')).toBeOnTheScreen();
});

test('an Undo whose write fails can be tried again', async () => {
  const {storage} = await openPastJobNotes();
  await pressControls('Note one', 'Delete');
  storage.writeEntries.mockRejectedValueOnce(new Error('Disk full'));

  await pressControls('Undo', 'Undo');

  expect(screen.getByText('Note one')).toBeOnTheScreen();
});

test('a failed write shows the save error and keeps the text', async () => {
  const {storage} = await openPastJobNotes();
  storage.faults.failWrites = true;

  await addNote('Note two');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(getField('Add a note')).toHaveDisplayValue('Note two');
});

test('an unsaved note does not hold a deleted job open', async () => {
  const {storage} = await openPastJobNotes();
  storage.faults.writeDelayMs = 200;
  await fillFields({'Add a note': 'Draft'});

  await pressControls('Job menu', 'Delete job', 'Delete');

  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
});
