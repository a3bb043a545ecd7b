import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SIZES} from '~theme/metrics';
import BareTextInput from './BareTextInput';
import IconButton from './IconButton';

/** A quantity that is stepped or typed. `text` is reported as typed. */
const Stepper = ({label, text, onChange, onStepToZero}) => {
  const {fontScale} = useWindowDimensions();
  const quantity = Number.parseInt(text, 10) || 0;
  return (
    <View style={styles.stepper}>
      <IconButton
        label={`One less ${label}`}
        icon={Minus}
        variant="secondary"
        onPress={() =>
          quantity > 1 ? onChange(String(quantity - 1)) : onStepToZero()
        }
      />
      <BareTextInput
        aria-label={`${label} quantity`}
        variant="button"
        value={text}
        onChangeText={onChange}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        style={[
          styles.input,
          {width: SIZES.touchTarget * Math.max(1, fontScale)},
        ]}
      />
      <IconButton
        label={`One more ${label}`}
        icon={Plus}
        variant="secondary"
        onPress={() => onChange(String(quantity + 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  input: {minHeight: SIZES.touchTarget, textAlign: 'center'},
});

export default Stepper;
