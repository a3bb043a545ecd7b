import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import useAnimatedNumber from '~components/base/useAnimatedNumber';
import {useTheme} from '~context/ThemeContext';
import {RADIUS} from '~theme/metrics';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

const Switch = ({label, isOn, onChange}) => {
  const {colors} = useTheme();
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const trackColor = isOn ? colors.successSolid : colors.controlBorder;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}>
      <View style={[styles.track, {backgroundColor: trackColor}]}>
        <Animated.View
          style={[styles.thumb, {backgroundColor: colors.onSolid}, thumbStyle]}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  track: {width: 48, padding: 3, borderRadius: RADIUS.pill},
  thumb: {width: 22, height: 22, borderRadius: RADIUS.pill},
});

export default Switch;
