import {StyleSheet} from 'react-native';
import {useTheme} from './ThemeProvider';
import {type Colors, darkColors, lightColors} from './tokens';

/** Builds a style sheet per color scheme, and returns the hook that picks the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
