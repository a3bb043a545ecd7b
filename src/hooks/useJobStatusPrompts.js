import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import {useStore} from 'react-redux';
import {useDialog} from '~context/DialogContext';
import {formatDay, formatTime, formatWeekdayDate} from '~domain/dateFormat';
import {getJobTitle} from '~domain/job';
import {isActiveStatus, STATUS_LABELS} from '~domain/jobStatus';
import {toDate} from '~domain/period';
import {selectActiveJob} from '~redux/selectors/jobSelectors';
import {selectOpenShift} from '~redux/selectors/shiftSelectors';

const hasEarlierArrival = job =>
  job.status === 'onJob' && toDate(job.onJobAt) < toDate(Date.now());

/**
 * Returns `prepareMove(job, status)`. It asks the questions that the move
 * raises, and resolves to the `moveJob` argument or, if declined, to null.
 */
const useJobStatusPrompts = () => {
  const store = useStore();
  const {chooseAction, confirmAction} = useDialog();

  /** Resolves to "pause", "complete" or, if declined, undefined. */
  const chooseActiveJobOutcome = activeJob => {
    const title = getJobTitle(activeJob);
    if (hasEarlierArrival(activeJob)) {
      const day = formatWeekdayDate(activeJob.onJobAt);
      return chooseAction({
        icon: CalendarClock,
        title: 'Did you finish the last job?',
        message: `${title} is still On Job from ${day}. Completing it counts its pay for that day.`,
        choices: [
          {label: 'Cancel', variant: 'secondary'},
          {label: 'Pause it', value: 'pause', variant: 'secondary'},
          {label: 'Complete it', value: 'complete'},
        ],
      });
    }
    const statusLabel = STATUS_LABELS[activeJob.status];
    return chooseAction({
      icon: CirclePause,
      title: 'Pause the current job?',
      message: `${title} is ${statusLabel}. It goes back to Scheduled and keeps its work and equipment.`,
      choices: [
        {label: 'Cancel', variant: 'secondary'},
        {label: 'Pause it', value: 'pause'},
      ],
    });
  };

  const confirmShiftStart = () =>
    confirmAction({
      icon: Clock,
      title: 'Start shift?',
      message:
        "You're off duty. A shift counts your hours for profit per hour.",
      cancelLabel: 'Not now',
      confirmLabel: 'Start shift',
    });

  const chooseCompletionTime = ({onJobAt}) =>
    chooseAction({
      icon: CalendarClock,
      title: 'Which day does it count for?',
      message: `You arrived on ${formatWeekdayDate(onJobAt)} at ${formatTime(onJobAt)}.`,
      choices: [
        {label: 'Today', value: Date.now(), variant: 'secondary'},
        {label: formatDay(onJobAt), value: onJobAt},
      ],
    });

  return async (job, status) => {
    const activeJob = selectActiveJob(store.getState());
    const move = {jobId: job.id, status};
    if (isActiveStatus(status) && activeJob && activeJob.id !== job.id) {
      const outcome = await chooseActiveJobOutcome(activeJob);
      if (!outcome) {
        return null;
      }
      move.activeJobId = activeJob.id;
      move.shouldCompleteActiveJob = outcome === 'complete';
    }
    if (status === 'onRoute' && !selectOpenShift(store.getState())) {
      move.shouldStartShift = await confirmShiftStart();
    }
    if (status === 'completed' && hasEarlierArrival(job)) {
      const timestamp = await chooseCompletionTime(job);
      return timestamp === undefined ? null : {...move, timestamp};
    }
    return move;
  };
};

export default useJobStatusPrompts;
