import { createAppRuntime } from '@/state/createAppRuntime';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';
import { buildSubject } from './records';

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Runs the timers that fall due, as a process that is awake does. */
export function runTimers(seconds: number): void {
  jest.advanceTimersByTime(Math.round(seconds * 1000));
}

export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts an app process with no screens, and waits for the reply to its entitlement check. */
export async function launchApp(device: TestDevice) {
  device.simulateForeground();
  const runtime = createAppRuntime(device.services);
  const { stores, actions, startRuntime } = runtime;
  const killProcess = startRuntime();
  await flushPromises();
  return {
    ...actions,
    runtime,
    stores,
    killProcess,
    getPhase: () => stores.session.getState().phase.kind,
    getSettings: () => stores.data.getState().settings,
  };
}

/** Launches the app on a new device, which has the subject "Math" unless `subjects` is given. */
export async function launchNewDevice(options?: TestDeviceOptions) {
  const device = await createTestDevice({ subjects: [buildSubject()], ...options });
  return { device, app: await launchApp(device) };
}

/** Starts a 25-minute session at `NOW_MS` and lets it run for `elapsedSeconds`. */
export async function launchRunningSession(elapsedSeconds = 0, options?: TestDeviceOptions) {
  const { device, app } = await launchNewDevice(options);
  await app.startSession();
  runTimers(elapsedSeconds);
  return { device, app };
}

/** Returns the status of each stored session or, for an abandoned one, its `failReason`. */
export function getOutcomes(device: TestDevice): string[] {
  return device.getSessions().map((session) => session.failReason ?? session.status);
}
