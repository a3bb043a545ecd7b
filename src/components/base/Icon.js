import {View} from 'react-native';
import {useTheme} from '~context/ThemeContext';

/** A decorative lucide icon. `glyph` is the icon's component. */
const Icon = ({glyph: Glyph, color = 'text', size = 20}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
};

export default Icon;
