import { randomUUID } from 'expo-crypto';

import { createAppLifecycle } from './createAppLifecycle';
import { createDeviceFiles } from './createDeviceFiles';
import { createHaptics } from './createHaptics';
import { createImageCapture } from './createImageCapture';
import { createLocalNotifications } from './createLocalNotifications';
import { createNativeTheme } from './createNativeTheme';
import { createSqliteDatabase } from './createSqliteDatabase';
import { createStoreReview } from './createStoreReview';
import { createSystemClock } from './createSystemClock';
import type { Services } from './Services';

/** The services that also work in Expo Go. This file must not import anything from `modules/`. */
export function createDeviceServices(): Omit<Services, 'billing' | 'screenLock'> {
  return {
    database: createSqliteDatabase(),
    clock: createSystemClock(),
    createUuid: randomUUID,
    lifecycle: createAppLifecycle(),
    notifications: createLocalNotifications(),
    haptics: createHaptics(),
    nativeTheme: createNativeTheme(),
    imageCapture: createImageCapture(),
    files: createDeviceFiles(),
    storeReview: createStoreReview(),
  };
}
