import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '~context/ThemeContext';
import {SIZES, SPACING} from '~theme/metrics';
import Text from './Text';

const Logo = ({isNameVisible = true}) => {
  const {colors} = useTheme();
  return (
    <View accessible role="heading" aria-label="DropTally" style={styles.logo}>
      <Svg width={30} height={30} viewBox="0 0 32 32">
        <Path
          d="M16 1.5 28.6 8.75v14.5L16 30.5 3.4 23.25V8.75z"
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path
          d="M10.5 21v-4M16 21v-7M21.5 21V11"
          stroke={colors.onAccent}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
      </Svg>
      {isNameVisible && (
        <Text variant="heading" color="onHeader">
          DropTally
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
});

export default Logo;
