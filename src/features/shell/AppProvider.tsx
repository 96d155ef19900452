import rubikBold from '@assets/fonts/Rubik-Bold.ttf';
import rubikMedium from '@assets/fonts/Rubik-Medium.ttf';
import rubikRegular from '@assets/fonts/Rubik-Regular.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useDeferredValue, useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { fonts } from '@/components/theme';
import { AppearanceContext } from '@/components/themeContext';
import { strings } from '@/i18n/strings';
import type { CreateServices } from '@/services/Services';
import { RuntimeContext, useServices } from '@/state/runtimeContext';
import { useSetting } from '@/state/storeHooks';
import { useRuntimeLoader } from '@/state/useRuntimeLoader';

import { ErrorScreen } from './ErrorScreen';

const FONT_SOURCES = {
  [fonts.regular]: rubikRegular,
  [fonts.medium]: rubikMedium,
  [fonts.bold]: rubikBold,
  ...Ionicons.font,
};

function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { nativeTheme } = useServices();
  // A new theme renders every screen, so the tap that chose it is answered first.
  const appearance = useDeferredValue(useSetting('appearance'));
  useEffect(() => nativeTheme.setAppearance(appearance), [nativeTheme, appearance]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

interface AppProviderProps extends PropsWithChildren {
  createServices: CreateServices;
}

/** Holds the splash screen until the fonts and the database are ready. */
export function AppProvider({ createServices, children }: AppProviderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { launchState, retryLaunch } = useRuntimeLoader(createServices);
  // The system font stands in for one that fails to load.
  const isReady = (areFontsLoaded || fontError !== null) && launchState.kind !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (launchState.kind === 'failed') {
    return (
      <ErrorScreen
        {...strings.errors[launchState.failure]}
        actionLabel={strings.common.tryAgain}
        onAction={retryLaunch}
      />
    );
  }
  return (
    <RuntimeContext value={launchState.runtime}>
      <AppearanceProvider>{children}</AppearanceProvider>
    </RuntimeContext>
  );
}
