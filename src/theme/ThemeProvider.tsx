import {createContext, type PropsWithChildren, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {useAppSelector} from '../hooks/redux';
import {type Colors, darkColors, lightColors} from './tokens';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = {scheme: 'light', colors: lightColors};
const DARK_THEME: Theme = {scheme: 'dark', colors: darkColors};

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({children}: PropsWithChildren) {
  const preference = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
