import { SECOND_MS } from '@/domain/time';
import type { Clock } from '@/services/Services';

import { createMemoryValue } from './StoredValue';

export interface FakeClock extends Clock {
  /** Moves both clocks forward. The app's next tick sees it. */
  advanceTime: (seconds: number) => void;
  /** Moves the wall clock alone, in either direction. */
  shiftWallClock: (seconds: number) => void;
}

/** The system clocks plus an offset, so time keeps passing, by Jest's fake timers too. */
export function createFakeClock(wallOffsetMs = createMemoryValue(0)): FakeClock {
  let monotonicOffsetMs = 0;

  function shiftWallClock(seconds: number): void {
    wallOffsetMs.set(wallOffsetMs.get() + Math.round(seconds * SECOND_MS));
  }

  return {
    getSample: () => ({
      wallMs: Date.now() + wallOffsetMs.get(),
      monotonicMs: performance.now() + monotonicOffsetMs,
    }),
    shiftWallClock,
    advanceTime(seconds) {
      shiftWallClock(seconds);
      monotonicOffsetMs += Math.round(seconds * SECOND_MS);
    },
  };
}
