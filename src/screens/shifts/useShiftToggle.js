import Clock from 'lucide-react-native/icons/clock';
import {useSelector} from 'react-redux';
import {useDialog} from '~context/DialogContext';
import {getJobTitle} from '~domain/job';
import {isLongShift} from '~domain/shift';
import usePressGuard from '~hooks/usePressGuard';
import useSave from '~hooks/useSave';
import {selectActiveJob} from '~redux/selectors/jobSelectors';
import {selectOpenShift} from '~redux/selectors/shiftSelectors';
import {addShift, updateShift} from '~redux/slices/shiftsSlice';
import ShiftEndSheet from './components/ShiftEndSheet';
import ShiftRecapSheet from './components/ShiftRecapSheet';

/** Returns the `openShift`, and `toggleShift` to start or end a shift. */
const useShiftToggle = () => {
  const openShift = useSelector(selectOpenShift);
  const activeJob = useSelector(selectActiveJob);
  const {confirmAction, openSheet} = useDialog();
  const save = useSave();

  const confirmEndDuringJob = () =>
    confirmAction({
      icon: Clock,
      title: 'End shift?',
      message: `You're still on the job for ${getJobTitle(activeJob)}.`,
      cancelLabel: 'Keep working',
      confirmLabel: 'End shift',
    });

  /** Resolves to the saved end time, or undefined if the shift stays open. */
  const saveEndTime = async () => {
    if (isLongShift(openShift, Date.now())) {
      return openSheet(ShiftEndSheet, {shift: openShift});
    }
    const endedAt = Date.now();
    const isSaved = await save(
      updateShift({shiftId: openShift.id, changes: {endedAt}}),
    );
    return isSaved ? endedAt : undefined;
  };

  const endShift = async () => {
    if (activeJob?.status === 'onJob' && !(await confirmEndDuringJob())) {
      return;
    }
    const endedAt = await saveEndTime();
    if (endedAt !== undefined) {
      openSheet(ShiftRecapSheet, {shift: {...openShift, endedAt}});
    }
  };

  const toggleShift = usePressGuard(() =>
    openShift ? endShift() : save(addShift()),
  );

  return {openShift, toggleShift};
};

export default useShiftToggle;
