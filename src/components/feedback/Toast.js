import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useAnimatedNumber from '~components/base/useAnimatedNumber';
import useAnnouncement from '~components/base/useAnnouncement';
import {useTheme} from '~context/ThemeContext';
import {SIZES, SPACING} from '~theme/metrics';
import {TONE_ICONS} from './Banner';
import MessageRow from './MessageRow';

const FOOTER_HEIGHT = SIZES.control + 2 * SPACING.md;

const ICON_COLORS = {
  success: 'toastSuccess',
  danger: 'toastDanger',
  info: 'onSolid',
};

const Toast = ({message, tone, action}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const bottom =
    FOOTER_HEIGHT + Math.max(keyboardHeight, insets.bottom + SIZES.tabBar);
  const progress = useAnimatedNumber(1, 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * SPACING.lg}],
  }));
  useAnnouncement(message);

  return (
    <Animated.View style={[styles.toast, {bottom}, entranceStyle]}>
      <MessageRow
        role="alert"
        icon={TONE_ICONS[tone]}
        iconColor={ICON_COLORS[tone]}
        message={message}
        color="onSolid"
        action={action && {...action, color: 'accent'}}
        style={{
          backgroundColor: colors.toast,
          boxShadow: `0 4px 12px ${colors.shadow}`,
        }}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
});

export default Toast;
