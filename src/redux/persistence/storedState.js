// Maps the state to storage keys: "meta", one key per small slice, and one key
// per page of each paged slice ("jobs/0", "jobs/1").
import ValidationError from '~domain/ValidationError';
import {createInitialDataSet, toDataSet, toState} from './dataSet';
import {
  FORMAT_VERSION,
  isNewerVersion,
  isSupportedVersion,
  migrateDataSet,
} from './formatVersion';

const SINGLE_KEY_SLICES = ['settings', 'priceItems', 'equipmentKinds'];
const PAGED_SLICES = ['jobs', 'expenses', 'shifts', 'payStatements'];

const META = {formatVersion: FORMAT_VERSION};

/** Returns {[storageKey]: value} for `state`, sharing its references. */
export const toStoredValues = state => {
  const values = {meta: META};
  for (const sliceName of SINGLE_KEY_SLICES) {
    values[sliceName] = state[sliceName];
  }
  for (const sliceName of PAGED_SLICES) {
    for (const [pageIndex, page] of Object.entries(state[sliceName])) {
      values[`${sliceName}/${pageIndex}`] = page;
    }
  }
  return values;
};

/**
 * Writes, atomically, the `values` whose reference differs in `previousValues`.
 * A removed key is written as {}, since a separate delete would not be atomic.
 */
export const writeChangedValues = async (storage, previousValues, values) => {
  const entries = Object.keys({...previousValues, ...values})
    .filter(key => values[key] !== previousValues[key])
    .map(key => [key, JSON.stringify(values[key] ?? {})]);
  if (entries.length > 0) {
    await storage.writeEntries(Object.fromEntries(entries));
  }
};

/** Returns `previousValues` that make the next write cover all of `keys`. */
const markKeysStale = keys => Object.fromEntries(keys.map(key => [key, null]));

export const parseStorageKey = key => {
  const [sliceName, pageIndex = 0] = key.split('/');
  return {sliceName, pageIndex: Number(pageIndex)};
};

export const parseStoredValue = (key, text) => {
  const value = JSON.parse(text);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new Error(`The stored value of key "${key}" is not an object`);
  }
  // Immer skips frozen objects. It would otherwise deep-freeze all history
  // during the first save.
  return Object.freeze(value);
};

const parsePage = (key, text) => {
  const page = parseStoredValue(key, text);
  for (const id in page) {
    if (page[id]?.id !== id) {
      throw new Error(`The page "${key}" has no record under id ${id}`);
    }
  }
  return page;
};

const parsePages = (name, entries) => {
  const pages = {};
  for (const [key, text] of Object.entries(entries)) {
    const {sliceName, pageIndex} = parseStorageKey(key);
    if (sliceName === name && text !== '{}') {
      pages[pageIndex] = parsePage(key, text);
    }
  }
  return pages;
};

const parseState = entries =>
  Object.fromEntries([
    ...SINGLE_KEY_SLICES.map(key => [key, parseStoredValue(key, entries[key])]),
    ...PAGED_SLICES.map(name => [name, parsePages(name, entries)]),
  ]);

/**
 * Reads and migrates everything in `storage` without writing. Resolves to the
 * `state`, and the `storedValues` that the next write is compared against.
 */
export const readStoredState = async storage => {
  const keys = await storage.listKeys();
  if (keys.length === 0) {
    return {state: toState(createInitialDataSet()), storedValues: {}};
  }
  const entries = await storage.readEntries(keys);
  const {formatVersion} = parseStoredValue('meta', entries.meta);
  if (!isSupportedVersion(formatVersion)) {
    throw new ValidationError(
      isNewerVersion(formatVersion)
        ? 'newerFormatVersion'
        : 'unknownFormatVersion',
    );
  }
  const state = parseState(entries);
  if (formatVersion === FORMAT_VERSION) {
    return {state, storedValues: toStoredValues(state)};
  }
  return {
    state: toState(migrateDataSet(toDataSet(state), formatVersion)),
    storedValues: markKeysStale(keys),
  };
};

/** Replaces everything in `storage` with `state` in one write. */
export const replaceStoredState = async (storage, state) => {
  const staleValues = markKeysStale(await storage.listKeys());
  await writeChangedValues(storage, staleValues, toStoredValues(state));
};
