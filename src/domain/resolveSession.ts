import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { BackgroundEvent } from './backgroundEvent';
import { clamp } from './clamp';
import type { FailReason, Session, SessionOutcome } from './session';
import { getClockSetbackMs, SECOND_MS, type ClockSample } from './time';

export const GRACE_PERIOD_MS = 20 * SECOND_MS;

/** JavaScript and native code timestamp one transition to the background at most this far apart. */
const TRANSITION_TOLERANCE_MS = 2 * SECOND_MS;

export type ResolveTrigger = 'tick' | 'background' | 'foreground' | 'give_up' | 'launch';

export interface SessionObservation {
  trigger: ResolveTrigger;
  isInForeground: boolean;
  sample: ClockSample;
  /** The latest earlier sample taken in the foreground or on leaving it. At launch, `sample`. */
  previousSample: ClockSample;
  backgroundEvent: BackgroundEvent | null;
}

export type SessionResolution =
  { status: 'running'; lastBackgroundedAt: number | null } | SessionOutcome;

/** A tolerated setback just after the start makes the wall clock read before `startedAt`. */
function isBeforeSession(session: Session, timeMs: number): boolean {
  return differenceInMilliseconds(session.startedAt, timeMs) > GRACE_PERIOD_MS;
}

/** Returns the native record, unless it belongs to a time before the session. */
function getSessionBackgroundEvent(
  session: Session,
  backgroundEvent: BackgroundEvent | null,
): BackgroundEvent | null {
  return backgroundEvent && !isBeforeSession(session, backgroundEvent.backgroundedAt)
    ? backgroundEvent
    : null;
}

/** Returns when the user left the app, or null if they did not leave or only locked the screen. */
function getLeftAt(session: Session, observation: SessionObservation): number | null {
  const { lastBackgroundedAt } = session;
  const event = getSessionBackgroundEvent(session, observation.backgroundEvent);

  if (event === null) {
    const isLeaving = observation.trigger === 'background';
    return lastBackgroundedAt ?? (isLeaving ? observation.sample.wallMs : null);
  }
  if (!event.isScreenLocked) {
    return lastBackgroundedAt ?? event.backgroundedAt;
  }
  // A lock excuses only the background period that it started.
  const hasLeftEarlier =
    lastBackgroundedAt !== null &&
    event.backgroundedAt - lastBackgroundedAt > TRANSITION_TOLERANCE_MS;
  return hasLeftEarlier ? lastBackgroundedAt : null;
}

/** Returns whether an absence from `leftAt` onwards still lets the session complete. */
export function isEndWithinGracePeriod(session: Session, leftAt: number): boolean {
  return differenceInMilliseconds(session.endsAt, leftAt) <= GRACE_PERIOD_MS;
}

function isEndEarned(session: Session, leftAt: number | null, trigger: ResolveTrigger): boolean {
  if (leftAt === null) return true;
  // The killed-app rule excludes the boundary; the grace period of a live app includes it.
  return trigger === 'launch'
    ? differenceInMilliseconds(session.endsAt, leftAt) < GRACE_PERIOD_MS
    : isEndWithinGracePeriod(session, leftAt);
}

/**
 * Decides what becomes of a running session. Elapsed time is resolved first, so an end that was
 * already earned beats a give-up, a clock change and a kill.
 */
export function resolveSession(
  session: Session,
  observation: SessionObservation,
): SessionResolution {
  const { trigger, sample, previousSample, isInForeground } = observation;
  const clockSetbackMs = getClockSetbackMs(previousSample, sample);
  // What the wall clock would read had it not been set back.
  const nowMs = sample.wallMs + clockSetbackMs;
  const leftAt = getLeftAt(session, observation);

  const abandonSession = (failReason: FailReason): SessionOutcome => ({
    status: 'abandoned',
    failReason,
    endedAt: clamp(nowMs, session.startedAt, session.endsAt),
  });

  if (nowMs >= session.endsAt && isEndEarned(session, leftAt, trigger)) {
    return { status: 'completed', failReason: null, endedAt: session.endsAt };
  }
  if (trigger === 'launch') return abandonSession('killed');
  if (clockSetbackMs > GRACE_PERIOD_MS || isBeforeSession(session, sample.wallMs)) {
    return abandonSession('left_app');
  }
  if (leftAt !== null && differenceInMilliseconds(nowMs, leftAt) > GRACE_PERIOD_MS) {
    return abandonSession('left_app');
  }
  if (trigger === 'give_up') return abandonSession('gave_up');
  return { status: 'running', lastBackgroundedAt: isInForeground ? null : leftAt };
}
