import Ban from 'lucide-react-native/icons/ban';
import Undo from 'lucide-react-native/icons/undo-2';
import {useStore} from 'react-redux';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {useToast} from '~context/ToastContext';
import {formatDate, getRelativeDayName} from '~domain/dateFormat';
import {getJobTitle} from '~domain/job';
import {NEXT_STATUS, PREVIOUS_STATUS, STATUS_LABELS} from '~domain/jobStatus';
import {selectJob} from '~redux/selectors/jobSelectors';
import {selectPeriodTotals} from '~redux/selectors/periodSelectors';
import {moveJob} from '~redux/slices/jobsSlice';
import useJobStatusPrompts from './useJobStatusPrompts';
import usePressGuard from './usePressGuard';
import useSave from './useSave';
import useSurveySms from './useSurveySms';

const STEP_BACK_MESSAGES = {
  onRoute: 'The time you started the route is cleared.',
  onJob: 'The time you arrived is cleared.',
  completed: 'Its pay leaves your earnings until you complete it again.',
  cancelled: 'The job returns to Up next, without its earlier times.',
};

/** The status flows of Home and Job detail. Each function takes the job. */
const useJobStatus = () => {
  const store = useStore();
  const save = useSave();
  const prepareMove = useJobStatusPrompts();
  const {offerSurvey, sendSurvey} = useSurveySms();
  const {confirmAction} = useDialog();
  const {showToast} = useToast();
  const {formatCents} = useCurrency();

  const showEarnings = ({completedAt, totalCents}) => {
    const {earningsCents} = selectPeriodTotals(
      store.getState(),
      'day',
      completedAt,
    );
    const day =
      getRelativeDayName(completedAt)?.toLowerCase() ??
      `on ${formatDate(completedAt)}`;
    showToast(
      `${formatCents(totalCents)} added. ${formatCents(earningsCents)} earned ${day}.`,
    );
  };

  const changeStatus = async (job, status) => {
    const move = await prepareMove(job, status);
    const isSaved = move !== null && (await save(moveJob(move)));
    if (isSaved && status === 'completed') {
      const completedJob = selectJob(store.getState(), job.id);
      showEarnings(completedJob);
      await offerSurvey(completedJob);
    }
  };

  // The survey button replaces the status button, so they share one guard.
  const runNextStep = usePressGuard(job =>
    job.status === 'completed'
      ? sendSurvey(job)
      : changeStatus(job, NEXT_STATUS[job.status]),
  );

  const stepJobBack = async job => {
    const status = PREVIOUS_STATUS[job.status];
    const isConfirmed = await confirmAction({
      icon: Undo,
      title: `Back to ${STATUS_LABELS[status]}?`,
      message: STEP_BACK_MESSAGES[job.status],
      confirmLabel: 'Move back',
    });
    if (isConfirmed) {
      await changeStatus(job, status);
    }
  };

  const cancelJob = async job => {
    const isConfirmed = await confirmAction({
      icon: Ban,
      title: 'Cancel this job?',
      message: `${getJobTitle(job)} stays in History and earns nothing.`,
      cancelLabel: 'Keep job',
      confirmLabel: 'Cancel job',
      isDestructive: true,
    });
    if (isConfirmed) {
      await changeStatus(job, 'cancelled');
    }
  };

  return {runNextStep, stepJobBack, cancelJob};
};

export default useJobStatus;
