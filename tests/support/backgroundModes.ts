import type { TestDevice } from './createTestDevice';
import { runTimers } from './launchApp';

interface BackgroundMode {
  name: string;
  isAsleep?: boolean;
  elapseTime: (device: TestDevice, seconds: number) => void;
}

/** The ways in which time passes for an app in the background. `seconds` is at least 1. */
export const BACKGROUND_MODES: BackgroundMode[] = [
  {
    name: 'timers running, as on iOS before suspension',
    elapseTime: (_device, seconds) => runTimers(seconds),
  },
  {
    name: 'timers stopped, as on Android',
    elapseTime: (device, seconds) => device.clock.advanceTime(seconds),
  },
  {
    name: 'an overdue tick before the active event',
    elapseTime(device, seconds) {
      device.clock.advanceTime(seconds - 1);
      runTimers(1);
    },
  },
  {
    name: 'the monotonic clock stopped by sleep',
    isAsleep: true,
    elapseTime: (device, seconds) => device.clock.shiftWallClock(seconds),
  },
];
