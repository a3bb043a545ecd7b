import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useController} from 'react-hook-form';
import PickerBox from '~components/controls/PickerBox';
import {useDialog} from '~context/DialogContext';
import {formatDateTime, formatDay} from '~domain/dateFormat';
import {toDate, toTimestamp} from '~domain/period';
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
  const {openSheet} = useDialog();
  const {field, fieldState} = useController({control, name, rules: {validate}});
  const {icon, format, fromValue, toValue} = MODES[mode];
  const timestamp = field.value === null ? null : fromValue(field.value);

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
      <PickerBox
        label={label}
        icon={icon}
        text={timestamp === null ? null : format(timestamp)}
        isInvalid={fieldState.invalid}
        onPress={pickValue}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
    </FieldFrame>
  );
};

export default DateTimeField;
