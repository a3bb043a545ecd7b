import DateTimeField from '~components/forms/DateTimeField';
import FormSheet from '~components/forms/FormSheet';
import {
  listTimedStatuses,
  STATUS_LABELS,
  STATUS_TIME_FIELDS,
} from '~domain/jobStatus';
import useSaveForm from '~hooks/useSaveForm';
import {correctJobTimes} from '~redux/slices/jobsSlice';

const JobTimesSheet = ({job, onClose}) => {
  const steps = listTimedStatuses(job).map(status => ({
    status,
    field: STATUS_TIME_FIELDS[status],
  }));
  const form = useSaveForm({
    defaultValues: Object.fromEntries(
      steps.map(({field}) => [field, job[field]]),
    ),
    createAction: changes => correctJobTimes({jobId: job.id, changes}),
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title="Correct the times" onClose={onClose}>
      {steps.map(({status, field}) => (
        <DateTimeField
          key={field}
          control={form.control}
          name={field}
          label={STATUS_LABELS[status]}
          hint={status === 'completed' && 'The pay counts on this day.'}
          isClearable={status !== job.status}
          suggestedTimestamp={job.completedAt}
        />
      ))}
    </FormSheet>
  );
};

export default JobTimesSheet;
