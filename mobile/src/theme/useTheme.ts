import { memoize } from '@sunrafter/shared/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { size, themes, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(themes.dark);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for styles that depend on the theme. They are built once for each theme. */
export function themedStyles<S extends StyleSheet.NamedStyles<S>>(build: (theme: Theme) => S): () => S {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

export const useIsDesktop = (): boolean => useWindowDimensions().width >= size.desktop;
