import createBackupChunks from '~redux/persistence/createBackupChunks';
import {toDataSet, toState} from '~redux/persistence/dataSet';
import openStore from '~redux/persistence/openStore';
import {
  readStoredState,
  replaceStoredState,
} from '~redux/persistence/storedState';
import {buildDataSet} from './factories';
import addStorageFaults from './fakes/addStorageFaults';
import createMemoryStorage from './fakes/createMemoryStorage';

/**
 * Returns a storage that holds `buildDataSet(records)`, or nothing without
 * `records`. Tests set the fields of its `faults`.
 */
export const createTestStorage = async records => {
  const faults = {};
  const storage = addStorageFaults(createMemoryStorage(), () => faults);
  if (records) {
    await replaceStoredState(storage, toState(buildDataSet(records)));
  }
  return {...storage, faults, writeEntries: jest.fn(storage.writeEntries)};
};

export const readStoredDataSet = async storage =>
  toDataSet((await readStoredState(storage)).state);

export const openTestStore = async records => {
  const storage = await createTestStorage(records);
  const openedStore = await openStore(storage, {shouldCheckState: true});
  return {
    ...openedStore,
    storage,
    readStoredData: () => readStoredDataSet(storage),
  };
};

export const buildState = records => toState(buildDataSet(records));

export const buildBackupText = records =>
  [...createBackupChunks(buildDataSet(records))].join('');
