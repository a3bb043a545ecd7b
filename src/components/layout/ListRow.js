import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Icon from '~components/base/Icon';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SIZES, SPACING} from '~theme/metrics';

// Below this width at the default text size, `value` wraps under the title.
const MIN_TITLE_WIDTH = 88;

const IconTile = ({icon, color}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.iconTile, {backgroundColor: colors.surfaceMuted}]}>
      <Icon glyph={icon} color={color} />
    </View>
  );
};

/**
 * A row of `icon` or `leading`, `title` over `subtitle`, and the `value`
 * element. With `onPress` it is a control, and takes Touchable's props.
 */
const ListRow = ({
  icon,
  leading,
  title,
  titleColor = 'text',
  titleLineCount,
  subtitle,
  subtitleColor = 'textMuted',
  subtitleLineCount,
  value,
  hasChevron = false,
  style,
  ...touchableProps
}) => {
  const {fontScale} = useWindowDimensions();
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container accessible style={[styles.row, style]} {...touchableProps}>
      {icon ? <IconTile icon={icon} color={titleColor} /> : leading}
      <View style={styles.body}>
        <View style={[styles.titles, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={titleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color={subtitleColor}
              numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {value && <View style={styles.value}>{value}</View>}
      </View>
      {hasChevron && <Icon glyph={ChevronRight} color="textMuted" size={18} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: {flexGrow: 1, flexShrink: 1},
  // Yoga ignores the flexBasis of a row's only flexible child, so this one
  // flexes too.
  value: {flexShrink: 1, alignItems: 'flex-end', maxWidth: '100%'},
});

export default ListRow;
