import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import Amount from '~components/base/Amount';
import ListRow from '~components/layout/ListRow';
import {ROUTES} from '~constants/routes';
import {getJobTitle} from '~domain/job';
import JobStatusBadge from './JobStatusBadge';

/** A list row that opens the job. */
const JobRow = ({job, subtitle, hasStatus = false}) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getJobTitle(job)}
      titleLineCount={2}
      subtitle={subtitle}
      subtitleLineCount={2}
      value={
        <>
          <Amount cents={job.totalCents} />
          {hasStatus && <JobStatusBadge status={job.status} />}
        </>
      }
      onPress={() => navigation.navigate(ROUTES.jobDetail, {jobId: job.id})}
    />
  );
};

export default memo(JobRow);
