import {StyleSheet} from 'react-native';
import {useCurrency} from '~context/CurrencyContext';
import Text from './Text';

// More characters than this overflow a card at display size on a 320 dp screen.
const MAX_DISPLAY_LENGTH = 10;

/** An amount of money. It never shrinks, so its row must wrap. */
const Amount = ({cents, variant = 'bodyStrong', style, ...textProps}) => {
  const text = useCurrency().formatCents(cents);
  const isTooLong = variant === 'display' && text.length > MAX_DISPLAY_LENGTH;
  return (
    <Text
      variant={isTooLong ? 'title' : variant}
      style={[styles.amount, style]}
      {...textProps}>
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  amount: {flexShrink: 0, maxWidth: '100%'},
});

export default Amount;
