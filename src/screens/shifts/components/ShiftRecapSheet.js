import {useSelector} from 'react-redux';
import Banner from '~components/feedback/Banner';
import FormSheet from '~components/forms/FormSheet';
import Card from '~components/layout/Card';
import Divider from '~components/layout/Divider';
import Metric from '~components/layout/Metric';
import WrapRow from '~components/layout/WrapRow';
import {formatDuration} from '~domain/dateFormat';
import {getJobTitle} from '~domain/job';
import {sumJobTotals} from '~domain/jobPay';
import {isDueBy} from '~domain/jobStatus';
import {parseMiles} from '~domain/miles';
import {getPeriodRange} from '~domain/period';
import {formatCount} from '~domain/text';
import useSaveForm from '~hooks/useSaveForm';
import {selectOpenJobs} from '~redux/selectors/jobSelectors';
import {selectCompletedJobsInRange} from '~redux/selectors/periodSelectors';
import {updateShift} from '~redux/slices/shiftsSlice';
import MilesField from './MilesField';

const MAX_NAMED_JOB_COUNT = 3;

const describeOpenJobs = jobs => {
  const summary = `${formatCount(jobs.length, 'job')} still open`;
  return jobs.length > MAX_NAMED_JOB_COUNT
    ? summary
    : `${summary}: ${jobs.map(getJobTitle).join(', ')}`;
};

const ShiftRecapSheet = ({shift, onClose}) => {
  const range = {
    startTimestamp: shift.startedAt,
    endTimestamp: shift.endedAt + 1,
  };
  const completedJobs = useSelector(state =>
    selectCompletedJobsInRange(state, range),
  );
  const dayEnd = getPeriodRange('day', shift.endedAt).endTimestamp;
  const openJobs = useSelector(selectOpenJobs).filter(job =>
    isDueBy(job, dayEnd),
  );
  const form = useSaveForm({
    defaultValues: {miles: String(shift.miles ?? '')},
    createAction: ({miles}) =>
      updateShift({shiftId: shift.id, changes: {miles: parseMiles(miles)}}),
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title="Shift ended"
      submitLabel="Done"
      onClose={onClose}>
      <Card>
        <Metric
          label="Earned this shift"
          cents={sumJobTotals(completedJobs)}
          variant="display"
        />
        <Divider />
        <WrapRow>
          <Metric
            label="Completed"
            text={formatCount(completedJobs.length, 'job')}
          />
          <Metric
            label="Hours"
            text={formatDuration(shift.endedAt - shift.startedAt)}
          />
        </WrapRow>
      </Card>
      {openJobs.length > 0 && (
        <Banner tone="warning" message={describeOpenJobs(openJobs)} />
      )}
      <MilesField control={form.control} />
    </FormSheet>
  );
};

export default ShiftRecapSheet;
