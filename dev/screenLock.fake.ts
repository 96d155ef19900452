import type { BackgroundEvent } from '@/domain/backgroundEvent';
import type { Clock, Lifecycle, ScreenLock } from '@/services/Services';

import { createListenerSet } from './createListenerSet';
import { createMemoryValue } from './StoredValue';

/** `guaranteed` behaves as Android, `possible` as an iPhone with a passcode, `none` as one without. */
export type LockDetection = 'guaranteed' | 'possible' | 'none';

export interface FakeScreenLock extends ScreenLock {
  /** Stores the record of a transition to the background, as native code does first. */
  recordBackgroundEvent: () => void;
  /** Makes the record final and tells the app. */
  settleBackgroundEvent: (isScreenLocked: boolean) => void;
}

export function createFakeScreenLock(
  clock: Clock,
  lifecycle: Lifecycle,
  detection: LockDetection,
  storedEvent = createMemoryValue<BackgroundEvent | null>(null),
): FakeScreenLock {
  const listeners = createListenerSet();
  return {
    canDetectScreenLock: () => detection !== 'none',
    isDetectionGuaranteed: detection === 'guaranteed',
    getBackgroundEvent: storedEvent.get,
    subscribe: listeners.subscribe,
    clearBackgroundEvent(backgroundedAt) {
      const isCurrent = storedEvent.get()?.backgroundedAt === backgroundedAt;
      if (isCurrent && lifecycle.getState() !== 'background') storedEvent.set(null);
    },
    recordBackgroundEvent() {
      storedEvent.set({ backgroundedAt: clock.getSample().wallMs, isScreenLocked: false });
    },
    settleBackgroundEvent(isScreenLocked) {
      const event = storedEvent.get();
      if (!event) return;
      storedEvent.set({ ...event, isScreenLocked: isScreenLocked && detection !== 'none' });
      listeners.emit();
    },
  };
}
