import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import IconButton from '~components/controls/IconButton';
import Touchable from '~components/controls/Touchable';
import {SPACING} from '~theme/metrics';

/**
 * Header arrows that call `onStep(-1)` and `onStep(1)`, around a period's
 * title.
 */
const PeriodSwitcher = ({unit, title, subtitle, onStep, onPressTitle}) => {
  const Container = onPressTitle ? Touchable : View;
  return (
    <View style={styles.row}>
      <IconButton
        label={`Previous ${unit}`}
        icon={ChevronLeft}
        onPress={() => onStep(-1)}
      />
      <Container accessible onPress={onPressTitle} style={styles.titles}>
        <Text variant="heading" color="onHeader" align="center">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onHeaderMuted" align="center">
            {subtitle}
          </Text>
        )}
      </Container>
      <IconButton
        label={`Next ${unit}`}
        icon={ChevronRight}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  titles: {flex: 1, justifyContent: 'center'},
});

export default PeriodSwitcher;
