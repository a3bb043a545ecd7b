import {countUtf8Bytes} from '~domain/text';

export const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

// A UTF-16 code unit takes at most 3 bytes, so most values need no encoding.
const exceedsReadLimit = text =>
  text.length * 3 > ANDROID_READ_LIMIT_BYTES &&
  countUtf8Bytes(text) > ANDROID_READ_LIMIT_BYTES;

/**
 * The storage service in memory. Like Android, it cannot read a value over 2
 * MB.
 */
const createMemoryStorage = () => {
  const entries = {};

  const readEntry = key => {
    const text = entries[key] ?? null;
    if (text !== null && exceedsReadLimit(text)) {
      throw new Error(`The value of key "${key}" exceeds the read limit`);
    }
    return [key, text];
  };

  return {
    entries,
    listKeys: async () => Object.keys(entries),
    readEntries: async keys => Object.fromEntries(keys.map(readEntry)),
    writeEntries: async newEntries => {
      Object.assign(entries, newEntries);
    },
  };
};

export default createMemoryStorage;
