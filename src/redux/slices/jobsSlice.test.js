import {createNote} from '~domain/job';
import {createDeviceEntry} from '~domain/jobEquipment';
import {createJobTypeSnapshot} from '~domain/jobPay';
import {LIMITS} from '~domain/limits';
import {countJsonBytes} from '~domain/text';
import {
  buildJob,
  MODEM,
  SERVICE_CALL,
  toLocalTime,
} from '../../../test/factories';
import {openTestStore} from '../../../test/storageHelpers';
import {
  addDevice,
  addNote,
  correctJobTimes,
  moveJob,
  removeDevice,
  updateJob,
} from './jobsSlice';

/**
 * Saves `createAction({jobId, ...fields})` for `job`, and resolves to the
 * stored job.
 */
const editJob = async (job, createAction, fields) => {
  const {saveAction, readStoredData} = await openTestStore({jobs: [job]});
  await saveAction(createAction({jobId: job.id, ...fields}));
  return (await readStoredData()).jobs[0];
};

const buildFullJob = () => {
  const job = buildJob({status: 'onJob', notes: [createNote('')]});
  job.notes[0].text = 'x'.repeat(
    LIMITS.editedRecordByteCount - countJsonBytes(job),
  );
  return job;
};

describe('status', () => {
  test.each([
    ['scheduled', 'onJob'],
    ['onRoute', 'onRoute'],
    ['onJob', 'scheduled'],
    ['completed', 'cancelled'],
    ['cancelled', 'onRoute'],
  ])('refuses %s → %s', async (fromStatus, status) => {
    await expect(
      editJob(buildJob({status: fromStatus}), moveJob, {status}),
    ).rejects.toMatchObject({code: 'statusChanged'});
  });

  test('a step back clears the later time and keeps the survey time', async () => {
    const job = await editJob(
      buildJob({status: 'completed', surveySmsSentAt: 5}),
      moveJob,
      {status: 'onJob'},
    );

    expect(job).toMatchObject({completedAt: null, surveySmsSentAt: 5});
  });

  test('a job logged as already done keeps its day after a step back', async () => {
    const job = buildJob({status: 'completed'});

    expect((await editJob(job, moveJob, {status: 'onJob'})).onJobAt).toBe(
      job.completedAt,
    );
  });

  test('refuses a second active job unless the first is paused', async () => {
    const job = buildJob({status: 'completed'});
    const {saveAction} = await openTestStore({
      jobs: [buildJob({status: 'onRoute'}), job],
    });

    await expect(
      saveAction(moveJob({jobId: job.id, status: 'onJob'})),
    ).rejects.toMatchObject({code: 'anotherJobActive'});
  });

  test('a paused job keeps its work, and its arrival becomes a note', async () => {
    const jobs = [buildJob({status: 'onJob', devices: [MODEM]}), buildJob()];
    const {saveAction, readStoredData} = await openTestStore({jobs});

    await saveAction(
      moveJob({jobId: jobs[1].id, status: 'onRoute', activeJobId: jobs[0].id}),
    );

    expect((await readStoredData()).jobs[0]).toMatchObject({
      onRouteAt: null,
      onJobAt: null,
      totalCents: 5000,
      notes: [{text: 'Paused for another job. Arrived Jan 8 at 9:20 AM.'}],
    });
  });

  test.each([
    ['2027-01-08 08:59', 'timeOutOfOrder'],
    ['2027-01-08 14:01', 'futureTime'],
  ])('refuses an arrival at %s as %s', async (timeText, code) => {
    const changes = {onJobAt: toLocalTime(timeText)};

    await expect(
      editJob(buildJob({status: 'onJob'}), correctJobTimes, {changes}),
    ).rejects.toMatchObject({code, field: 'onJobAt'});
  });
});

describe('pay', () => {
  test('a new job type replaces only the base line', async () => {
    const job = await editJob(buildJob({outletCount: 2}), updateJob, {
      jobTypeSnapshot: createJobTypeSnapshot(SERVICE_CALL),
    });

    expect(job).toMatchObject({jobTypeName: 'Service call', totalCents: 4800});
  });

  test('removing one of two modems removes only its own pay', async () => {
    const job = buildJob({devices: [MODEM, MODEM]});

    expect(
      (await editJob(job, removeDevice, {deviceId: job.equipment[0].id}))
        .totalCents,
    ).toBe(5000);
  });

  test('refuses a removal that takes the total below 0', async () => {
    const job = buildJob({devices: [MODEM], adjustmentCents: -4800});

    await expect(
      editJob(job, removeDevice, {deviceId: job.equipment[0].id}),
    ).rejects.toMatchObject({code: 'negativeTotal'});
  });
});

describe('limits', () => {
  test('refuses a 41st device', async () => {
    const job = buildJob({devices: Array(40).fill(MODEM)});

    await expect(
      editJob(job, addDevice, createDeviceEntry(MODEM)),
    ).rejects.toMatchObject({code: 'tooManyDevices'});
  });

  test('refuses to grow a job past 32 KB', async () => {
    await expect(
      editJob(buildFullJob(), addNote, {note: createNote('x')}),
    ).rejects.toMatchObject({code: 'recordFull'});
  });

  test('a full job can still be completed', async () => {
    expect(
      (await editJob(buildFullJob(), moveJob, {status: 'completed'})).status,
    ).toBe('completed');
  });
});
