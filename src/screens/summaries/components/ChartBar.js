import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Text from '~components/base/Text';
import useAnimatedNumber from '~components/base/useAnimatedNumber';
import Touchable from '~components/controls/Touchable';
import {useCurrency} from '~context/CurrencyContext';
import {useTheme} from '~context/ThemeContext';
import {formatInteger} from '~domain/text';
import {PERIOD_LABELS} from '../periodLabels';

const MIN_HEIGHT = 3;

const ChartBar = ({
  bar: {unit, range, cents},
  label,
  height,
  width,
  isCurrent,
  onPress,
}) => {
  const {colors} = useTheme();
  const {formatCents} = useCurrency();
  const animatedHeight = useAnimatedNumber(
    Math.max(height, MIN_HEIGHT),
    MIN_HEIGHT,
  );
  const heightStyle = useAnimatedStyle(() => ({height: animatedHeight.get()}));
  const usualColor = cents > 0 ? colors.primary : colors.border;
  const backgroundColor = isCurrent ? colors.accent : usualColor;

  return (
    <Touchable
      aria-label={`${PERIOD_LABELS[unit].formatTitle(range)}: ${formatCents(cents)} earned`}
      onPress={onPress}
      style={[styles.column, {width}]}>
      {cents > 0 && (
        <Text variant="columnLabel">
          {formatInteger(Math.round(cents / 100))}
        </Text>
      )}
      <Animated.View style={[styles.bar, {backgroundColor}, heightStyle]} />
      <Text variant="columnLabel" color={isCurrent ? 'link' : 'textMuted'}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  column: {alignItems: 'center', justifyContent: 'flex-end', gap: 2},
  bar: {
    width: 26,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderRadius: 2,
  },
});

export default ChartBar;
