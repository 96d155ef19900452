import type { Clock } from './Services';

export function createSystemClock(): Clock {
  return { getSample: () => ({ wallMs: Date.now(), monotonicMs: performance.now() }) };
}
