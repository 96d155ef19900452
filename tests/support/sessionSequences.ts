import * as fc from 'fast-check';

import type { Session } from '@/domain/session';

import { BACKGROUND_MODES } from './backgroundModes';
import { flushPromises, launchApp, launchNewDevice, runTimers } from './launchApp';

const eventArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant('start') },
  { weight: 4, arbitrary: fc.constant('foreground') },
  { weight: 3, arbitrary: fc.constant('background') },
  { weight: 2, arbitrary: fc.constant('lock') },
  { weight: 2, arbitrary: fc.constantFrom('kill', 'give_up', 'change_clock') },
);

/** Each step is an event and then a wait. Sessions last 60 s, so that many reach their end. */
export const sequenceArbitrary = fc.array(
  fc.record({
    event: eventArbitrary,
    clockShiftSeconds: fc.constantFrom(-3600, -21, -20, -5, 5, 3600),
    waitSeconds: fc.constantFrom(1, 5, 10, 19, 20, 20.001, 21, 40, 60, 90),
    backgroundMode: fc.constantFrom(...BACKGROUND_MODES),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

type Step = (typeof sequenceArbitrary extends fc.Arbitrary<infer Steps> ? Steps : never)[number];

interface Absence {
  sessionId: string;
  remainingMs: number;
  elapsedMs: number;
  hasSetback?: boolean;
  hasSleep?: boolean;
}

interface Snapshot {
  sessions: Session[];
  storedCompletedSeconds: number;
}

interface SequenceResult {
  /** The database after each step. */
  snapshots: Snapshot[];
  sessions: Session[];
  /** The sessions that the user stayed away from for more than 20 s before their end. */
  graceExceededSessionIds: Set<string>;
}

/** Plays the steps on a new device. It tracks absences itself, without the app's rules. */
export async function runSequence(steps: Step[]): Promise<SequenceResult> {
  const { device, app: firstApp } = await launchNewDevice({ isPro: true });
  firstApp.savePreferences({ lastLengthSeconds: 60 });
  let app: typeof firstApp | null = firstApp;
  let absence: Absence | null = null;
  const graceExceededSessionIds = new Set<string>();
  const snapshots: Snapshot[] = [];
  const isActive = () => device.lifecycle.getState() === 'active';

  function leaveApp() {
    const session = device.getSessions().find(({ status }) => status === 'running');
    if (session && isActive()) {
      const remainingMs = session.endsAt - device.clock.getSample().wallMs;
      absence = { sessionId: session.id, remainingMs, elapsedMs: 0 };
    }
    device.simulateBackground();
  }

  async function returnToApp() {
    absence = null;
    device.simulateForeground();
    app ??= await launchApp(device);
    return app;
  }

  async function applyEvent({ event, clockShiftSeconds }: Step) {
    switch (event) {
      case 'start': {
        const { closeEndedSession, startSession } = await returnToApp();
        closeEndedSession();
        return startSession();
      }
      case 'foreground':
        return returnToApp();
      case 'background':
        return leaveApp();
      case 'lock':
        return device.simulateScreenLock();
      case 'give_up':
        return (await returnToApp()).giveUpSession();
      case 'change_clock':
        if (absence && clockShiftSeconds < 0) absence.hasSetback = true;
        return device.clock.shiftWallClock(clockShiftSeconds);
      case 'kill':
        app?.killProcess();
        app = null;
        return leaveApp();
    }
  }

  function elapseTime({ waitSeconds, backgroundMode }: Step) {
    if (isActive()) runTimers(waitSeconds);
    else backgroundMode.elapseTime(device, waitSeconds);
    if (!absence) return;
    absence.elapsedMs += waitSeconds * 1000;
    absence.hasSleep ||= backgroundMode.isAsleep;
    if (absence.hasSetback && absence.hasSleep) {
      // A setback can cancel out time asleep, and then neither clock shows the absence.
      graceExceededSessionIds.delete(absence.sessionId);
    } else if (Math.min(absence.elapsedMs, absence.remainingMs) > 20_000) {
      graceExceededSessionIds.add(absence.sessionId);
    }
  }

  for (const step of steps) {
    await applyEvent(step);
    await flushPromises();
    elapseTime(step);
    const [{ seconds }] = device.database.query<{ seconds: number }>(
      'SELECT total(completed_seconds) AS seconds FROM month_totals',
    );
    snapshots.push({ sessions: device.getSessions(), storedCompletedSeconds: seconds });
  }
  return { snapshots, sessions: device.getSessions(), graceExceededSessionIds };
}
