import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';

const HeaderPanel = ({children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.panel, {backgroundColor: colors.header}]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    paddingTop: 10,
    paddingBottom: 14,
    paddingHorizontal: SPACING.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
});

export default HeaderPanel;
