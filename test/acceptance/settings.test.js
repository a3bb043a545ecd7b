import {screen} from '@testing-library/react-native';
import {DEFAULT_SETTINGS} from '~domain/settings';
import {DARK_COLORS} from '~theme/colors';
import {
  fillFields,
  getField,
  getWeekEarnings,
  launchApp,
  pressControls,
} from '../appDriver';

const openSettings = async settings => {
  const app = await launchApp({settings});
  await pressControls('More', 'Settings');
  return app;
};

test('the week start changes the week on Home', async () => {
  await openSettings();

  await pressControls('Week starts on', 'Sunday', 'Back', 'Home');

  expect(getWeekEarnings()).toHaveTextContent(/Jan 3 – 9/);
});

test('the currency symbol changes amounts on Home', async () => {
  await openSettings();

  await pressControls('Currency symbol');
  await fillFields({Symbol: '£'});
  await pressControls('Save', 'Back', 'Home');

  expect(getWeekEarnings()).toHaveTextContent(/£0\.00/);
});

test('the appearance switches to dark at once', async () => {
  await openSettings();

  await pressControls('Appearance', 'Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({color: DARK_COLORS.text});
});

test('the survey text can be turned off', async () => {
  const {readStoredData} = await openSettings();

  await pressControls('Survey text on completion');

  expect((await readStoredData()).settings.surveySmsEnabled).toBe(false);
});

test('a placeholder chip shows in the live preview', async () => {
  await openSettings({surveyTemplate: 'Thanks, '});

  await pressControls('Survey message', 'Insert {customer}');

  expect(screen.getByText('Thanks, Dana Whitfield')).toBeOnTheScreen();
});

test('an unknown placeholder is refused', async () => {
  await openSettings();

  await pressControls('Wi-Fi message');
  await fillFields({Message: 'Key: {pass}'});
  await pressControls('Save');

  expect(screen.getByText(/^\{pass\} can't be filled in/)).toBeOnTheScreen();
});

test('Reset brings back the default template', async () => {
  await openSettings({wifiTemplate: '{password}'});

  await pressControls('Wi-Fi message', 'Reset');

  expect(getField('Message')).toHaveProp(
    'value',
    DEFAULT_SETTINGS.wifiTemplate,
  );
});
