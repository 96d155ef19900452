import type { BackgroundEvent } from '@/domain/backgroundEvent';
import { createAppLifecycle } from '@/services/createAppLifecycle';

import type { DevHost } from '../DevHost';
import { createFakeNotifications } from '../notifications.fake';
import type { StoredValue } from '../StoredValue';
import { createBrowserFiles } from './createBrowserFiles';
import { createBrowserImageCapture } from './createBrowserImageCapture';
import { openPersistentDatabase } from './openPersistentDatabase';

function createLocalStorageValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return {
    get: () => (JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null) ?? defaultValue,
    set: (value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}

/** Stand-ins for a browser. A page reload is a kill and a relaunch. */
export async function createPreviewHost(): Promise<DevHost> {
  const { database, flushDatabase, disableDatabaseSaving } = await openPersistentDatabase();
  const notifications = createFakeNotifications();
  // The fake forgets its permission on a reload, and Settings would report notifications as off.
  notifications.setPermission('granted');
  return {
    services: {
      database,
      createUuid: () => crypto.randomUUID(),
      lifecycle: createAppLifecycle(),
      notifications,
      haptics: { playLightImpact: () => Promise.resolve() },
      nativeTheme: { setAppearance: () => undefined },
      imageCapture: createBrowserImageCapture(),
      files: createBrowserFiles(),
      storeReview: { requestReview: () => Promise.resolve('unavailable') },
    },
    lockDetection: 'guaranteed',
    wallOffsetMs: createLocalStorageValue('storey.wallOffsetMs', 0),
    backgroundEvent: createLocalStorageValue<BackgroundEvent | null>(
      'storey.backgroundEvent',
      null,
    ),
    flushDatabase,
    disableDatabaseSaving,
  };
}
