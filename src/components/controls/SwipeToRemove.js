import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';
import Touchable from './Touchable';

/** Reveals a Remove button under `children`, which must be opaque. */
const SwipeToRemove = ({onRemove, children}) => {
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const renderRemoveButton = () => (
    <Touchable
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
      onPress={onRemove}
      style={[styles.button, {backgroundColor: colors.dangerSolid}]}>
      <Icon glyph={Trash} color="onSolid" size={18} />
      <Text variant="captionStrong" color="onSolid">
        Remove
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderRemoveButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}>
      {children}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

export default SwipeToRemove;
