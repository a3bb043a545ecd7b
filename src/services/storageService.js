import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// SQLite on older Android versions binds at most 999 variables in one query.
const READ_BATCH_SIZE = 500;

// The package's default export is the legacy store, whose multi-key write is
// not atomic on iOS.
const database = createAsyncStorage('droptally');

const storageService = {
  listKeys: () => database.getAllKeys(),

  readEntries: async keys => {
    const entries = {};
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      Object.assign(
        entries,
        await database.getMany(keys.slice(start, start + READ_BATCH_SIZE)),
      );
    }
    return entries;
  },

  writeEntries: entries => database.setMany(entries),
};

export default storageService;
