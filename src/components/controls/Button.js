import {ActivityIndicator, StyleSheet} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SIZES, SPACING} from '~theme/metrics';
import Touchable from './Touchable';

export const BUTTON_VARIANTS = {
  primary: {fill: 'primary', border: 'primary', color: 'onPrimary'},
  accent: {fill: 'accent', border: 'accent', color: 'onAccent'},
  secondary: {fill: 'surface', border: 'border', color: 'text'},
  danger: {fill: 'dangerSolid', border: 'dangerSolid', color: 'onSolid'},
  dangerText: {fill: 'transparent', border: 'transparent', color: 'danger'},
  header: {fill: 'transparent', border: 'headerBorder', color: 'onHeader'},
};

const Button = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  onPress,
  style,
}) => {
  const {colors} = useTheme();
  const {fill, border, color} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isSmall && styles.regular,
        variant === 'header' && styles.pill,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon glyph={icon} color={color} size={18} />}
      <Text
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={color}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  regular: {minHeight: SIZES.control},
  pill: {paddingHorizontal: 14, borderRadius: RADIUS.pill},
});

export default Button;
