import Clock from 'lucide-react-native/icons/clock';
import Banner from '~components/feedback/Banner';
import {isOverdueShift} from '~domain/shift';
import {useCurrentMinute} from '~hooks/useClock';
import useShiftToggle from '~screens/shifts/useShiftToggle';

const OverdueShiftBanner = () => {
  const {openShift, toggleShift} = useShiftToggle();
  const now = useCurrentMinute();
  if (!openShift || !isOverdueShift(openShift, now)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message="Your shift has been open for more than 24 hours."
      action={{label: 'End it', onPress: toggleShift}}
    />
  );
};

export default OverdueShiftBanner;
