import {StyleSheet, View} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import WrapRow from './WrapRow';

const HeaderTotal = ({
  total: {label, cents, detail, onPress},
  variant,
  align,
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.total}>
      <Text variant="caption" color="onHeaderMuted" align={align}>
        {label}
      </Text>
      <Amount cents={cents} variant={variant} color="onHeader" align={align} />
      <Text variant="caption" color="onHeaderMuted" align={align}>
        {detail}
      </Text>
    </Container>
  );
};

/** Two totals in a header. Each is {label, cents, detail, onPress}. */
const HeaderTotals = ({primary, secondary}) => (
  <WrapRow isSpread style={styles.row}>
    <HeaderTotal total={primary} variant="display" align="left" />
    <HeaderTotal total={secondary} variant="title" align="right" />
  </WrapRow>
);

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end'},
  total: {flexGrow: 1, maxWidth: '100%'},
});

export default HeaderTotals;
