import {StyleSheet} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import {useTheme} from '~context/ThemeContext';
import {RADIUS} from '~theme/metrics';
import Touchable from './Touchable';

const Chip = ({
  label,
  accessibilityLabel = label,
  icon,
  role = 'button',
  isSelected = false,
  onPress,
}) => {
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  const backgroundColor = isSelected ? colors.primary : colors.surfaceMuted;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={[styles.chip, {backgroundColor}]}>
      {icon && <Icon glyph={icon} color={color} size={16} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
});

export default Chip;
