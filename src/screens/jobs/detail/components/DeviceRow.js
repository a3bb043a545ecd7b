import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {Pressable, StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import SwipeToRemove from '~components/controls/SwipeToRemove';
import Switch from '~components/controls/Switch';
import ListRow from '~components/layout/ListRow';
import useScreenSpace from '~components/layout/useScreenSpace';
import {useTheme} from '~context/ThemeContext';
import {SIZES, SPACING} from '~theme/metrics';

const describeSerial = ({serial}, isDuplicate) => {
  if (serial === null) {
    return {subtitle: 'Add serial or MAC', subtitleColor: 'link'};
  }
  return isDuplicate
    ? {subtitle: `${serial} · Same serial twice`, subtitleColor: 'danger'}
    : {subtitle: serial};
};

/** `actions` are the gestures' equivalents: [{label, onPress}]. */
const DeviceRow = ({
  device,
  actions,
  isDragging,
  isDuplicate,
  onDragStart,
  onPress,
  onChangeActive,
  onRemove,
}) => {
  const {colors} = useTheme();
  const {isNarrow} = useScreenSpace();
  const backgroundColor = isDragging ? colors.surfaceMuted : colors.surface;

  const runAccessibilityAction = ({nativeEvent}) =>
    actions.find(({label}) => label === nativeEvent.actionName).onPress();

  return (
    <SwipeToRemove onRemove={onRemove}>
      <View style={[styles.row, {backgroundColor}]}>
        <Pressable
          testID="drag-handle"
          accessible={false}
          tabIndex={-1}
          onPressIn={onDragStart}
          style={styles.handle}>
          <Icon glyph={GripVertical} color="textMuted" />
        </Pressable>
        <ListRow
          title={device.name}
          {...describeSerial(device, isDuplicate)}
          accessibilityActions={actions.map(({label}) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={runAccessibilityAction}
          onPress={onPress}
          style={styles.details}
        />
        {!isNarrow && (
          <Text
            aria-hidden
            variant="captionStrong"
            color={device.active ? 'success' : 'textMuted'}
            style={styles.switchLabel}>
            {device.active ? 'Active' : 'Activate'}
          </Text>
        )}
        <Switch
          label={`Activate ${device.name}`}
          isOn={device.active}
          onChange={onChangeActive}
        />
      </View>
    </SwipeToRemove>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg},
  handle: {
    width: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
  details: {flex: 1, paddingLeft: 0, paddingRight: SPACING.sm},
  switchLabel: {marginRight: SPACING.sm},
});

export default DeviceRow;
