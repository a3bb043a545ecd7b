import {StyleSheet} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import WrapRow from './WrapRow';

/** One line of a calculation. `isTotal` emphasizes the result. */
const AmountLine = ({label, cents, color, isTotal = false, style}) => (
  <WrapRow accessible isSpread style={style}>
    <Text
      variant={isTotal ? 'heading' : 'body'}
      color={isTotal ? 'text' : 'textMuted'}>
      {label}
    </Text>
    <Amount
      cents={cents}
      variant={isTotal ? 'title' : 'bodyStrong'}
      color={color}
      style={styles.amount}
    />
  </WrapRow>
);

const styles = StyleSheet.create({
  amount: {marginLeft: 'auto'},
});

export default AmountLine;
