import {Pressable, StyleSheet} from 'react-native';
import {SIZES} from '~theme/metrics';

/** The base of every control: a role, press feedback and a 44 dp target. */
const Touchable = ({role = 'button', style, ...pressableProps}) => (
  <Pressable
    role={role}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget},
  pressed: {opacity: 0.6},
});

export default Touchable;
