import { BACKGROUND_MODES } from '../../../tests/support/backgroundModes';
import { launchApp, launchNewDevice, runTimers } from '../../../tests/support/launchApp';
import { NOW_MS } from '../../../tests/support/records';

const OFFER = { sessionId: 'latest-session', lengthSeconds: 300 };
const ENDS_AT = NOW_MS + 300_000;

const getFireTime = (device) => device.notifications.scheduled.get('break-end');

async function launchRunningBreak(elapsedSeconds = 0) {
  const { device, app } = await launchNewDevice();
  app.startBreak(OFFER);
  runTimers(elapsedSeconds);
  return { device, app };
}

describe('a break', () => {
  it('schedules a notification for its end', async () => {
    const { device } = await launchRunningBreak();

    expect(getFireTime(device)).toBe(ENDS_AT);
  });

  it.each([
    [299.999, ENDS_AT],
    [300, null],
  ])('is running or over after %d s', async (elapsedSeconds, expectedEndsAt) => {
    const { app } = await launchRunningBreak(elapsedSeconds);

    expect(app.getSettings().breakEndsAt).toBe(expectedEndsAt);
  });

  it('lets its notification fire at the end', async () => {
    const { device } = await launchRunningBreak(300);

    expect(getFireTime(device)).toBe(ENDS_AT);
  });

  it('builds nothing', async () => {
    const { device } = await launchRunningBreak(300);

    expect(device.getSessions()).toEqual([]);
  });

  it.each(['startBreak', 'declineBreak'])('is used up by %s', async (action) => {
    const { app } = await launchNewDevice();

    app[action](OFFER);

    expect(app.getSettings().lastBreakSessionId).toBe('latest-session');
  });

  it.each(['skipBreak', 'startSession'])('ends on %s, with its notification', async (action) => {
    const { device, app } = await launchRunningBreak(60);

    await app[action]();

    expect(app.getSettings().breakEndsAt).toBeNull();
    expect(getFireTime(device)).toBeUndefined();
  });

  it.each(BACKGROUND_MODES)('continues in the background with $name', async ({ elapseTime }) => {
    const { device, app } = await launchRunningBreak(60);

    device.simulateBackground();
    elapseTime(device, 120);
    device.simulateForeground();

    expect(app.getSettings().breakEndsAt).toBe(ENDS_AT);
  });

  it.each([
    [120, ENDS_AT],
    [240, null],
  ])('is running or over at a relaunch %d s later', async (delaySeconds, expectedEndsAt) => {
    const { device, app } = await launchRunningBreak(60);
    app.killProcess();
    runTimers(delaySeconds);

    const relaunchedApp = await launchApp(device);

    expect(relaunchedApp.getSettings().breakEndsAt).toBe(expectedEndsAt);
  });

  it('ends at the next tick when the write of its end fails', async () => {
    const { device, app } = await launchRunningBreak(299);
    device.database.failWrites({ count: 1 });

    runTimers(2);

    expect(app.getSettings().breakEndsAt).toBeNull();
  });
});

describe('a clock change', () => {
  it.each([-1, -60, -86_400, 3600])('of %i s does not lengthen a break', async (shiftSeconds) => {
    const { device, app } = await launchRunningBreak(60);

    device.clock.shiftWallClock(shiftSeconds);
    runTimers(240);

    expect(app.getSettings().breakEndsAt).toBeNull();
  });

  it('moves the notification with the end', async () => {
    const { device } = await launchRunningBreak(60);

    device.clock.shiftWallClock(-3600);
    runTimers(1);

    expect(getFireTime(device)).toBe(ENDS_AT - 3_600_000);
  });

  it('cancels the late notification of a break that elapsed in the background', async () => {
    const { device } = await launchRunningBreak(60);
    device.simulateBackground();
    device.clock.shiftWallClock(-3600);
    device.clock.advanceTime(600);

    device.simulateForeground();

    expect(getFireTime(device)).toBeUndefined();
  });

  it('ends a break that has more than its length left at a relaunch', async () => {
    const { device, app } = await launchRunningBreak(60);
    app.killProcess();
    device.clock.shiftWallClock(-62);

    const relaunchedApp = await launchApp(device);

    expect(relaunchedApp.getSettings().breakEndsAt).toBeNull();
    expect(getFireTime(device)).toBeUndefined();
  });
});
