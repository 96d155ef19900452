import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Appearance } from '@/domain/settings';

import { THEMES, type Theme } from './theme';

/** `system` follows the device. Session and the share frame provide `dark`. */
export const AppearanceContext = createContext<Appearance>('system');

export function useTheme(): Theme {
  const appearance = use(AppearanceContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[appearance === 'system' ? systemScheme : appearance];
}

/** Builds a style sheet for each theme and returns the hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useThemedStyles() {
    return sheets[useTheme().scheme];
  };
}
