import type { FakeLifecycle } from './lifecycle.fake';
import type { FakeScreenLock } from './screenLock.fake';

export interface LifecycleSimulator {
  simulateBackground: () => void;
  simulateScreenLock: () => void;
  simulateForeground: () => void;
}

/** Sends lifecycle events in an iPhone's order, where a lock is known only after `background`. */
export function createLifecycleSimulator(
  lifecycle: FakeLifecycle,
  screenLock: FakeScreenLock,
): LifecycleSimulator {
  function enterBackground(isScreenLocked: boolean): void {
    if (lifecycle.getState() === 'background') return;
    lifecycle.setState('inactive');
    screenLock.recordBackgroundEvent();
    lifecycle.setState('background');
    screenLock.settleBackgroundEvent(isScreenLocked);
  }

  return {
    simulateBackground: () => enterBackground(false),
    simulateScreenLock: () => enterBackground(true),
    simulateForeground: () => lifecycle.setState('active'),
  };
}
