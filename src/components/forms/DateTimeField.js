import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import InlineIconButton from '~components/controls/InlineIconButton';
import Touchable from '~components/controls/Touchable';
import {useDialog} from '~context/DialogContext';
import {useTheme} from '~context/ThemeContext';
import {formatDateTime, formatDay} from '~domain/dateFormat';
import {toDate, toTimestamp} from '~domain/period';
import {RADIUS, SIZES, SPACING} from '~theme/metrics';
import DateTimeOverlay from './DateTimeOverlay';
import FieldFrame from './FieldFrame';

const MODES = {
  date: {
    icon: Calendar,
    format: formatDay,
    fromValue: toTimestamp,
    toValue: toDate,
  },
  datetime: {
    icon: Clock,
    format: formatDateTime,
    fromValue: Number,
    toValue: Number,
  },
};

/**
 * In "date" mode the value is a YYYY-MM-DD string, and in "datetime" mode a
 * timestamp. It is null when unset, and the picker then opens at
 * `suggestedTimestamp` or the current time.
 */
const DateTimeField = ({
  control,
  name,
  label,
  hint,
  mode = 'datetime',
  isClearable = false,
  suggestedTimestamp,
  validate,
}) => {
  const {colors} = useTheme();
  const {openSheet} = useDialog();
  const {field, fieldState} = useController({control, name, rules: {validate}});
  const {icon, format, fromValue, toValue} = MODES[mode];
  const timestamp = field.value === null ? null : fromValue(field.value);
  const text = timestamp === null ? 'Not set' : format(timestamp);
  const borderColor = fieldState.invalid ? colors.danger : colors.controlBorder;

  const pickValue = async () => {
    const pickedTimestamp = await openSheet(DateTimeOverlay, {
      title: label,
      mode,
      timestamp: timestamp ?? suggestedTimestamp ?? Date.now(),
    });
    if (pickedTimestamp !== undefined) {
      field.onChange(toValue(pickedTimestamp));
      field.onBlur();
    }
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View
        style={[styles.box, {backgroundColor: colors.surface, borderColor}]}>
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={pickValue}
          style={styles.button}>
          <Icon glyph={icon} color="textMuted" />
          <Text
            variant="input"
            color={timestamp === null ? 'textMuted' : 'text'}>
            {text}
          </Text>
        </Touchable>
        {isClearable && timestamp !== null && (
          <InlineIconButton
            label={`Clear ${label}`}
            icon={X}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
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

export default DateTimeField;
