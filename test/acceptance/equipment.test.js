import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getControl,
  getField,
  launchApp,
  pressControls,
} from '../appDriver';
import {buildJob, MODEM, TV_BOX} from '../factories';

const openEquipment = async (devices, records) => {
  const job = buildJob({status: 'onJob', devices});
  const app = await launchApp({jobs: [job], ...records});
  await pressControls('Dana Whitfield');
  return {...app, job};
};

const listDeviceNames = () =>
  screen
    .queryAllByRole('switch')
    .map(({props}) => props.accessibilityLabel.replace('Activate ', ''));

const SERIAL_MODEM = {...MODEM, serial: 'A4:56:CC'};

test('one tap adds a device and its pay', async () => {
  await openEquipment([]);

  await pressControls('Add Modem');

  expect(getControl('Complete job · $50.00')).toBeOnTheScreen();
});

test('activating a device does not change the pay', async () => {
  const {readStoredData} = await openEquipment([MODEM]);

  await pressControls('Activate Modem');

  expect((await readStoredData()).jobs).toMatchObject([
    {equipment: [{active: true}], totalCents: 5000},
  ]);
});

test('Undo returns a removed device to its position, with its serial and pay', async () => {
  const {readStoredData, job} = await openEquipment([SERIAL_MODEM, TV_BOX]);

  await pressControls('A4:56:CC', 'Remove');
  expect(listDeviceNames()).toEqual(['TV box']);
  await pressControls('Undo');

  expect((await readStoredData()).jobs).toMatchObject([
    {equipment: job.equipment, totalCents: job.totalCents},
  ]);
});

test('a device moves with a button', async () => {
  await openEquipment([SERIAL_MODEM, TV_BOX]);

  await pressControls('A4:56:CC', 'Move down');

  expect(listDeviceNames()).toEqual(['TV box', 'Modem']);
});

test('a device moves with an accessibility action', async () => {
  await openEquipment([TV_BOX, SERIAL_MODEM]);

  fireEvent(getControl('A4:56:CC'), 'accessibilityAction', {
    nativeEvent: {actionName: 'Move up'},
  });
  await advanceTime();

  expect(listDeviceNames()).toEqual(['Modem', 'TV box']);
});

test('warns about the same serial twice', async () => {
  await openEquipment([SERIAL_MODEM, TV_BOX]);

  await pressControls('Add serial or MAC');
  await fillFields({'Serial or MAC': 'a456cc'});

  expect(
    screen.getByText('Another device on this job has this serial.'),
  ).toBeOnTheScreen();
});

test('with an empty catalog, the first kind is created and added', async () => {
  await openEquipment([], {equipmentKinds: []});

  await pressControls('New equipment');
  await fillFields({Name: 'Gateway'});
  await pressControls('Save');

  expect(listDeviceNames()).toEqual(['Gateway']);
});

test('a failed write puts a dragged row back', async () => {
  const {storage, job} = await openEquipment([MODEM, TV_BOX]);
  storage.faults.failWrites = true;

  fireEvent(screen.getByText('0 of 2 active'), 'dragEnd', {
    data: job.equipment.toReversed(),
  });
  await advanceTime();

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(listDeviceNames()).toEqual(['Modem', 'TV box']);
});

test('a failed write keeps a typed serial', async () => {
  const {storage} = await openEquipment([MODEM]);
  storage.faults.failWrites = true;

  await pressControls('Add serial or MAC');
  await fillFields({'Serial or MAC': 'A456'});
  await pressControls('Save');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(getField('Serial or MAC')).toHaveDisplayValue('A456');
});
