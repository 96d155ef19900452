import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import type { Services } from '@/services/Services';

import { createDevEnvironment, type DevEnvironment } from './createDevEnvironment';
import type { DevHost } from './DevHost';
import { DevShell } from './DevShell';
import { useDevStore } from './devStore';

let environment: DevEnvironment | undefined;

// Each host imports libraries that do not load on the other's platform.
async function createHost(): Promise<DevHost> {
  if (Platform.OS === 'web')
    return (await import('./preview/createPreviewHost')).createPreviewHost();
  return (await import('./createPhoneHost')).createPhoneHost();
}

function restartApp(): void {
  useDevStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
}

async function createDevServices(): Promise<Services> {
  environment ??= createDevEnvironment(await createHost(), restartApp);
  Object.assign(globalThis, { devControls: environment.controls });
  useDevStore.setState({ controls: environment.controls });
  return environment.services;
}

registerApp(createDevServices, DevShell);
