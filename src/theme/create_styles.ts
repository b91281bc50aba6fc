import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme, useTheme } from './theme';

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create<Styles>(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
