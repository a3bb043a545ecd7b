import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SIZES, SPACING} from '~theme/metrics';
import InlineIconButton from './InlineIconButton';
import Touchable from './Touchable';

/** Looks like a text box, and opens a picker. `text` is null while unset. */
const PickerBox = ({
  label,
  icon,
  text,
  isInvalid = false,
  onPress,
  onClear,
}) => {
  const {colors} = useTheme();
  const shownText = text ?? 'Not set';
  const borderColor = isInvalid ? colors.danger : colors.controlBorder;
  return (
    <View style={[styles.box, {backgroundColor: colors.surface, borderColor}]}>
      <Touchable
        aria-label={`${label}: ${shownText}`}
        onPress={onPress}
        style={styles.button}>
        <Icon glyph={icon} color="textMuted" />
        <Text variant="input" color={text === null ? 'textMuted' : 'text'}>
          {shownText}
        </Text>
      </Touchable>
      {onClear && text !== null && (
        <InlineIconButton label={`Clear ${label}`} icon={X} onPress={onClear} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.input},
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control - 2,
    paddingHorizontal: 14,
  },
});

export default PickerBox;
