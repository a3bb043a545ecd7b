import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from '~theme/colors';

const LIGHT_THEME = {colorScheme: 'light', colors: LIGHT_COLORS};
const DARK_THEME = {colorScheme: 'dark', colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

/** `appearance` is "system", "light" or "dark". */
export const ThemeProvider = ({appearance, children}) => {
  const systemScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);
