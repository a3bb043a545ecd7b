import {applyStatus} from './jobStatus';

/**
 * Closes an active job where no one was home. With `tripLine` the job is
 * completed and pays only that line; without, it is cancelled.
 */
export const closeMissedVisit = (job, {tripLine, note}, timestamp) => {
  const notedJob = {...job, notes: [...job.notes, note]};
  if (!tripLine) {
    return applyStatus(notedJob, 'cancelled', timestamp);
  }
  const arrivedJob =
    job.status === 'onRoute'
      ? applyStatus(notedJob, 'onJob', timestamp)
      : notedJob;
  return {
    ...applyStatus(arrivedJob, 'completed', arrivedJob.onJobAt),
    jobTypeId: tripLine.source === 'jobType' ? tripLine.priceItemId : null,
    jobTypeName: tripLine.name,
    lines: [tripLine],
    equipment: [],
    adjustmentCents: 0,
  };
};
