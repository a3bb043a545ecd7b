import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {TEXT_VARIANTS} from '~theme/typography';

/** A TextInput with the theme's font and colors, and no border. */
const BareTextInput = ({variant = 'input', style, ...inputProps}) => {
  const {colors, colorScheme} = useTheme();
  // No lineHeight: iOS misaligns a single-line input that has one.
  const {fontFamily, fontSize, maxScale} = TEXT_VARIANTS[variant];
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, {fontFamily, fontSize, color: colors.text}, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {paddingHorizontal: 0, paddingVertical: 0, includeFontPadding: false},
});

export default BareTextInput;
