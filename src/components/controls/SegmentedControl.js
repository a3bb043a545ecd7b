import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import useEqualMinWidth from '~components/layout/useEqualMinWidth';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import Touchable from './Touchable';

const VARIANTS = {
  page: {
    track: 'surfaceMuted',
    color: 'textMuted',
    selectedFill: 'primary',
    selectedColor: 'onPrimary',
  },
  header: {
    track: 'headerFill',
    color: 'onHeader',
    selectedFill: 'onHeader',
    selectedColor: 'header',
  },
};

/** A single choice among a few `options`: [{value, label}]. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  variant = 'page',
}) => {
  const {colors} = useTheme();
  const {track, color, selectedFill, selectedColor} = VARIANTS[variant];
  const minWidth = useEqualMinWidth(options.length);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors[track]}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              {minWidth},
              isSelected && {backgroundColor: colors[selectedFill]},
            ]}>
            <Text
              variant="label"
              color={isSelected ? selectedColor : color}
              align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.control + 2,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});

export default SegmentedControl;
