import {StyleSheet, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import {useTheme} from '~context/ThemeContext';
import {SIZES, SPACING} from '~theme/metrics';
import useScreenSpace from './useScreenSpace';

/** The bar of a bottom tab navigator. Each screen's options hold `title` and `icon`. */
const TabBar = ({state, descriptors, navigation, insets}) => {
  const {colors} = useTheme();
  // Tabs are equally wide unless the longest label needs the others' space.
  const minWidth = `${
    (useScreenSpace().isNarrow ? 80 : 99) / state.routes.length
  }%`;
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
            role="tab"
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
