import {Pressable, StyleSheet} from 'react-native';
import {SIZES} from '~theme/metrics';

/** The base of every control: a role, press feedback and a 44 dp target. */
const Touchable = ({role = 'button', disabled, style, ...pressableProps}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

export default Touchable;
