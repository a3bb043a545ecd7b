import {StyleSheet} from 'react-native';
import Icon from '~components/base/Icon';
import {useTheme} from '~context/ThemeContext';
import {RADIUS} from '~theme/metrics';
import {BUTTON_VARIANTS} from './Button';
import Touchable from './Touchable';

const IconButton = ({label, icon, variant = 'header', onPress, style}) => {
  const {colors} = useTheme();
  const {fill, border, color} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'header' && styles.round,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}>
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  round: {borderRadius: RADIUS.pill},
});

export default IconButton;
