import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {RADIUS} from '~theme/metrics';
import Divider from './Divider';

/** One row's share of a card, so that a virtualized list can draw a card. */
const CardSegment = ({isFirst, isLast, children}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface, borderColor: colors.border},
      ]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  segment: {borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden'},
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

export default CardSegment;
