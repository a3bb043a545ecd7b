const injectFault = async (operation, shouldFail, delayMs) => {
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
  if (shouldFail) {
    throw new Error(`Injected storage ${operation} failure`);
  }
};

/**
 * Wraps `storage` to fail or delay on demand. `getFaults()` returns any of
 * {failReads, failWrites, readDelayMs, writeDelayMs}, and is read on each call.
 */
const addStorageFaults = (storage, getFaults) => ({
  ...storage,
  readEntries: async keys => {
    const {failReads, readDelayMs} = getFaults();
    await injectFault('read', failReads, readDelayMs);
    return storage.readEntries(keys);
  },
  writeEntries: async entries => {
    const {failWrites, writeDelayMs} = getFaults();
    await injectFault('write', failWrites, writeDelayMs);
    return storage.writeEntries(entries);
  },
});

export default addStorageFaults;
