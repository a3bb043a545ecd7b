import {fireEvent, screen} from '@testing-library/react-native';
import {fillFields, getField, launchApp, pressControls} from '../appDriver';
import {buildJob} from '../factories';

const DETAILS = {'Network name': ' Home ', Password: 'Ca$$h&Go#2027'};
const SAVED_DETAILS = {wifiSsid: ' Home ', wifiPassword: 'Ca$$h&Go#2027'};

const openWifi = async jobFields => {
  const app = await launchApp({
    jobs: [buildJob({customerPhone: '3125550142', ...jobFields})],
  });
  await pressControls('Dana Whitfield', 'Wi-Fi');
  return app;
};

test('valid details are saved as typed, with no button', async () => {
  const {readStoredData} = await openWifi();

  await fillFields(DETAILS);

  expect((await readStoredData()).jobs).toMatchObject([SAVED_DETAILS]);
});

test('leaving right after typing still saves', async () => {
  const {readStoredData} = await openWifi(SAVED_DETAILS);

  fireEvent.changeText(getField('Password'), 'maple-river');
  await pressControls('Back');

  expect((await readStoredData()).jobs).toMatchObject([
    {wifiPassword: 'maple-river'},
  ]);
});

test('emptying both fields removes the details', async () => {
  const {readStoredData} = await openWifi(SAVED_DETAILS);

  await fillFields({'Network name': '', Password: ''});

  expect((await readStoredData()).jobs).toMatchObject([
    {wifiSsid: null, wifiPassword: null},
  ]);
});

test('an incomplete password survives a tab switch', async () => {
  await openWifi();

  await fillFields({Password: 'short'});
  await pressControls('Notes', 'Wi-Fi');

  expect(getField('Password')).toHaveDisplayValue('short');
});

test('asks before leaving with details that cannot be saved', async () => {
  await openWifi();

  await fillFields({Password: 'short'});
  await pressControls('Notes', 'Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('does not send a password that is too short', async () => {
  const {phone} = await openWifi();

  await fillFields({...DETAILS, Password: 'short'});
  await pressControls('Send to customer');

  expect(screen.getByText('Use 8 to 63 characters.')).toBeOnTheScreen();
  expect(phone.composedTexts).toEqual([]);
});

test('the password reaches the customer unchanged', async () => {
  const {phone} = await openWifi(SAVED_DETAILS);

  await pressControls('Send to customer');

  expect(phone.composedTexts[0].body).toMatch(/Password: Ca\$\$h&Go#2027$/);
});

test('Copy puts the details on the clipboard', async () => {
  const {phone} = await openWifi(SAVED_DETAILS);

  await pressControls('Copy');

  expect(phone.clipboardText).toContain('Ca$$h&Go#2027');
});

test('a saved password is hidden until shown', async () => {
  await openWifi(SAVED_DETAILS);
  expect(getField('Password')).toHaveProp('secureTextEntry', true);

  await pressControls('Show password');

  expect(getField('Password')).toHaveProp('secureTextEntry', false);
});

test('a failed write shows the save error and keeps the text', async () => {
  const {storage} = await openWifi();
  storage.faults.failWrites = true;

  await fillFields(DETAILS);

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(getField('Password')).toHaveDisplayValue(DETAILS.Password);
});
