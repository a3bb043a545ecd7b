import {useCallback, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Button from '~components/controls/Button';
import Sheet from '~components/overlays/Sheet';
import {useServices} from '~context/ServicesContext';
import {useTheme} from '~context/ThemeContext';

const InlinePickerSheet = ({title, mode, timestamp, onClose}) => {
  const {DateTimePicker} = useServices();
  const {colorScheme} = useTheme();
  const [date, setDate] = useState(new Date(timestamp));
  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      footer={<Button label="Done" onPress={() => onClose(date.getTime())} />}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={colorScheme}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
    </Sheet>
  );
};

/**
 * Android's picker is a system dialog, with separate steps for date and time.
 */
const AndroidPickerDialogs = ({mode, timestamp, onClose}) => {
  const {DateTimePicker} = useServices();
  const [step, setStep] = useState({mode: 'date', date: new Date(timestamp)});

  // The picker reopens whenever a callback prop changes, so both are memoized.
  const closePicker = useCallback(
    pickedTimestamp => {
      setStep(null);
      onClose(pickedTimestamp);
    },
    [onClose],
  );
  const dismissPicker = useCallback(() => closePicker(), [closePicker]);
  const completeStep = useCallback(
    (_event, date) => {
      if (mode === 'datetime' && step.mode === 'date') {
        setStep({mode: 'time', date});
      } else {
        closePicker(date.getTime());
      }
    },
    [closePicker, mode, step],
  );

  return (
    step && (
      <DateTimePicker
        key={step.mode}
        mode={step.mode}
        value={step.date}
        onValueChange={completeStep}
        onDismiss={dismissPicker}
      />
    )
  );
};

/** Closes with the picked timestamp. `mode` is "date" or "datetime". */
const DateTimeOverlay = props =>
  Platform.OS === 'android' ? (
    <AndroidPickerDialogs {...props} />
  ) : (
    <InlinePickerSheet {...props} />
  );

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});

export default DateTimeOverlay;
