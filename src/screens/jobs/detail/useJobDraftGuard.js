import {useSelector} from 'react-redux';
import useDiscardGuard from '~components/forms/useDiscardGuard';
import {selectJob} from '~redux/selectors/jobSelectors';

/**
 * useDiscardGuard for a tab's draft. It lets the screen close once the job is
 * deleted.
 */
const useJobDraftGuard = (jobId, hasUnsavedInput, trySave) => {
  const isJobStored = useSelector(
    state => selectJob(state, jobId) !== undefined,
  );
  useDiscardGuard(hasUnsavedInput && isJobStored, trySave);
};

export default useJobDraftGuard;
