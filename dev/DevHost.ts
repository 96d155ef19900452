import type { BackgroundEvent } from '@/domain/backgroundEvent';
import type { Services } from '@/services/Services';

import type { LockDetection } from './screenLock.fake';
import type { StoredValue } from './StoredValue';

/** What the dev entry takes from where it runs: Expo Go on a phone, or a browser. */
export interface DevHost {
  services: Omit<Services, 'billing' | 'screenLock' | 'clock'>;
  lockDetection: LockDetection;
  wallOffsetMs: StoredValue<number>;
  backgroundEvent: StoredValue<BackgroundEvent | null>;
  /** Resolves once every committed write would survive a relaunch. */
  flushDatabase: () => Promise<void>;
  /** Keeps later writes in memory until the next launch. On a phone it does nothing. */
  disableDatabaseSaving: () => Promise<void>;
}
