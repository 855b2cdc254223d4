import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '../constants/theme';
import { useRequiredContext } from './useRequiredContext';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = cache.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
}
