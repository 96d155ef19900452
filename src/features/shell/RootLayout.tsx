import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SystemBars } from '@/components/SystemBars';
import { useTheme } from '@/components/themeContext';
import { ToastProvider } from '@/components/ToastProvider';

import { SessionRedirect } from './SessionRedirect';

const SHEET_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootLayout(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.background,
      border: colors.border,
    },
  };
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={navigationTheme}>
        <SystemBars />
        <ToastProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen
              name="session"
              dangerouslySingular
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="subject/new" options={SHEET_OPTIONS} />
            <Stack.Screen name="subject/[id]" options={SHEET_OPTIONS} />
            <Stack.Screen name="share" options={SHEET_OPTIONS} />
            <Stack.Screen name="paywall" options={SHEET_OPTIONS} />
          </Stack>
          <SessionRedirect />
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
