import {toStoredValues, writeChangedValues} from './storedState';

/**
 * Returns a redux-persist storage engine that writes only the changed pages.
 */
const createPersistEngine = (storage, {state: initialState, storedValues}) => {
  let writtenValues = storedValues;
  let writeError = null;

  return {
    getItem: async () => initialState,

    // redux-persist only logs a rejection, so the error is kept for the caller.
    setItem: async (_persistKey, state) => {
      const values = toStoredValues(state);
      try {
        await writeChangedValues(storage, writtenValues, values);
        writtenValues = values;
      } catch (error) {
        writeError = error;
      }
    },

    /** Returns and clears the error of the last write, or returns null. */
    takeWriteError: () => {
      const error = writeError;
      writeError = null;
      return error;
    },
  };
};

export default createPersistEngine;
