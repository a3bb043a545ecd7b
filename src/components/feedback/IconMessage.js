import {StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import {useTheme} from '~context/ThemeContext';
import {TONES} from '~theme/colors';
import {RADIUS, SPACING} from '~theme/metrics';

/** A centered icon, title and message, for dialogs and empty states. */
const IconMessage = ({
  icon,
  tone = 'warning',
  title,
  titleVariant = 'heading',
  message,
}) => {
  const {colors} = useTheme();
  const {color, fill} = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, {backgroundColor: colors[fill]}]}>
        <Icon glyph={icon} color={color} size={30} />
      </View>
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.xs},
  circle: {
    width: 68,
    height: 68,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});

export default IconMessage;
