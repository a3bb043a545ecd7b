import {createSelector} from '@reduxjs/toolkit';
import {isActiveStatus, isOpenStatus} from '~domain/jobStatus';
import {indexJobsByWorkOrder} from '~domain/statementMatch';
import {
  createPageMapper,
  findLastRecord,
  findRecord,
  listRecords,
} from '~redux/persistence/pages';

const listOpenJobsByPage = createPageMapper(jobs =>
  jobs.filter(job => isOpenStatus(job.status)),
);

export const selectJobPages = state => state.jobs;

export const selectJobs = createSelector([selectJobPages], listRecords);

export const selectJob = createSelector(
  [selectJobPages, (_state, jobId) => jobId],
  findRecord,
);

export const selectLastCreatedJob = createSelector(
  [selectJobPages],
  findLastRecord,
);

export const selectHasJobs = state => selectLastCreatedJob(state) !== undefined;

/** Selects the jobs that are neither completed nor cancelled. */
export const selectOpenJobs = createSelector([selectJobPages], pages =>
  listOpenJobsByPage(pages).flat(),
);

export const selectActiveJob = state =>
  selectOpenJobs(state).find(job => isActiveStatus(job.status));

const getScheduleRank = job => job.scheduledAt ?? Number.MAX_SAFE_INTEGER;

/** Selects the scheduled jobs in time order. Jobs with no time go last. */
export const selectScheduledJobs = createSelector([selectOpenJobs], jobs =>
  jobs
    .filter(job => job.status === 'scheduled')
    .sort((first, second) => getScheduleRank(first) - getScheduleRank(second)),
);

export const selectJobsByWorkOrder = createSelector(
  [selectJobs],
  indexJobsByWorkOrder,
);
