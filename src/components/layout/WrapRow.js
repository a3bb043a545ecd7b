import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme/metrics';

/** A row that wraps. `isSpread` pushes its children to the two ends. */
const WrapRow = ({isSpread = false, style, ...viewProps}) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.sm,
    maxWidth: '100%',
  },
  spread: {justifyContent: 'space-between', rowGap: SPACING.xs},
});

export default WrapRow;
