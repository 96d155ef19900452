import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { hasProAccess, type PlanPeriod } from '@/domain/entitlement';
import { getMonthKey, type MonthKey } from '@/domain/monthKey';
import type { Settings } from '@/domain/settings';

import { runOrDefault } from './bestEffort';
import { useRuntime, useServices } from './runtimeContext';
import type { SessionState } from './stores';

/** Renders again only when the selected value changes, so `select` must return a primitive. */
export function useClock<Value>(select: (nowMs: number) => Value): Value {
  return useStore(useRuntime().stores.clock, (state) => select(state.nowMs));
}

export function useIsInForeground(): boolean {
  return useStore(useRuntime().stores.clock, (state) => state.isInForeground);
}

export function useTodayStartMs(): number {
  return useClock((nowMs) => startOfDay(nowMs).getTime());
}

export function useCurrentMonthKey(): MonthKey {
  return getMonthKey(useTodayStartMs());
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().stores.data, (state) => state.settings[key]);
}

export function useSessionState<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useRuntime().stores.session, select);
}

/** Returns the plan while Pro is active, else null. It follows the cache's expiry. */
export function useActivePlan(): PlanPeriod | null {
  const { pro, clock } = useRuntime().stores;
  return useSyncExternalStore(
    (onChange) => {
      const subscriptions = [pro.subscribe(onChange), clock.subscribe(onChange)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    () => {
      const { entitlement } = pro.getState();
      return hasProAccess(entitlement, clock.getState().nowMs) ? entitlement.plan : null;
    },
  );
}

export function useIsPro(): boolean {
  return useActivePlan() !== null;
}

/** Read again on each lifecycle change, as the user can set or remove a passcode meanwhile. */
export function useCanDetectScreenLock(): boolean {
  const { screenLock, lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, () =>
    runOrDefault(screenLock.canDetectScreenLock, false),
  );
}

/** The screen may go to sleep during a session only where the lock that follows will be detected. */
export function useCanAllowScreenSleep(): boolean {
  const { screenLock } = useServices();
  const canDetectScreenLock = useCanDetectScreenLock();
  const hasDetectedScreenLock = useSetting('hasDetectedScreenLock');
  return canDetectScreenLock && (screenLock.isDetectionGuaranteed || hasDetectedScreenLock);
}
