import { BACKGROUND_MODES } from '../../../tests/support/backgroundModes';
import {
  getOutcomes,
  launchNewDevice,
  launchRunningSession,
  runTimers,
} from '../../../tests/support/launchApp';
import { NOW_MS } from '../../../tests/support/records';

describe('in the foreground', () => {
  it.each([
    [1499.999, 'running'],
    [1500, 'completed'],
  ])('a session is, after %d s, %s', async (elapsedSeconds, expected) => {
    const { device } = await launchRunningSession(elapsedSeconds);

    expect(getOutcomes(device)).toEqual([expected]);
  });

  it('completes on time when it started between two ticks', async () => {
    const { device, app } = await launchNewDevice();
    runTimers(0.4);

    await app.startSession();
    runTimers(1500);

    expect(getOutcomes(device)).toEqual(['completed']);
  });

  it('commits the completion before it publishes the ended phase', async () => {
    const { device, app } = await launchRunningSession();
    const observations = [];
    app.stores.session.subscribe(({ phase }) => {
      observations.push([phase.kind, ...getOutcomes(device)]);
    });

    runTimers(1500);

    expect(observations).toEqual([['ended', 'completed']]);
  });

  it('leaves a gap on Give up', async () => {
    const { device, app } = await launchRunningSession(60);

    app.giveUpSession();

    expect(device.getSessions()).toMatchObject([
      { status: 'abandoned', failReason: 'gave_up', endedAt: NOW_MS + 60_000 },
    ]);
  });

  it('continues through any time in the iOS inactive state', async () => {
    const { device } = await launchRunningSession(60);

    device.lifecycle.setState('inactive');
    runTimers(600);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual(['running']);
  });

  it.each([
    ['tick', 'foreground', 'giveUp'],
    ['foreground', 'giveUp', 'tick'],
    ['giveUp', 'tick', 'foreground'],
  ])('completes once when %s, %s and %s all follow the end', async (...eventNames) => {
    const { device, app } = await launchRunningSession(1490);
    const events = {
      tick: () => runTimers(1),
      foreground: device.simulateForeground,
      giveUp: app.giveUpSession,
    };
    device.simulateBackground();
    device.clock.advanceTime(10.2);

    eventNames.forEach((name) => events[name]());

    expect(device.database.query('SELECT block_count, gap_count FROM month_totals')).toEqual([
      { block_count: 1, gap_count: 0 },
    ]);
  });
});

describe.each(BACKGROUND_MODES)('in the background with $name', ({ elapseTime }) => {
  it.each([
    [60, 20, 'running'],
    [60, 20.001, 'left_app'],
    [1490, 3600, 'completed'],
    [1480, 3600, 'completed'],
    [1479.999, 3600, 'left_app'],
    [1470, 90, 'left_app'],
  ])('leaving at %d s for %d s gives %s', async (leftAtSeconds, awaySeconds, expected) => {
    const { device } = await launchRunningSession(leftAtSeconds);

    device.simulateBackground();
    elapseTime(device, awaySeconds);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual([expected]);
  });

  it('gives each absence its own grace period', async () => {
    const { device } = await launchRunningSession(60);

    for (const awaySeconds of [15, 15]) {
      device.simulateBackground();
      elapseTime(device, awaySeconds);
      device.simulateForeground();
    }

    expect(device.getSessions()).toMatchObject([{ status: 'running', lastBackgroundedAt: null }]);
  });

  it('does not let a lock right after the return excuse the absence', async () => {
    const { device } = await launchRunningSession(60);
    device.simulateBackground();
    elapseTime(device, 540);

    // The native record of the lock is stored before JavaScript handles the return.
    device.screenLock.recordBackgroundEvent();
    device.screenLock.settleBackgroundEvent(true);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual(['left_app']);
  });

  it.each([
    [540, 'running'],
    [1740, 'completed'],
  ])('a lock at 60 s for %d s gives %s', async (lockedSeconds, expected) => {
    const { device } = await launchRunningSession(60);

    device.simulateScreenLock();
    elapseTime(device, lockedSeconds);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual([expected]);
  });

  it('continues after a lock that is detected 15 s late', async () => {
    const { device } = await launchRunningSession(60);

    device.screenLock.recordBackgroundEvent();
    device.lifecycle.setState('background');
    elapseTime(device, 15);
    device.screenLock.settleBackgroundEvent(true);
    elapseTime(device, 525);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual(['running']);
  });

  it('continues after a lock that is known before the background event', async () => {
    const { device } = await launchRunningSession(60, { lockDetection: 'guaranteed' });

    device.screenLock.recordBackgroundEvent();
    device.screenLock.getBackgroundEvent().isScreenLocked = true;
    device.lifecycle.setState('background');
    elapseTime(device, 540);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual(['running']);
  });

  it('counts a lock as leaving where it cannot be detected', async () => {
    const { device } = await launchRunningSession(60, { lockDetection: 'none' });

    device.simulateScreenLock();
    elapseTime(device, 30);
    device.simulateForeground();

    expect(getOutcomes(device)).toEqual(['left_app']);
  });
});

describe('the stored record of an absence', () => {
  it.each([
    ['simulateBackground', NOW_MS + 60_000],
    ['simulateScreenLock', null],
  ])('is set by %s', async (simulation, expected) => {
    const { device } = await launchRunningSession(60);

    device[simulation]();

    expect(device.getSessions()).toMatchObject([{ lastBackgroundedAt: expected }]);
  });

  it('remembers that this phone has detected a lock', async () => {
    const { device, app } = await launchNewDevice();

    device.simulateScreenLock();
    device.simulateForeground();

    expect(app.getSettings().hasDetectedScreenLock).toBe(true);
  });
});
