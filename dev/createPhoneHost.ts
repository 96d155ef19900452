import type { BackgroundEvent } from '@/domain/backgroundEvent';
import { createDeviceServices } from '@/services/createDeviceServices';

import type { DevHost } from './DevHost';
import { createMemoryValue } from './StoredValue';

/** The real adapters. Expo Go lacks the two local modules, so it cannot detect a lock. */
export function createPhoneHost(): DevHost {
  return {
    services: createDeviceServices(),
    lockDetection: 'none',
    wallOffsetMs: createMemoryValue(0),
    backgroundEvent: createMemoryValue<BackgroundEvent | null>(null),
    flushDatabase: () => Promise.resolve(),
    disableDatabaseSaving: () => Promise.resolve(),
  };
}
