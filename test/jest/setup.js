import 'react-native-gesture-handler/jestSetup';
import {format} from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// React Native sets this on a phone, and React Navigation times its effects by
// it.
global.navigator = {product: 'ReactNative'};

// react-native-draggable-flatlist causes this one; see docs/releasing.md.
const KNOWN_WARNING = /^InteractionManager has been deprecated/;

/** Every test starts on Friday 2027-01-08 at 14:00 in Chicago. */
const resetClock = () => {
  global.setTimeZone('America/Chicago');
  jest.setSystemTime(new Date('2027-01-08T14:00'));
};

let consoleMessages;

const recordConsoleMessage = (...args) => consoleMessages.push(format(...args));

// `test.each` tables are evaluated before the first `beforeEach`.
resetClock();

beforeEach(() => {
  resetClock();
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  const messages = consoleMessages.filter(
    message => !KNOWN_WARNING.test(message),
  );
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
