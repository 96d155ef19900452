export const SECOND_MS = 1000;
export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const MINUTE_MS = MINUTE_SECONDS * SECOND_MS;
export const DAY_MS = 24 * HOUR_SECONDS * SECOND_MS;

/** Both device clocks, read at one instant. */
export interface ClockSample {
  wallMs: number;
  monotonicMs: number;
}

/**
 * Returns how far the wall clock was set back between two samples. The monotonic clock stops while
 * the device sleeps, so a wall clock that runs ahead of it proves nothing and yields 0.
 */
export function getClockSetbackMs(previous: ClockSample, current: ClockSample): number {
  const monotonicDeltaMs = current.monotonicMs - previous.monotonicMs;
  const wallDeltaMs = current.wallMs - previous.wallMs;
  return Math.max(0, Math.round(monotonicDeltaMs - wallDeltaMs));
}
