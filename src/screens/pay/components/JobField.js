import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useDeferredValue, useState} from 'react';
import {useController} from 'react-hook-form';
import {useSelector} from 'react-redux';
import PickerBox from '~components/controls/PickerBox';
import SearchBox from '~components/controls/SearchBox';
import Hint from '~components/feedback/Hint';
import FieldFrame from '~components/forms/FieldFrame';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import Sheet from '~components/overlays/Sheet';
import {useDialog} from '~context/DialogContext';
import {formatDate} from '~domain/dateFormat';
import {getJobTimestamp} from '~domain/job';
import {formatCount, joinDetails} from '~domain/text';
import {selectHistory} from '~redux/selectors/historySelectors';
import {selectJob} from '~redux/selectors/jobSelectors';
import {formatStatementJob} from '../payLabels';

const RESULT_COUNT = 8;

const JobSearchSheet = ({onClose}) => {
  const [filter, setFilter] = useState({
    query: '',
    status: 'completed',
    range: null,
  });
  const deferredFilter = useDeferredValue(filter);
  const {jobs, matchCount} = useSelector(state =>
    selectHistory(state, deferredFilter, RESULT_COUNT),
  );
  return (
    <Sheet title="Which job is it for?" onDismiss={onClose}>
      <SearchBox
        label="Work order or customer"
        value={filter.query}
        onChange={query => setFilter({...filter, query})}
      />
      <ListCard>
        {jobs.map(job => (
          <ListRow
            key={job.id}
            title={formatStatementJob(job)}
            subtitle={joinDetails(
              formatDate(getJobTimestamp(job)),
              job.jobTypeName,
            )}
            onPress={() => onClose(job.id)}
          />
        ))}
      </ListCard>
      <Hint>{`Showing ${jobs.length} of ${formatCount(matchCount, 'job')}`}</Hint>
    </Sheet>
  );
};

/** The optional `jobId` of a deduction, which may be a job of any period. */
const JobField = ({control}) => {
  const {field} = useController({control, name: 'jobId'});
  const job = useSelector(state => selectJob(state, field.value));
  const {openSheet} = useDialog();
  const pickJob = async () =>
    field.onChange((await openSheet(JobSearchSheet)) ?? field.value);
  return (
    <FieldFrame label="Job">
      <PickerBox
        label="Job"
        icon={ClipboardList}
        text={job ? formatStatementJob(job) : null}
        onPress={pickJob}
        onClear={() => field.onChange(null)}
      />
    </FieldFrame>
  );
};

export default JobField;
