import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {createContext, useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';

export const FooterHeightContext = createContext(0);

/**
 * The container of every screen. It owns the safe area and keeps `footer`
 * above the keyboard. `hasTabs` marks a screen that contains a tab bar.
 */
const ScreenFrame = ({header, footer, hasTabs = false, children}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  // A tab bar pads itself for the home indicator.
  const bottomInset = isInTabs || hasTabs ? 0 : insets.bottom;
  const isFooterDocked = Boolean(footer) && !isInTabs;
  const footerColors = {
    backgroundColor: isFooterDocked ? colors.surface : colors.background,
    borderColor: isFooterDocked ? colors.border : colors.background,
  };

  return (
    <View style={[styles.fill, {backgroundColor: colors.background}]}>
      <View style={{height: insets.top, backgroundColor: colors.header}} />
      {header}
      <View style={styles.fill}>
        <FooterHeightContext value={footerHeight}>
          {children}
        </FooterHeightContext>
      </View>
      {footer && (
        <KeyboardStickyView
          enabled={isFooterDocked}
          offset={{opened: bottomInset}}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, footerColors]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      <View style={[footerColors, {height: bottomInset}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});

export default ScreenFrame;
