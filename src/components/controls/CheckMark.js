import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import {useTheme} from '~context/ThemeContext';

/** The mark of a checkbox or radio. Its parent owns the role and the press. */
const CheckMark = ({isChecked, isRound = false}) => {
  const {colors} = useTheme();
  const colorStyle = isChecked
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {borderColor: colors.controlBorder};
  return (
    <View style={[styles.box, isRound && styles.round, colorStyle]}>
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
  round: {borderRadius: 12},
});

export default CheckMark;
