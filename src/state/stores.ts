import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectEntitlement } from '@/data/entitlementRepository';
import { selectSettings } from '@/data/settingsRepository';
import type { Entitlement } from '@/domain/entitlement';
import type { MonthKey } from '@/domain/monthKey';
import type { Session, SessionOutcome } from '@/domain/session';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/Services';

export interface ClockState {
  /** The wall clock at the latest tick. Select a coarser value, or the component renders each second. */
  nowMs: number;
  isInForeground: boolean;
}

export interface DataState {
  /** Increments after each write to subjects or finished sessions, so that query hooks read again. */
  dataVersion: number;
  settings: Settings;
}

export type SessionPhase =
  | { kind: 'idle' }
  /** Waiting for the notification permission, or for the app to be active. No row exists yet. */
  | { kind: 'starting' }
  | { kind: 'running'; session: Session }
  /** The outcome is decided, but its write failed. */
  | { kind: 'unsaved'; session: Session; outcome: SessionOutcome }
  /** The outcome is committed, and the Session screen is showing it. */
  | { kind: 'ended'; session: Session; outcome: SessionOutcome };

export interface EndedSession {
  session: Session;
  outcome: SessionOutcome;
  /** The current month when the outcome was saved. */
  resolvedMonthKey: MonthKey;
}

export interface SessionState {
  phase: SessionPhase;
  /** The latest session to end, until its note on Tower is dismissed or another session starts. */
  lastEnded: EndedSession | null;
}

export interface ProState {
  entitlement: Entitlement;
}

export interface Stores {
  clock: StoreApi<ClockState>;
  data: StoreApi<DataState>;
  session: StoreApi<SessionState>;
  pro: StoreApi<ProState>;
}

/** What every group of actions is created from. */
export interface ActionContext {
  services: Services;
  stores: Stores;
}

export function createStores({ database, clock, lifecycle }: Services): Stores {
  return {
    clock: createStore<ClockState>(() => ({
      nowMs: clock.getSample().wallMs,
      isInForeground: lifecycle.getState() !== 'background',
    })),
    data: createStore<DataState>(() => ({ dataVersion: 0, settings: selectSettings(database) })),
    session: createStore<SessionState>(() => ({ phase: { kind: 'idle' }, lastEnded: null })),
    pro: createStore<ProState>(() => ({ entitlement: selectEntitlement(database) })),
  };
}
