import { createTestDevice } from '../../../tests/support/createTestDevice';
import {
  getOutcomes,
  launchApp,
  launchNewDevice,
  launchRunningSession,
  runTimers,
} from '../../../tests/support/launchApp';
import { buildSubject } from '../../../tests/support/records';

const ONE_BLOCK = [{ completed_seconds: 1500, block_count: 1, gap_count: 0 }];
const ONE_GAP = [{ completed_seconds: 0, block_count: 0, gap_count: 1 }];

/** What follows Start in a session with a short absence and a lock. */
const STEPS = {
  study: () => runTimers(60),
  leave: (device) => device.simulateBackground(),
  waitInBackground: () => runTimers(10),
  enterForeground: (device) => device.simulateForeground(),
  lock: (device) => device.simulateScreenLock(),
  stayLocked: () => runTimers(600),
  unlock: (device) => device.simulateForeground(),
  reachLastSecond: () => runTimers(829),
  reachEnd: () => runTimers(1),
};

function runSteps(device, lastStepName = 'reachEnd') {
  for (const [name, runStep] of Object.entries(STEPS)) {
    runStep(device);
    if (name === lastStepName) return;
  }
}

function queryTotals(device) {
  return device.database.query(
    'SELECT completed_seconds, block_count, gap_count FROM month_totals',
  );
}

describe('a failed database write', () => {
  const WRITE_COUNT = 9;
  const ORDINALS = Array.from({ length: WRITE_COUNT }, (_, index) => index + 1);

  async function runSessionWithFailure(ordinal) {
    const { device, app } = await launchNewDevice();
    device.database.failWrites({ ordinal, count: 1 });
    // After a failed Start, the user taps it again.
    await app.startSession().catch(app.startSession);
    runSteps(device);
    return { device, app };
  }

  it('is injected into every write of the session', async () => {
    const { device, app } = await launchNewDevice();
    const initialWriteCount = device.database.getWriteCount();

    await app.startSession();
    runSteps(device);

    expect(device.database.getWriteCount() - initialWriteCount).toBe(WRITE_COUNT);
  });

  it.each(ORDINALS)('leaves one block after a retry, as write %i', async (ordinal) => {
    const { device, app } = await runSessionWithFailure(ordinal);

    app.retryOutcomeWrite();

    expect(queryTotals(device)).toEqual(ONE_BLOCK);
  });

  it.each(ORDINALS)('leaves one block after a relaunch, as write %i', async (ordinal) => {
    const { device, app } = await runSessionWithFailure(ordinal);
    app.killProcess();

    await launchApp(device);

    expect(queryTotals(device)).toEqual(ONE_BLOCK);
  });

  it('does not stop the timer when every write fails until the end', async () => {
    const { device, app } = await launchRunningSession();
    device.database.failWrites();
    runSteps(device);
    device.database.restoreWrites();

    app.retryOutcomeWrite();

    expect(queryTotals(device)).toEqual(ONE_BLOCK);
  });

  it('is saved on leaving the app, before a lock and a kill could make it a block', async () => {
    const { device, app } = await launchRunningSession(60);
    device.database.failWrites();
    app.giveUpSession();
    device.database.restoreWrites();

    device.simulateScreenLock();
    app.killProcess();
    device.clock.advanceTime(3600);
    device.simulateForeground();
    await launchApp(device);

    expect(queryTotals(device)).toEqual(ONE_GAP);
  });

  it('does not turn an absence into a block', async () => {
    const { device, app } = await launchRunningSession(60);
    device.database.failWrites();
    device.simulateBackground();
    runTimers(1800);
    device.simulateForeground();
    app.killProcess();
    device.database.restoreWrites();

    await launchApp(device);

    expect(queryTotals(device)).toEqual(ONE_GAP);
  });
});

describe('a force-quit and a launch an hour later', () => {
  it.each([
    ['study', ONE_GAP],
    ['leave', ONE_GAP],
    ['waitInBackground', ONE_GAP],
    ['enterForeground', ONE_GAP],
    ['lock', ONE_BLOCK],
    ['stayLocked', ONE_BLOCK],
    ['unlock', ONE_GAP],
    ['reachLastSecond', ONE_BLOCK],
    ['reachEnd', ONE_BLOCK],
  ])('after step %s leave %j', async (stepName, expected) => {
    const { device, app } = await launchRunningSession();
    runSteps(device, stepName);
    app.killProcess();
    device.simulateBackground();
    runTimers(3600);

    await launchApp(device);

    expect(queryTotals(device)).toEqual(expected);
  });
});

// Jest fails a test during which a rejection goes unhandled.
describe.each([
  ['rejects', () => Promise.reject(new Error('Service failure'))],
  ['hangs', () => new Promise(() => {})],
])('a service call that %s', (_name, failingCall) => {
  it.each([
    ['notifications', 'requestPermission'],
    ['notifications', 'schedule'],
    ['notifications', 'cancel'],
    ['notifications', 'playSound'],
    ['billing', 'getEntitlement'],
    ['files', 'deleteExportedFiles'],
  ])('does not stop the timer: %s.%s', async (service, method) => {
    const device = await createTestDevice({ subjects: [buildSubject()] });
    let callCount = 0;
    device.services[service][method] = () => {
      callCount += 1;
      return failingCall();
    };
    const app = await launchApp(device);

    app.startSession();
    await jest.advanceTimersByTimeAsync(2000);
    runSteps(device);
    await jest.advanceTimersByTimeAsync(2000);

    expect(callCount).toBeGreaterThan(0);
    expect(queryTotals(device)).toEqual(ONE_BLOCK);
  });
});

describe.each(['getBackgroundEvent', 'clearBackgroundEvent'])(
  'screenLock.%s throwing',
  (method) => {
    it.each([
      [10, 'completed'],
      [30, 'left_app'],
    ])('still resolves an absence of %d s to %s', async (awaySeconds, expected) => {
      const { device } = await launchRunningSession(60);
      device.screenLock[method] = () => {
        throw new Error('Native module failure');
      };

      device.simulateBackground();
      runTimers(awaySeconds);
      device.simulateForeground();
      runTimers(1500);

      expect(getOutcomes(device)).toEqual([expected]);
    });
  },
);
