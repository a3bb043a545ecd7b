import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {ROUTES} from '~constants/routes';
import {useDialog} from '~context/DialogContext';
import {getJobTitle} from '~domain/job';
import {
  isActiveStatus,
  isOpenStatus,
  listTimedStatuses,
  PREVIOUS_STATUS,
  STATUS_LABELS,
} from '~domain/jobStatus';
import useJobStatus from '~hooks/useJobStatus';
import useRemoval from '~hooks/useRemoval';
import {removeJob} from '~redux/slices/jobsSlice';
import JobTimesSheet from './components/JobTimesSheet';
import useMissedVisit from './useMissedVisit';

/** Returns a function that opens the menu of `job`. */
const useJobMenu = job => {
  const navigation = useNavigation();
  const {openActionMenu, openSheet} = useDialog();
  const {stepJobBack, cancelJob} = useJobStatus();
  const {removeAfterConfirming} = useRemoval();
  const reportMissedVisit = useMissedVisit(job);
  const previousStatus = PREVIOUS_STATUS[job.status];

  const deleteJob = () =>
    removeAfterConfirming({
      name: `the job for ${getJobTitle(job)}`,
      message: "Its pay, equipment and notes go with it. This can't be undone.",
      action: removeJob({jobId: job.id}),
      onRemoved: navigation.goBack,
    });

  return () =>
    openActionMenu(getJobTitle(job), [
      {
        label: 'Edit job',
        icon: Pencil,
        onPress: () => navigation.navigate(ROUTES.jobForm, {jobId: job.id}),
      },
      listTimedStatuses(job).length > 0 && {
        label: 'Correct the times',
        icon: Clock,
        onPress: () => openSheet(JobTimesSheet, {job}),
      },
      previousStatus && {
        label: `Back to ${STATUS_LABELS[previousStatus]}`,
        icon: Undo,
        onPress: () => stepJobBack(job),
      },
      isActiveStatus(job.status) && {
        label: 'No one home',
        icon: DoorClosed,
        onPress: reportMissedVisit,
      },
      isOpenStatus(job.status) && {
        label: 'Cancel job',
        icon: Ban,
        onPress: () => cancelJob(job),
      },
      {
        label: 'Delete job',
        icon: Trash,
        isDestructive: true,
        onPress: deleteJob,
      },
    ]);
};

export default useJobMenu;
