import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import useAnimatedNumber from '~components/base/useAnimatedNumber';

/**
 * Fades one dialog or sheet in and out. While it closes, it absorbs touches,
 * so the second tap of a double tap reaches nothing.
 */
const OverlayLayer = ({isTop, isClosing, children}) => {
  const opacity = useAnimatedNumber(isClosing ? 0 : 1, 0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessibilityViewIsModal={isTop}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing, fadeStyle]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  closing: {pointerEvents: 'box-only'},
});

export default OverlayLayer;
