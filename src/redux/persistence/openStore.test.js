import {createNote} from '~domain/job';
import {addJob, addNote, removeJob, updateJob} from '~redux/slices/jobsSlice';
import {buildJob} from '../../../test/factories';
import {
  buildState,
  createTestStorage,
  openTestStore,
} from '../../../test/storageHelpers';
import {toDataSet} from './dataSet';
import openStore from './openStore';

const buildJobs = count => Array.from({length: count}, () => buildJob());

const renameJob = job =>
  updateJob({jobId: job.id, changes: {customerName: 'Ken Sato'}});

describe('opening', () => {
  test('rewrites nothing', async () => {
    const {storage} = await openTestStore({jobs: buildJobs(60)});

    expect(storage.writeEntries).not.toHaveBeenCalled();
  });

  test('reads 5,000 jobs from a storage that refuses values over 2 MB', async () => {
    const {store} = await openStore(
      await createTestStorage({jobs: buildJobs(5000)}),
    );

    expect(toDataSet(store.getState()).jobs).toHaveLength(5000);
  });

  test('waits for a read that takes a minute', async () => {
    const storage = await createTestStorage({jobs: buildJobs(1)});
    storage.faults.readDelayMs = 60000;

    const opening = openStore(storage);
    await jest.advanceTimersByTimeAsync(60000);

    expect(toDataSet((await opening).store.getState()).jobs).toHaveLength(1);
  });

  test.each([
    ['a truncated page', 'jobs/0', '{"a":'],
    ['a page that is no object', 'jobs/0', '[]'],
    ['a page that holds no records', 'jobs/0', '{"a":null}'],
    ['missing settings', 'settings', undefined],
    ['a missing format version', 'meta', '{}'],
    ['a newer format version', 'meta', '{"formatVersion":2}'],
  ])('rejects %s and writes nothing', async (_name, key, text) => {
    const storage = await createTestStorage({jobs: buildJobs(1)});
    storage.entries[key] = text;

    await expect(openStore(storage)).rejects.toThrow();
    await jest.runAllTimersAsync();

    expect(storage.writeEntries).not.toHaveBeenCalled();
  });
});

describe('saving', () => {
  test('writes only the changed page', async () => {
    const jobs = buildJobs(120);
    const {saveAction, storage} = await openTestStore({
      jobs,
      settings: {firstChangeSinceBackupAt: 1},
    });

    await saveAction(renameJob(jobs[70]));

    expect(storage.writeEntries.mock.calls).toEqual([
      [{'jobs/1': expect.any(String)}],
    ]);
  });

  test('rolls back a change whose write fails', async () => {
    const {store, saveAction, storage} = await openTestStore({});
    storage.faults.failWrites = true;

    await expect(saveAction(addJob({job: buildJob()}))).rejects.toThrow();

    expect(store.getState().jobs).toEqual({});
  });

  test('keeps both of two overlapping changes to one job', async () => {
    const job = buildJob();
    const {saveAction, readStoredData} = await openTestStore({jobs: [job]});

    await Promise.all([
      saveAction(renameJob(job)),
      saveAction(addNote({jobId: job.id, note: createNote('Dog')})),
    ]);

    expect((await readStoredData()).jobs).toMatchObject([
      {customerName: 'Ken Sato', notes: [{text: 'Dog'}]},
    ]);
  });

  test('writes an emptied page as {}', async () => {
    const job = buildJob();
    const {saveAction, storage} = await openTestStore({jobs: [job]});

    await saveAction(removeJob({jobId: job.id}));

    expect(storage.entries['jobs/0']).toBe('{}');
  });

  test('includes the initial state if its own write had failed', async () => {
    const storage = await createTestStorage();
    storage.faults.failWrites = true;
    const {saveAction} = await openStore(storage);
    storage.faults.failWrites = false;

    await saveAction(addJob({job: buildJob()}));

    expect(await storage.listKeys()).toEqual([
      'meta',
      'settings',
      'priceItems',
      'equipmentKinds',
      'jobs/0',
    ]);
  });
});

describe('replacing', () => {
  test('leaves nothing of a save that was still queued', async () => {
    const {saveAction, replaceState, storage} = await openTestStore({});

    await Promise.all([
      saveAction(addJob({job: buildJob()})),
      replaceState(buildState()),
    ]);

    expect(JSON.stringify(storage.entries)).not.toContain('Dana');
  });

  test('refuses later saves', async () => {
    const {saveAction, replaceState} = await openTestStore({});

    await replaceState(buildState());

    await expect(saveAction(addJob({job: buildJob()}))).rejects.toThrow(
      'was replaced',
    );
  });

  test('leaves the store usable if its write fails', async () => {
    const {saveAction, replaceState, storage, readStoredData} =
      await openTestStore({jobs: buildJobs(1)});
    storage.writeEntries.mockRejectedValueOnce(new Error('Disk full'));

    await expect(replaceState(buildState())).rejects.toThrow();
    await saveAction(addJob({job: buildJob()}));

    expect((await readStoredData()).jobs).toHaveLength(2);
  });
});
