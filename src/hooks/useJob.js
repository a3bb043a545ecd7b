import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectJob} from '~redux/selectors/jobSelectors';

/**
 * Returns a job. After its deletion, a closing screen still gets its last
 * value.
 */
const useJob = jobId => {
  const job = useSelector(state => selectJob(state, jobId));
  const [lastJob, setLastJob] = useState(job);
  if (job && job !== lastJob) {
    setLastJob(job);
  }
  return job ?? lastJob;
};

export default useJob;
