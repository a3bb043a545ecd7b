import Clock from 'lucide-react-native/icons/clock';
import Banner from '~components/feedback/Banner';
import {formatDuration} from '~domain/dateFormat';
import {isLongShift} from '~domain/shift';
import {useCurrentMinute} from '~hooks/useClock';
import useShiftToggle from '~screens/shifts/useShiftToggle';

const LongShiftBanner = () => {
  const {openShift, toggleShift} = useShiftToggle();
  const now = useCurrentMinute();
  if (!openShift || !isLongShift(openShift, now)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message={`Your shift has been open for ${formatDuration(now - openShift.startedAt)}.`}
      action={{label: 'End it', onPress: toggleShift}}
    />
  );
};

export default LongShiftBanner;
