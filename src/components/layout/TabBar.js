import {Platform, StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import {useTheme} from '~context/ThemeContext';
import {SIZES, SPACING} from '~theme/metrics';
import useEqualMinWidth from './useEqualMinWidth';

// VoiceOver has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/**
 * The bar of a bottom tab navigator. Each screen's options hold `title` and
 * `icon`.
 */
const TabBar = ({state, descriptors, navigation, insets}) => {
  const {colors} = useTheme();
  const minWidth = useEqualMinWidth(state.routes.length);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}>
      {state.routes.map((route, index) => {
        const {title, icon} = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={[styles.tab, {minWidth}]}>
            {isSelected && (
              <View
                style={[
                  styles.indicator,
                  {backgroundColor: colors.tabIndicator},
                ]}
              />
            )}
            <Icon glyph={icon} color={color} size={22} />
            <Text variant="columnLabel" color={color}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: 1},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: SIZES.tabBar,
    paddingTop: SPACING.xs,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 46,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});

export default TabBar;
