import {buildDataSet, buildJob} from '../../../test/factories';
import {
  createTestStorage,
  readStoredDataSet,
} from '../../../test/storageHelpers';
import createBackupChunks from './createBackupChunks';
import {MIGRATIONS} from './migrations';
import openStore from './openStore';
import parseBackup from './parseBackup';

jest.mock('./migrations', () => ({MIGRATIONS: [jest.fn()]}));

const [migrateToVersion2] = MIGRATIONS;

const createVersion1Storage = async () => {
  const storage = await createTestStorage({jobs: [buildJob()]});
  storage.entries.meta = '{"formatVersion":1}';
  return storage;
};

beforeEach(() => {
  migrateToVersion2.mockImplementation(dataSet => ({
    ...dataSet,
    jobs: dataSet.jobs.map(job => ({...job, address: `${job.address}!`})),
  }));
});

test('migrates older storage exactly once', async () => {
  const storage = await createVersion1Storage();

  await openStore(storage);
  await openStore(storage);

  expect(storage.writeEntries).toHaveBeenCalledTimes(1);
  expect((await readStoredDataSet(storage)).jobs).toMatchObject([
    {address: '!'},
  ]);
});

test('writes nothing when a migration throws', async () => {
  const storage = await createVersion1Storage();
  migrateToVersion2.mockImplementation(() => {
    throw new Error('Migration failed');
  });

  await expect(openStore(storage)).rejects.toThrow('Migration failed');

  expect(storage.writeEntries).not.toHaveBeenCalled();
});

test('migrates an older backup through the same chain', async () => {
  const chunks = createBackupChunks(buildDataSet({jobs: [buildJob()]}), {
    formatVersion: 1,
  });

  const {dataSet} = await parseBackup([...chunks].join(''));

  expect(dataSet.jobs).toMatchObject([{address: '!'}]);
});
