import {createId} from './id';

/** Returns a scheduled Custom job with no pay, overridden by `fields`. */
export const createJob = fields => ({
  id: createId(),
  customerName: '',
  customerPhone: '',
  address: '',
  workOrderNumber: '',
  jobTypeId: null,
  jobTypeName: 'Custom',
  status: 'scheduled',
  scheduledAt: null,
  onRouteAt: null,
  onJobAt: null,
  completedAt: null,
  lines: [],
  equipment: [],
  notes: [],
  adjustmentCents: 0,
  totalCents: 0,
  surveySmsSentAt: null,
  wifiSsid: null,
  wifiPassword: null,
  createdAt: Date.now(),
  updatedAt: Date.now(),
  ...fields,
});

export const createNote = text => ({
  id: createId(),
  text,
  createdAt: Date.now(),
});

/** Returns "WO 884213", or an empty string if the job has no work order. */
export const formatWorkOrder = ({workOrderNumber}) =>
  workOrderNumber === '' || /^wo/i.test(workOrderNumber)
    ? workOrderNumber
    : `WO ${workOrderNumber}`;

export const getJobTitle = job =>
  job.customerName || job.address || formatWorkOrder(job);

/** Returns the address, or an empty string if it already titles the job. */
export const getSecondaryAddress = job => (job.customerName ? job.address : '');

/** Returns the instant that dates `job` in lists. */
export const getJobTimestamp = job =>
  job.completedAt ?? job.scheduledAt ?? job.createdAt;
