import Box from 'lucide-react-native/icons/box';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Router from 'lucide-react-native/icons/router';
import Tv from 'lucide-react-native/icons/tv';
import Wifi from 'lucide-react-native/icons/wifi';

export const EQUIPMENT_CATEGORY_ICONS = {
  modem: HardDrive,
  router: Router,
  tvBox: Tv,
  extender: Wifi,
  other: Box,
};
