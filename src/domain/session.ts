import { clamp } from './clamp';
import type { Material } from './material';
import type { MonthKey } from './monthKey';

export const FAIL_REASONS = ['left_app', 'gave_up', 'killed'] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

export type FinalStatus = 'completed' | 'abandoned';

export interface Session {
  id: string;
  subjectId: string;
  plannedSeconds: number;
  startedAt: number;
  endsAt: number;
  endedAt: number | null;
  status: 'running' | FinalStatus;
  failReason: FailReason | null;
  lastBackgroundedAt: number | null;
  monthKey: MonthKey;
  material: Material;
}

export type SessionOutcome =
  | { status: 'completed'; failReason: null; endedAt: number }
  | { status: 'abandoned'; failReason: FailReason; endedAt: number };

/** A finished session as a tower shows it: a block when completed, a gap when abandoned. */
export interface FinishedSession {
  id: string;
  subjectId: string;
  colorHex: string;
  plannedSeconds: number;
  startedAt: number;
  status: FinalStatus;
  monthKey: MonthKey;
  material: Material;
}

export function getRemainingMs(session: Session, nowMs: number): number {
  return clamp(session.endsAt - nowMs, 0, session.endsAt - session.startedAt);
}

/** Returns elapsed time over planned time, from 0 to 1. */
export function getProgress(session: Session, nowMs: number): number {
  return 1 - getRemainingMs(session, nowMs) / (session.endsAt - session.startedAt);
}
