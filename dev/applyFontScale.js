import {Dimensions} from 'react-native';
import {TEXT_VARIANTS} from '~theme/typography';

/** Imitates the phone's text size setting, which a browser does not have. */
const applyFontScale = fontScale => {
  for (const variant of Object.values(TEXT_VARIANTS)) {
    const scale = Math.min(fontScale, variant.maxScale);
    variant.fontSize *= scale;
    variant.lineHeight *= scale;
  }
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), {fontScale});
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
};

export default applyFontScale;
