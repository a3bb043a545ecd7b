import {useEffect, useState} from 'react';
import {createId} from '~domain/id';
import {toState} from '~redux/persistence/dataSet';
import openStore from '~redux/persistence/openStore';
import {replaceStoredState} from '~redux/persistence/storedState';

const RETRY_FAILED_NOTICE = {
  message: "Still can't open your records",
  tone: 'danger',
};

const loadStore = async (storage, failureNotice) => {
  const loadId = createId();
  try {
    return {
      loadId,
      openedStore: await openStore(storage),
    };
  } catch (error) {
    const errorCause =
      error.code === 'newerFormatVersion' ? 'newerVersion' : 'readError';
    return {loadId, errorCause, notice: failureNotice};
  }
};

/**
 * Opens the store. Once that settles, the result has `openedStore` or
 * `errorCause`, and a `loadId` that changes whenever the app must remount.
 */
const useStoreLoader = storage => {
  const [load, setLoad] = useState({});
  const {openedStore} = load;

  useEffect(() => {
    loadStore(storage).then(setLoad);
  }, [storage]);

  // An open store is reused, because it may still be writing.
  const reloadApp = async () =>
    setLoad(
      openedStore
        ? {loadId: createId(), openedStore}
        : await loadStore(storage, RETRY_FAILED_NOTICE),
    );

  const replaceDataSet = async (dataSet, message) => {
    const state = toState(dataSet);
    await (openedStore
      ? openedStore.replaceState(state)
      : replaceStoredState(storage, state));
    setLoad({
      loadId: createId(),
      openedStore: await openStore(storage, {writtenState: state}),
      notice: {message},
    });
  };

  return {...load, reloadApp, replaceDataSet};
};

export default useStoreLoader;
