import {buildJob} from '../../../test/factories';
import {createTestStorage} from '../../../test/storageHelpers';
import recoverDataSet from './recoverDataSet';

test('skips an unreadable page and counts it', async () => {
  const storage = await createTestStorage({
    jobs: Array.from({length: 60}, () => buildJob()),
  });
  storage.entries['jobs/0'] = '{';

  const {dataSet, unreadKeyCount} = await recoverDataSet(storage);

  expect(dataSet.jobs).toHaveLength(10);
  expect(unreadKeyCount).toBe(1);
});

test('drops only the damaged record of a readable page', async () => {
  const job = buildJob();
  const storage = await createTestStorage({
    jobs: [job, {...buildJob(), lines: null}],
  });

  expect(await recoverDataSet(storage)).toMatchObject({
    dataSet: {jobs: [job]},
    droppedRecordCount: 1,
  });
});

test('keeps the records of a newer format version as they are', async () => {
  const job = {...buildJob(), newField: 1};
  const storage = await createTestStorage({jobs: [job]});
  storage.entries.meta = '{"formatVersion":2}';

  expect(await recoverDataSet(storage)).toMatchObject({
    dataSet: {jobs: [job]},
    formatVersion: 2,
  });
});
