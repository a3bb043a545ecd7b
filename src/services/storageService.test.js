import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import storageService from './storageService';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => ({
    getMany: jest.fn(async keys =>
      Object.fromEntries(keys.map(key => [key, '{}'])),
    ),
    setMany: jest.fn(),
  })),
}));

const database = createAsyncStorage.mock.results[0].value;

test('keeps the database name that holds the released records', () => {
  expect(createAsyncStorage).toHaveBeenCalledWith('droptally');
});

test('reads every key, in batches of 500', async () => {
  const keys = Array.from({length: 1200}, (_value, index) => `jobs/${index}`);

  const entries = await storageService.readEntries(keys);

  expect(Object.keys(entries)).toEqual(keys);
  expect(database.getMany.mock.calls.map(([batch]) => batch.length)).toEqual([
    500, 500, 200,
  ]);
});

test('writes all entries in one call', async () => {
  await storageService.writeEntries({a: '1', b: '2'});

  expect(database.setMany.mock.calls).toEqual([[{a: '1', b: '2'}]]);
});
