import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getPeriodRange, MINUTE_MS} from '~domain/period';

/** Calls `onTick` on each full minute and on each return to the foreground. */
const subscribeToClock = onTick => {
  let timer;
  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleTick();
  // Timers stop while the app is in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

const getMinuteStart = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

const getDayStart = () => getPeriodRange('day', Date.now()).startTimestamp;

/** Returns the start of the current minute, and re-renders when it changes. */
export const useCurrentMinute = () =>
  useSyncExternalStore(subscribeToClock, getMinuteStart);

/** Returns the start of the local day, and re-renders when it changes. */
export const useToday = () =>
  useSyncExternalStore(subscribeToClock, getDayStart);
