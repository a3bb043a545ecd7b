import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import Hint from '~components/feedback/Hint';
import CardSegment from '~components/layout/CardSegment';
import SectionTitle from '~components/layout/SectionTitle';
import {useDialog} from '~context/DialogContext';
import {hasDuplicateSerial} from '~domain/jobEquipment';
import {SPACING} from '~theme/metrics';
import DeviceRow from './components/DeviceRow';
import DeviceSheet from './components/DeviceSheet';
import EquipmentPicker from './components/EquipmentPicker';
import useJobDevices from './useJobDevices';

// With Reanimated 4's default threshold, the drop spring settles slowly.
const DROP_ANIMATION = {energyThreshold: 1e-4};

const EquipmentTab = ({job}) => {
  const {
    devices,
    saveOrder,
    moveDevice,
    addDeviceOfKind,
    setDeviceActive,
    removeDeviceWithUndo,
  } = useJobDevices(job);
  const {openSheet} = useDialog();
  const activeCount = devices.filter(device => device.active).length;
  const hasDevices = devices.length > 0;
  const [listKey, setListKey] = useState(0);

  const dropDevice = ({data}) => {
    if (data.some((device, index) => device.position !== index)) {
      saveOrder(data);
    } else {
      // The list clears its drag state only when the order changes, or on a
      // remount.
      setListKey(key => key + 1);
    }
  };

  const renderDevice = ({item: device, drag, isActive}) => {
    const isFirst = device.position === 0;
    const isLast = device.position === devices.length - 1;
    const removeThisDevice = () => removeDeviceWithUndo(device);
    const actions = [
      !isFirst && {
        label: 'Move up',
        icon: ArrowUp,
        onPress: () => moveDevice(device, -1),
      },
      !isLast && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => moveDevice(device, 1),
      },
      {label: 'Remove', icon: Trash, onPress: removeThisDevice},
    ].filter(Boolean);
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <DeviceRow
          device={device}
          actions={actions}
          isDragging={isActive}
          isDuplicate={hasDuplicateSerial(device, devices)}
          onDragStart={drag}
          onPress={() => openSheet(DeviceSheet, {job, device, actions})}
          onChangeActive={active => setDeviceActive(device, active)}
          onRemove={removeThisDevice}
        />
      </CardSegment>
    );
  };

  return (
    <DraggableFlatList
      key={listKey}
      data={devices}
      keyExtractor={device => device.id}
      renderItem={renderDevice}
      onDragEnd={dropDevice}
      activationDistance={10}
      animationConfig={DROP_ANIMATION}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        hasDevices && (
          <View style={styles.header}>
            <SectionTitle
              title="Equipment"
              detail={`${activeCount} of ${devices.length} active`}
            />
          </View>
        )
      }
      ListFooterComponent={
        <View style={[styles.footer, hasDevices && styles.footerAfterRows]}>
          {hasDevices && (
            <Hint>Drag the handle to reorder. Swipe left to remove.</Hint>
          )}
          <EquipmentPicker hasHint={!hasDevices} onPick={addDeviceOfKind} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {padding: SPACING.lg},
  header: {paddingBottom: SPACING.md},
  footer: {gap: SPACING.md},
  footerAfterRows: {paddingTop: SPACING.md},
});

export default EquipmentTab;
