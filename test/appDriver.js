// Drives the whole <App> as a user does, by role and label.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import App from '~App';
import {toLocalTime} from './factories';
import createFakeServices from './fakes/createFakeServices';
import {createTestStorage, readStoredDataSet} from './storageHelpers';

// Longer than an animation, the double-tap guard and the autosave delay.
const SETTLE_MS = 700;

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch)$/;

const TIME_STEP_MS = 100;

/**
 * Advances in steps, because a render between two timers may start the second.
 */
export const advanceTime = async (durationMs = SETTLE_MS) => {
  await act(async () => {});
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
};

export const launchAppWithStorage = async storage => {
  const {services, phone} = createFakeServices(storage);
  const mountApp = async () => {
    render(<App services={services} />);
    await advanceTime();
  };
  await mountApp();
  return {
    storage,
    services,
    phone,
    readStoredData: () => readStoredDataSet(storage),
    restartApp: async () => {
      screen.unmount();
      await mountApp();
    },
  };
};

/**
 * Launches with `buildDataSet(records)`, or as a fresh install without
 * `records`.
 */
export const launchApp = async records =>
  launchAppWithStorage(await createTestStorage(records));

/** Returns the one control that is labelled `name` or contains that text. */
export const getControl = name => screen.getByRole(CONTROL_ROLES, {name});

export const queryControl = name => screen.queryByRole(CONTROL_ROLES, {name});

export const getField = label => screen.getByLabelText(label);

export const pressControls = async (...names) => {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await advanceTime();
  }
};

/** Takes {[fieldLabel]: text}. */
export const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
    await advanceTime();
  }
};

export const pickDateTime = async (fieldLabel, timeText) => {
  await pressControls(new RegExp(`^${fieldLabel}: `));
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'valueChange',
    {},
    new Date(toLocalTime(timeText)),
  );
  await pressControls('Done');
};

/**
 * Returns the first row or figure that a screen reader speaks together with
 * `text`.
 */
export const getTextGroup = text => {
  let element = screen.getAllByText(text)[0].parent;
  while (element.type !== 'View' || !element.props.accessible) {
    element = element.parent;
  }
  return element;
};

export const listTexts = pattern =>
  screen.getAllByText(pattern).map(element => element.props.children);

export const getTodayEarnings = () => getControl(/^Earned today/);

export const getWeekEarnings = () => getControl(/^\w{3} \d+ – /);

export const resumeAppAt = async timeText => {
  jest.setSystemTime(toLocalTime(timeText));
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener('active');
    }
  });
};
