import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {advanceTime, getControl, launchApp, pressControls} from '../appDriver';

const pressBackButton = async () => {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
  await advanceTime();
};

const answerPicker = async (eventName, timeText) => {
  fireEvent(
    screen.getByTestId('date-time-picker'),
    eventName,
    {},
    new Date(timeText),
  );
  await advanceTime();
};

beforeEach(async () => {
  await launchApp({});
  await pressControls('New job');
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('a date and time is picked in two system dialogs', async () => {
  await pressControls('Scheduled: Not set');

  await answerPicker('valueChange', '2027-01-09T14:00');
  expect(screen.getByTestId('date-time-picker')).toHaveProp('mode', 'time');
  await answerPicker('valueChange', '2027-01-09T08:30');

  expect(getControl('Scheduled: Tomorrow, 8:30 AM')).toBeOnTheScreen();
});

test('dismissing the picker leaves the field unchanged', async () => {
  await pressControls('Scheduled: Not set');

  await answerPicker('dismiss');

  expect(getControl('Scheduled: Not set')).toBeOnTheScreen();
});

test('the back button closes a sheet, not the screen under it', async () => {
  await pressControls('Add work', 'New task');

  await pressBackButton();

  expect(getControl('Apply')).toBeOnTheScreen();
});
