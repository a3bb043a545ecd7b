import {useEffect} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {ANIMATION_MS} from '~theme/metrics';

/**
 * Returns a shared value that starts at `initialValue` and follows `target`.
 * `withTiming` jumps to the target when the system asks for reduced motion.
 */
const useAnimatedNumber = (target, initialValue = target) => {
  const number = useSharedValue(initialValue);
  useEffect(() => {
    number.set(withTiming(target, {duration: ANIMATION_MS}));
  }, [number, target]);
  return number;
};

export default useAnimatedNumber;
