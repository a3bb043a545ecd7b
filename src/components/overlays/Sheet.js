import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Text from '~components/base/Text';
import useAnimatedNumber from '~components/base/useAnimatedNumber';
import InlineIconButton from '~components/controls/InlineIconButton';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import Backdrop from './Backdrop';
import SheetScrollView from './SheetScrollView';

const SLIDE_DISTANCE = 80;

const Sheet = ({title, footer, onDismiss, children}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;
  const offset = useAnimatedNumber(0, SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const dismissSheet = () => onDismiss();

  return (
    <Backdrop
      title={title}
      onDismiss={dismissSheet}
      onPressScrim={dismissSheet}
      style={styles.backdrop}>
      <Animated.View
        style={[
          styles.sheet,
          {paddingBottom, backgroundColor: colors.surface},
          slideStyle,
        ]}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <InlineIconButton label="Close" icon={X} onPress={dismissSheet} />
        </View>
        <SheetScrollView contentStyle={styles.content}>
          {children}
        </SheetScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  backdrop: {justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});

export default Sheet;
