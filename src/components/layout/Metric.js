import {StyleSheet, View} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';

/** A labelled figure: an amount in `cents`, a `text`, or a dash. */
const Metric = ({
  label,
  cents = null,
  text = '—',
  variant = 'heading',
  color,
}) => (
  <View accessible style={styles.metric}>
    <Text variant="caption" color="textMuted">
      {label}
    </Text>
    {cents === null ? (
      <Text variant={variant}>{text}</Text>
    ) : (
      <Amount cents={cents} variant={variant} color={color} />
    )}
  </View>
);

const styles = StyleSheet.create({
  metric: {minWidth: '45%', maxWidth: '100%'},
});

export default Metric;
