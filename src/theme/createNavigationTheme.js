import {FONTS} from './typography';

const createNavigationTheme = ({colorScheme, colors}) => ({
  dark: colorScheme === 'dark',
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
  fonts: {
    regular: {fontFamily: FONTS.regular},
    medium: {fontFamily: FONTS.medium},
    bold: {fontFamily: FONTS.semiBold},
    heavy: {fontFamily: FONTS.bold},
  },
});

export default createNavigationTheme;
