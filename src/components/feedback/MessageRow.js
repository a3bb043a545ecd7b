import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import LinkButton from '~components/controls/LinkButton';
import {RADIUS, SIZES, SPACING} from '~theme/metrics';

// Below this width at the default text size, the action wraps under the
// message.
const MIN_MESSAGE_WIDTH = 150;

/** The layout of banners and toasts. `action` holds LinkButton's props. */
const MessageRow = ({icon, iconColor, message, color, action, role, style}) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View
        accessible
        role={role}
        style={[styles.message, {flexBasis: MIN_MESSAGE_WIDTH * fontScale}]}>
        <Icon glyph={icon} color={iconColor} />
        <Text variant="label" color={color}>
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <LinkButton {...action} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Only the action takes touches, so a toast never blocks the control under
  // it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    pointerEvents: 'box-none',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.touchTarget,
    paddingVertical: 10,
    pointerEvents: 'none',
  },
  // Yoga ignores the flexBasis of a row's only flexible child, so this one
  // flexes too.
  action: {flexShrink: 1},
});

export default MessageRow;
