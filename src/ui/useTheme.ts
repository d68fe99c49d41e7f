import { StyleSheet, useColorScheme } from 'react-native';

import { colorsByScheme, type Colors } from './tokens';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export function useTheme(): Theme {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: colorsByScheme[scheme] };
}

/** Builds one style sheet a colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
