import { MINUTE_MS, MINUTE_SECONDS, SECOND_MS } from './time';

const OFFER_WINDOW_MS = 5 * MINUTE_MS;
const SHORT_BREAK_SECONDS = 5 * MINUTE_SECONDS;
const LONG_BREAK_SECONDS = 15 * MINUTE_SECONDS;
const BLOCKS_PER_LONG_BREAK = 4;

/** A difference below this is jitter between the two clocks, not a change of the wall clock. */
const CLOCK_JITTER_MS = SECOND_MS;

/** A session can complete slightly before the wall clock reads `endedAt`, if that was corrected. */
export function isBreakOfferOpen(sessionEndedAt: number, nowMs: number): boolean {
  const elapsedMs = nowMs - sessionEndedAt;
  return elapsedMs >= -CLOCK_JITTER_MS && elapsedMs < OFFER_WINDOW_MS;
}

export function getBreakSeconds(dayBlockCount: number): number {
  return dayBlockCount % BLOCKS_PER_LONG_BREAK === 0 ? LONG_BREAK_SECONDS : SHORT_BREAK_SECONDS;
}

export interface RunningBreak {
  endsAt: number;
  lengthSeconds: number;
}

export type BreakResolution =
  | { status: 'running'; endsAt: number }
  | { status: 'elapsed' }
  /** The clock was set back while the app was closed, so the time left is unknown. */
  | { status: 'invalid' };

/** The end moves back with the wall clock, so a break never outlasts its length. */
export function resolveBreak(
  runningBreak: RunningBreak,
  nowMs: number,
  clockSetbackMs: number,
): BreakResolution {
  const endsAt = runningBreak.endsAt - (clockSetbackMs >= CLOCK_JITTER_MS ? clockSetbackMs : 0);
  const remainingMs = endsAt - nowMs;
  if (remainingMs <= 0) return { status: 'elapsed' };
  if (remainingMs > runningBreak.lengthSeconds * SECOND_MS + CLOCK_JITTER_MS) {
    return { status: 'invalid' };
  }
  return { status: 'running', endsAt };
}
