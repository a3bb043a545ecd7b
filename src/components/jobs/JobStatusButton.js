import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import Button from '~components/controls/Button';
import {joinDetails} from '~domain/text';

const BUTTONS = {
  scheduled: {label: 'Start route', icon: Truck},
  onRoute: {label: 'Arrived', icon: MapPin},
  onJob: {label: 'Complete job', icon: Check},
};

/** The button that moves an open job from `status` to the next one. */
const JobStatusButton = ({status, detail, onPress}) => {
  const {label, icon} = BUTTONS[status];
  return (
    <Button
      variant="accent"
      label={joinDetails(label, detail)}
      icon={icon}
      onPress={onPress}
    />
  );
};

export default JobStatusButton;
