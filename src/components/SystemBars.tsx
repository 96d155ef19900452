import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from './themeContext';

/** Sets the status bar's text and Android's navigation buttons to contrast with the theme. */
export function SystemBars(): ReactElement {
  const style = useTheme().scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={style} />
      <NavigationBar style={style} />
    </>
  );
}
