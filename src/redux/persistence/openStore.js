import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import rootReducer, {rollBackState} from '~redux/rootReducer';
import createPersistEngine from './createPersistEngine';
import {
  readStoredState,
  replaceStoredState,
  toStoredValues,
} from './storedState';

const createPersistedStore = async (engine, shouldCheckState) => {
  const config = {
    key: 'root',
    storage: engine,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: shouldCheckState,
        // redux-persist's own actions carry callbacks.
        serializableCheck: shouldCheckState && {ignoreActions: true},
      }),
  });
  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return {store, persistor};
};

/**
 * Reads `storage` and only then creates the store, so nothing can be written
 * after a failed read. `writtenState`, the state that an erase or a restore has
 * just stored, replaces that read. `shouldCheckState` enables Redux Toolkit's
 * immutability and serializability checks, which walk the whole state.
 */
const openStore = async (
  storage,
  {writtenState, shouldCheckState = false} = {},
) => {
  const storedState = writtenState
    ? {state: writtenState, storedValues: toStoredValues(writtenState)}
    : await readStoredState(storage);
  const engine = createPersistEngine(storage, storedState);
  const {store, persistor} = await createPersistedStore(
    engine,
    shouldCheckState,
  );
  let queue = Promise.resolve();
  let isReplaced = false;

  /** Writes pending changes. Resolves to the write error, or null. */
  const flushChanges = async () => {
    await persistor.flush();
    return engine.takeWriteError();
  };

  const enqueueTask = task => {
    const result = queue.then(() => {
      if (isReplaced) {
        throw new Error('The store was replaced by an erase or a restore');
      }
      return task();
    });
    // The caller handles a rejection through `result`.
    queue = result.catch(() => {});
    return result;
  };

  /**
   * Dispatches and writes `action`. Rolls back and rejects if the write fails.
   */
  const saveAction = action =>
    enqueueTask(async () => {
      const previousState = store.getState();
      store.dispatch({...action, meta: {timestamp: Date.now()}});
      const writeError = await flushChanges();
      if (writeError) {
        store.dispatch(rollBackState(previousState));
        await flushChanges();
        throw writeError;
      }
    });

  /** Resolves to the state once no save is pending. */
  const getSavedState = () => enqueueTask(store.getState);

  /** Replaces all stored data. Afterwards this store accepts no save. */
  const replaceState = state =>
    enqueueTask(async () => {
      await replaceStoredState(storage, state);
      isReplaced = true;
    });

  // Writes a new or migrated state. If that fails, the first save includes it.
  await flushChanges();

  return {store, saveAction, getSavedState, replaceState};
};

export default openStore;
