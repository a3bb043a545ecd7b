import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import useAnnouncement from '~components/base/useAnnouncement';
import {useTheme} from '~context/ThemeContext';
import {TONES} from '~theme/colors';
import MessageRow from './MessageRow';

export const TONE_ICONS = {
  success: CircleCheck,
  danger: CircleAlert,
  warning: TriangleAlert,
  info: Info,
};

/** An inline message. `action` is {label, onPress}. Errors are announced. */
const Banner = ({tone, icon = TONE_ICONS[tone], message, action}) => {
  const {colors} = useTheme();
  const {color, fill} = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <MessageRow
      role={isError ? 'alert' : undefined}
      icon={icon}
      iconColor={color}
      message={message}
      color={color}
      action={action && {...action, color}}
      style={{backgroundColor: colors[fill]}}
    />
  );
};

export default Banner;
