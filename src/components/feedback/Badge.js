import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import {useTheme} from '~context/ThemeContext';
import {TONES} from '~theme/colors';
import {RADIUS} from '~theme/metrics';

const Badge = ({label, tone = 'muted', hasDot = false}) => {
  const {colors} = useTheme();
  const {color, fill} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
      {hasDot && (
        <View style={[styles.dot, {backgroundColor: colors[color]}]} />
      )}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.sheet,
  },
  dot: {width: 6, height: 6, borderRadius: RADIUS.pill},
});

export default Badge;
