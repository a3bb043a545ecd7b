import {useWindowDimensions} from 'react-native';

/** Classifies the window by how much text fits at the phone's text size. */
const useScreenSpace = () => {
  const {width, height, fontScale} = useWindowDimensions();
  return {isNarrow: width / fontScale < 350, isShort: height / fontScale < 700};
};

export default useScreenSpace;
