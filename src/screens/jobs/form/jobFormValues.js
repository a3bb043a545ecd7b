// Converts between the job form's values, a draft job and the action to save.
import {CUSTOM_JOB_TYPE} from '~domain/catalog';
import {isBlank} from '~domain/fieldRules';
import {createJob, createNote} from '~domain/job';
import {applyJobType, createJobTypeSnapshot} from '~domain/jobPay';
import {applyWork} from '~domain/jobWork';
import {parseAmount} from '~domain/money';
import {formatPhoneNumber, normalizePhoneNumber} from '~domain/phoneNumber';
import {addJob, updateJob} from '~redux/slices/jobsSlice';

/**
 * Returns the types to offer, with the type of `job` even if it was deleted.
 */
export const listJobTypeChoices = (jobTypes, job) => {
  const choices = [...jobTypes, CUSTOM_JOB_TYPE];
  return !job || choices.some(({id}) => id === job.jobTypeId)
    ? choices
    : [{id: job.jobTypeId, name: job.jobTypeName}, ...choices];
};

export const toFormValues = job => ({
  jobTypeId: job.jobTypeId,
  jobTypePay: '',
  customerName: job.customerName,
  customerPhone: formatPhoneNumber(job.customerPhone),
  address: job.address,
  workOrderNumber: job.workOrderNumber,
  scheduledAt: job.scheduledAt,
  isAlreadyDone: false,
  completedAt: Date.now(),
  note: '',
  work: null,
});

const toDetails = values => ({
  customerName: values.customerName.trim(),
  customerPhone: normalizePhoneNumber(values.customerPhone) ?? '',
  address: values.address.trim(),
  workOrderNumber: values.workOrderNumber.trim(),
  scheduledAt: values.isAlreadyDone ? null : values.scheduledAt,
});

/**
 * Returns the action fields that set the job's type, and its pay if it had
 * none.
 */
const toJobTypeChange = ({job, jobType, values}) => {
  if (job && job.jobTypeId === jobType.id) {
    return {};
  }
  if (!jobType.isPayUnset) {
    return {jobTypeSnapshot: createJobTypeSnapshot(jobType)};
  }
  const payCents = parseAmount(values.jobTypePay) ?? 0;
  return {
    jobTypeSnapshot: createJobTypeSnapshot({...jobType, payCents}),
    jobTypePay: {id: jobType.id, payCents},
  };
};

/** Returns the job as the form describes it, without the calculator's work. */
export const createDraftJob = ({job, jobType, values}) => {
  const {jobTypeSnapshot} = toJobTypeChange({job, jobType, values});
  return applyJobType(
    {...(job ?? createJob()), ...toDetails(values)},
    jobTypeSnapshot,
  );
};

export const createSaveAction = ({job, jobType, values}) => {
  const jobTypeChange = toJobTypeChange({job, jobType, values});
  if (job) {
    return updateJob({
      jobId: job.id,
      changes: toDetails(values),
      work: values.work,
      ...jobTypeChange,
    });
  }
  return addJob({
    job: {
      ...applyWork(createDraftJob({jobType, values}), values.work),
      notes: isBlank(values.note) ? [] : [createNote(values.note.trim())],
      ...(values.isAlreadyDone && {
        status: 'completed',
        completedAt: values.completedAt,
      }),
    },
    jobTypePay: jobTypeChange.jobTypePay,
  });
};
