import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import useAnimatedNumber from '~components/base/useAnimatedNumber';
import {useTheme} from '~context/ThemeContext';
import {RADIUS} from '~theme/metrics';

/** A horizontal bar filled to `fraction`, from 0 to 1. */
const ProgressBar = ({
  fraction,
  color = 'accent',
  trackColor = 'surfaceMuted',
}) => {
  const {colors} = useTheme();
  const percent = useAnimatedNumber(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({width: `${percent.get()}%`}));
  return (
    <View style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <Animated.View
        style={[styles.bar, {backgroundColor: colors[color]}, fillStyle]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADIUS.pill},
});

export default ProgressBar;
