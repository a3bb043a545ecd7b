import Clipboard from '@react-native-clipboard/clipboard';
import {Alert, AppState, Linking, Platform, ToastAndroid} from 'react-native';
import smsService from './smsService';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

const emitAppStates = async (...appStates) => {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(listener);
  await jest.advanceTimersByTimeAsync(0);
};

const pressAlertButton = label =>
  Alert.alert.mock.lastCall[2].find(({text}) => text === label).onPress();

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  Linking.openURL.mockResolvedValue();
  jest.spyOn(Alert, 'alert').mockImplementation();
  jest.spyOn(ToastAndroid, 'show').mockImplementation();
});

describe.each([
  ['ios', '&', ['inactive', 'background']],
  ['android', '?', ['background']],
])('on %s', (os, separator, leavingStates) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test.each([
    ['Hi #1', 'Hi%20%231'],
    ['a\nb', 'a%0Ab'],
    ['👍', '%F0%9F%91%8D'],
    ['\uD83D', '%EF%BF%BD'],
  ])('encodes the body %j once', (body, expected) => {
    smsService.composeSms('+1 (312) 555-0142', body);

    expect(Linking.openURL).toHaveBeenCalledWith(
      `sms:+13125550142${separator}body=${expected}`,
    );
  });

  test.each([
    ['Sent', 'sent'],
    ['Not sent', 'cancelled'],
  ])('after the user returns, "%s" resolves to %s', async (label, expected) => {
    const result = smsService.composeSms('3125550142', 'Hi');

    await emitAppStates(...leavingStates, 'active');
    pressAlertButton(label);

    expect(await result).toBe(expected);
  });

  test('does not ask while the user is in the messaging app', async () => {
    smsService.composeSms('3125550142', 'Hi');

    await emitAppStates(...leavingStates);
    await jest.advanceTimersByTimeAsync(60000);

    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test('asks after a timeout if the app never leaves the foreground', async () => {
    smsService.composeSms('3125550142', 'Hi');

    await jest.advanceTimersByTimeAsync(3000);

    expect(Alert.alert.mock.lastCall[0]).toBe('Did you send it?');
  });

  test('resolves to unavailable when no app takes the link', async () => {
    Linking.openURL.mockRejectedValue(new Error('No handler'));

    expect(await smsService.composeSms('3125550142', 'Hi')).toBe('unavailable');
  });
});

test('iOS prefills a body with &, + and %', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  smsService.composeSms('3125550142', '&+%');

  expect(Linking.openURL).toHaveBeenCalledWith('sms:3125550142&body=%26%2B%25');
});

test.each(['Ca$$h&Go#2027', 'a+b', '100%'])(
  'Android copies %p for pasting instead of prefilling it',
  body => {
    jest.replaceProperty(Platform, 'OS', 'android');

    smsService.composeSms('3125550142', body);

    expect(Clipboard.setString).toHaveBeenCalledWith(body);
    expect(Linking.openURL).toHaveBeenCalledWith('sms:3125550142');
    expect(ToastAndroid.show.mock.lastCall[0]).toMatch(/Paste/);
  },
);
