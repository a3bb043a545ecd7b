import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import {useTheme} from '~context/ThemeContext';

/** The box of a checkbox. Its parent control owns the role and the press. */
const CheckMark = ({isChecked}) => {
  const {colors} = useTheme();
  const colorStyle = isChecked
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {borderColor: colors.controlBorder};
  return (
    <View style={[styles.box, colorStyle]}>
      {isChecked && <Icon glyph={Check} color="onPrimary" size={16} />}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
});

export default CheckMark;
