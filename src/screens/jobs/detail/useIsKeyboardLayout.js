import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

const MIN_FULL_LAYOUT_HEIGHT = 400;

/** Whether the keyboard is open, or the window is as short as if it were. */
const useIsKeyboardLayout = () => {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {height} = useWindowDimensions();
  return isKeyboardVisible || height < MIN_FULL_LAYOUT_HEIGHT;
};

export default useIsKeyboardLayout;
