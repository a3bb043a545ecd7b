import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SIZES, SPACING} from '~theme/metrics';
import BareTextInput from './BareTextInput';

/** A bordered text input, with optional `leading` and `trailing` elements. */
const TextBox = ({
  label,
  leading,
  trailing,
  isInvalid = false,
  isTall = false,
  onBlur,
  ...inputProps
}) => {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const borderColor = isInvalid ? colors.danger : validBorderColor;
  return (
    <View
      style={[
        styles.box,
        {backgroundColor: colors.surface, borderColor},
        isFocused && {boxShadow: `0 0 0 1px ${borderColor}`},
      ]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <BareTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          leading && styles.inputAfterLeading,
          inputProps.multiline && styles.multiline,
          isTall && styles.tall,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  leading: {paddingLeft: 14},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  inputAfterLeading: {paddingLeft: 6},
  multiline: {
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  tall: {minHeight: 140},
});

export default TextBox;
