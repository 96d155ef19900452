import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { AppProvider } from '@/features/shell/AppProvider';
import type { CreateServices } from '@/services/Services';
import { ignoreRejection } from '@/state/bestEffort';

/** Both entry points call this. `Wrapper` lets the dev entry put its own shell around the app. */
export function registerApp(
  createServices: CreateServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  // A custom entry skips the router's own hold. AppProvider releases this one.
  ignoreRejection(preventAutoHideAsync());
  const routes = require.context('./app');

  registerRootComponent(function App(): ReactElement {
    return (
      <Wrapper>
        <AppProvider createServices={createServices}>
          <ExpoRoot context={routes} />
        </AppProvider>
      </Wrapper>
    );
  });
}
