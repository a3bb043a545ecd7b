import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '~theme/metrics';

// Below this width at the default text size, `control` wraps under the row.
const MIN_ROW_WIDTH = 168;

/** A pressable row with a separate `control` at its end. */
const SplitRow = ({control, style, children}) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.row, {flexBasis: MIN_ROW_WIDTH * fontScale}]}>
        {children}
      </View>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  row: {flexGrow: 1, flexShrink: 1},
  // Yoga ignores the flexBasis of a row's only flexible child, so this one
  // flexes too.
  control: {
    flexShrink: 1,
    marginLeft: -SPACING.sm,
    paddingRight: SPACING.lg,
    paddingVertical: 6,
  },
});

export default SplitRow;
