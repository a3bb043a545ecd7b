import {createSlice, current} from '@reduxjs/toolkit';
import {createId} from '~domain/id';
import {
  assertDeviceLimit,
  deleteDevice,
  insertDevice,
  sortDevices,
} from '~domain/jobEquipment';
import {applyJobType, updateJobTotal} from '~domain/jobPay';
import {
  applyStatus,
  applyStatusTimes,
  isActiveStatus,
  pauseJob,
} from '~domain/jobStatus';
import {applyWork} from '~domain/jobWork';
import {closeMissedVisit} from '~domain/missedVisit';
import ValidationError from '~domain/ValidationError';
import {
  deleteRecord,
  insertRecord,
  replaceRecord,
  updateRecord,
} from '~redux/persistence/pages';
import {selectActiveJob} from '~redux/selectors/jobSelectors';

const finalizeJob = (job, timestamp) => {
  assertDeviceLimit(job);
  return {...updateJobTotal(job), updatedAt: timestamp};
};

/**
 * Returns a reducer that applies `edit(job, payload, now)` to `payload.jobId`.
 */
const createJobEditor =
  edit =>
  (draft, {payload, meta}) =>
    updateRecord(draft, payload.jobId, job =>
      finalizeJob(edit(job, payload, meta.timestamp), meta.timestamp),
    );

const updateItem = (items, id, changes) => {
  if (!items.some(item => item.id === id)) {
    throw new ValidationError('recordNotFound');
  }
  return items.map(item => (item.id === id ? {...item, ...changes} : item));
};

const jobsSlice = createSlice({
  name: 'jobs',
  initialState: {},
  reducers: {
    // addJob and updateJob may carry `jobTypePay`, which priceItemsSlice saves.
    addJob: (draft, {payload, meta}) =>
      insertRecord(draft, finalizeJob(payload.job, meta.timestamp)),

    updateJob: createJobEditor((job, {changes, jobTypeSnapshot, work}) => ({
      ...applyWork(applyJobType(job, jobTypeSnapshot), work),
      ...changes,
    })),

    removeJob: (draft, {payload}) => deleteRecord(draft, payload.jobId),

    /**
     * Takes {jobId, status} and optionally `timestamp` (default: now),
     * `shouldStartShift` for shiftsSlice, and the `activeJobId` that the user
     * agreed to pause or, with `shouldCompleteActiveJob`, to complete.
     */
    moveJob: {
      prepare: move => ({
        payload: {...move, pauseNoteId: createId(), shiftId: createId()},
      }),
      reducer: (draft, {payload, meta}) => {
        const {jobId, status, activeJobId, pauseNoteId} = payload;
        const now = meta.timestamp;
        const activeJob = selectActiveJob({jobs: current(draft)});
        if (isActiveStatus(status) && activeJob && activeJob.id !== jobId) {
          if (activeJob.id !== activeJobId) {
            throw new ValidationError('anotherJobActive');
          }
          const closedJob = payload.shouldCompleteActiveJob
            ? applyStatus(activeJob, 'completed', activeJob.onJobAt)
            : pauseJob(activeJob, pauseNoteId, now);
          replaceRecord(draft, activeJobId, () => finalizeJob(closedJob, now));
        }
        replaceRecord(draft, jobId, job =>
          finalizeJob(applyStatus(job, status, payload.timestamp ?? now), now),
        );
      },
    },

    correctJobTimes: (draft, {payload, meta: {timestamp}}) =>
      replaceRecord(draft, payload.jobId, job =>
        finalizeJob(
          applyStatusTimes(job, payload.changes, timestamp),
          timestamp,
        ),
      ),

    markSurveySent: (draft, {payload, meta: {timestamp}}) =>
      replaceRecord(draft, payload.jobId, job =>
        finalizeJob({...job, surveySmsSentAt: timestamp}, timestamp),
      ),

    markVisitMissed: createJobEditor(closeMissedVisit),

    addDevice: createJobEditor((job, {device, line}) =>
      insertDevice(job, {device, line}),
    ),

    updateDevice: createJobEditor((job, {deviceId, changes}) => ({
      ...job,
      equipment: updateItem(job.equipment, deviceId, changes),
    })),

    removeDevice: createJobEditor((job, {deviceId}) =>
      deleteDevice(job, deviceId),
    ),

    reorderDevices: createJobEditor((job, {deviceIds}) =>
      sortDevices(job, deviceIds),
    ),

    addNote: createJobEditor((job, {note}) => ({
      ...job,
      notes: [...job.notes.filter(({id}) => id !== note.id), note],
    })),

    updateNote: createJobEditor((job, {noteId, text}) => ({
      ...job,
      notes: updateItem(job.notes, noteId, {text}),
    })),

    removeNote: createJobEditor((job, {noteId}) => ({
      ...job,
      notes: job.notes.filter(({id}) => id !== noteId),
    })),
  },
});

export const {
  addJob,
  updateJob,
  removeJob,
  moveJob,
  correctJobTimes,
  markSurveySent,
  markVisitMissed,
  addDevice,
  updateDevice,
  removeDevice,
  reorderDevices,
  addNote,
  updateNote,
  removeNote,
} = jobsSlice.actions;

export default jobsSlice.reducer;
