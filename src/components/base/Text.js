import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {TEXT_VARIANTS} from '~theme/typography';

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const {colors} = useTheme();
  const {maxScale, ...font} = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        font,
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  // Poppins sits high in its line on Android unless font padding is off.
  text: {flexShrink: 1, includeFontPadding: false},
});

export default Text;
