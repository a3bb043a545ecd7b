import {useRef} from 'react';

const COOLDOWN_MS = 500;

/**
 * Wraps an async `handler` to ignore calls while it runs and for 500 ms after.
 */
const usePressGuard = handler => {
  const isLockedRef = useRef(false);
  return async (...args) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    try {
      await handler(...args);
    } finally {
      setTimeout(() => {
        isLockedRef.current = false;
      }, COOLDOWN_MS);
    }
  };
};

export default usePressGuard;
