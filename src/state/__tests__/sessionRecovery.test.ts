import {
  getOutcomes,
  launchApp,
  launchRunningSession,
  runTimers,
} from '../../../tests/support/launchApp';

describe('after the process is killed', () => {
  it.each([
    [300, 60, 'killed'],
    [300, 2100, 'killed'],
    [1480, 900, 'killed'],
    [1480.001, 900, 'completed'],
    [1490, 5, 'killed'],
  ])('leaving at %d s and a launch %d s later gives %s', async (leftAt, delay, expected) => {
    const { device, app } = await launchRunningSession(leftAt);
    device.simulateBackground();
    app.killProcess();
    runTimers(delay);

    await launchApp(device);

    expect(getOutcomes(device)).toEqual([expected]);
  });

  it('leaves a gap after a force-quit that JavaScript never saw', async () => {
    const { device, app } = await launchRunningSession(300);
    app.killProcess();
    device.simulateBackground();
    runTimers(2100);

    await launchApp(device);

    expect(getOutcomes(device)).toEqual(['killed']);
  });

  it.each([
    [2340, 'completed'],
    [540, 'killed'],
  ])('a lock at 60 s and a launch %d s later gives %s', async (delaySeconds, expected) => {
    const { device, app } = await launchRunningSession(60);
    device.simulateScreenLock();
    app.killProcess();
    runTimers(delaySeconds);

    await launchApp(device);

    expect(getOutcomes(device)).toEqual([expected]);
  });

  it('completes after a lock that only native code saw', async () => {
    const { device, app } = await launchRunningSession(60);
    device.screenLock.recordBackgroundEvent();
    device.lifecycle.setState('background');
    app.killProcess();
    device.screenLock.settleBackgroundEvent(true);
    runTimers(2340);

    await launchApp(device);

    expect(getOutcomes(device)).toEqual(['completed']);
  });

  it('reports the outcome without reopening the session', async () => {
    const { device, app } = await launchRunningSession(300);
    app.killProcess();

    const relaunchedApp = await launchApp(device);

    expect(relaunchedApp.stores.session.getState()).toMatchObject({
      phase: { kind: 'idle' },
      lastEnded: { outcome: { failReason: 'killed' } },
    });
  });

  it('adds nothing at a second launch', async () => {
    const { device, app } = await launchRunningSession(300);
    app.killProcess();
    (await launchApp(device)).killProcess();
    runTimers(2100);

    const thirdApp = await launchApp(device);

    expect(getOutcomes(device)).toEqual(['killed']);
    expect(thirdApp.stores.session.getState().lastEnded).toBeNull();
  });
});

describe('after the completion write fails', () => {
  async function launchUnsavedCompletion() {
    const { device, app } = await launchRunningSession(1499);
    device.database.failWrites();
    runTimers(1);
    return { device, app };
  }

  it('holds the outcome as unsaved', async () => {
    const { app } = await launchUnsavedCompletion();

    expect(app.stores.session.getState()).toMatchObject({
      phase: { kind: 'unsaved', outcome: { status: 'completed' } },
      lastEnded: null,
    });
  });

  it('stays unsaved when the retry fails too', async () => {
    const { app } = await launchUnsavedCompletion();

    app.retryOutcomeWrite();

    expect(app.getPhase()).toBe('unsaved');
  });

  it('completes on retry, even after an absence', async () => {
    const { device, app } = await launchUnsavedCompletion();
    device.simulateBackground();
    runTimers(600);
    device.simulateForeground();
    device.database.restoreWrites();

    app.retryOutcomeWrite();

    expect(getOutcomes(device)).toEqual(['completed']);
    expect(app.getPhase()).toBe('ended');
  });

  it('completes at the next launch', async () => {
    const { device, app } = await launchUnsavedCompletion();
    device.simulateBackground();
    app.killProcess();
    device.database.restoreWrites();

    await launchApp(device);

    expect(getOutcomes(device)).toEqual(['completed']);
  });

  it('completes at the next launch when writes have failed since a lock', async () => {
    const { device, app } = await launchRunningSession(60);
    device.database.failWrites({ ordinal: 2 });
    device.simulateScreenLock();
    runTimers(1740);
    device.simulateForeground();
    app.killProcess();
    device.database.restoreWrites();

    await launchApp(device);

    expect(getOutcomes(device)).toEqual(['completed']);
  });

  it('does not charge an absence from before the retry to the next session', async () => {
    const { device, app } = await launchUnsavedCompletion();
    device.simulateBackground();
    runTimers(20);
    device.simulateForeground();
    device.database.restoreWrites();
    app.retryOutcomeWrite();
    app.closeEndedSession();

    await app.startSession();
    runTimers(1);

    expect(getOutcomes(device)).toEqual(['completed', 'running']);
  });

  it('offers the retry when the recovery write fails too', async () => {
    const { device, app } = await launchUnsavedCompletion();
    app.killProcess();
    // The first write of a launch sets the connection's pragmas.
    device.database.failWrites({ ordinal: 2, count: 1 });
    const relaunchedApp = await launchApp(device);
    expect(relaunchedApp.getPhase()).toBe('unsaved');

    relaunchedApp.retryOutcomeWrite();

    expect(getOutcomes(device)).toEqual(['completed']);
  });
});
