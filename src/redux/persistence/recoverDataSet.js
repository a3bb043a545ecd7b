import {
  COLLECTION_NAMES,
  findRecordProblem,
  findSettingsProblem,
} from '~domain/backupValidation';
import {DEFAULT_SETTINGS} from '~domain/settings';
import {countRecords} from './createBackupChunks';
import {FORMAT_VERSION} from './formatVersion';
import {parseStorageKey, parseStoredValue} from './storedState';

const readValue = async (storage, key) => {
  try {
    const entries = await storage.readEntries([key]);
    return parseStoredValue(key, entries[key]);
  } catch {
    return null;
  }
};

const dropInvalidRecords = dataSet => {
  const settings = findSettingsProblem(dataSet.settings)
    ? DEFAULT_SETTINGS
    : dataSet.settings;
  const collections = COLLECTION_NAMES.map(name => [
    name,
    dataSet[name].filter(
      (record, index) => !findRecordProblem(name, record, index),
    ),
  ]);
  return {settings, ...Object.fromEntries(collections)};
};

/**
 * Reads `storage` key by key and skips what is unreadable. Records of another
 * `formatVersion` are kept as they are, for the app version that can read them.
 */
const recoverDataSet = async (storage, reportProgress) => {
  const keys = await storage.listKeys();
  const entries = [];
  for (const key of keys) {
    entries.push({
      ...parseStorageKey(key),
      value: await readValue(storage, key),
    });
    reportProgress?.(entries.length / keys.length);
  }
  const readEntries = entries
    .filter(entry => entry.value !== null)
    .sort((first, second) => first.pageIndex - second.pageIndex);
  const listValues = name =>
    readEntries
      .filter(entry => entry.sliceName === name)
      .map(entry => entry.value);

  const formatVersion = listValues('meta')[0]?.formatVersion ?? FORMAT_VERSION;
  const readDataSet = {
    settings: listValues('settings')[0] ?? DEFAULT_SETTINGS,
    ...Object.fromEntries(
      COLLECTION_NAMES.map(name => [
        name,
        listValues(name).flatMap(Object.values),
      ]),
    ),
  };
  const dataSet =
    formatVersion === FORMAT_VERSION
      ? dropInvalidRecords(readDataSet)
      : readDataSet;

  return {
    dataSet,
    formatVersion,
    keyCount: keys.length,
    unreadKeyCount: keys.length - readEntries.length,
    droppedRecordCount: countRecords(readDataSet) - countRecords(dataSet),
  };
};

export default recoverDataSet;
