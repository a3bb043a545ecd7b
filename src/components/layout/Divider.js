import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';

const Divider = ({isInset = false}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.line,
        isInset && styles.inset,
        {backgroundColor: colors.border},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  line: {height: 1},
  inset: {marginHorizontal: SPACING.lg},
});

export default Divider;
