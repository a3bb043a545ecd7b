import {buildShift} from '../../../test/factories';
import {openTestStore} from '../../../test/storageHelpers';
import {addShift} from './shiftsSlice';

const shifts = [
  buildShift('2027-01-07 08:00', '2027-01-07 12:00:40'),
  buildShift('2027-01-08 08:00'),
];

test.each([
  [
    'overlaps a past shift',
    buildShift('2027-01-07 11:00', '2027-01-07 13:00'),
    'shiftOverlap',
  ],
  [
    'is open beside the open one',
    buildShift('2027-01-08 13:00'),
    'shiftOverlap',
  ],
  [
    'ends before it starts',
    buildShift('2027-01-06 10:00', '2027-01-06 09:00'),
    'timeOutOfOrder',
  ],
  [
    'ends in the future',
    buildShift('2027-01-08 06:00', '2027-01-08 15:00'),
    'futureTime',
  ],
])('refuses a shift that %s', async (_name, shift, code) => {
  const {saveAction} = await openTestStore({shifts});

  await expect(saveAction(addShift(shift))).rejects.toMatchObject({code});
});

test('accepts a shift that starts in the minute in which another ended', async () => {
  const {saveAction, readStoredData} = await openTestStore({shifts});

  await saveAction(
    addShift(buildShift('2027-01-07 12:00', '2027-01-07 15:00')),
  );

  expect((await readStoredData()).shifts).toHaveLength(3);
});
