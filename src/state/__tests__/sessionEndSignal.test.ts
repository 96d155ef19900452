import { BACKGROUND_MODES } from '../../../tests/support/backgroundModes';
import { launchApp, launchRunningSession, runTimers } from '../../../tests/support/launchApp';
import { NOW_MS } from '../../../tests/support/records';

const ENDS_AT = NOW_MS + 1_500_000;

const getFireTime = (device) => device.notifications.scheduled.get('session-end');

describe('the end notification', () => {
  it('is scheduled for endsAt', async () => {
    const { device } = await launchRunningSession();

    expect(getFireTime(device)).toBe(ENDS_AT);
  });

  it('is cancelled on Give up', async () => {
    const { device, app } = await launchRunningSession(60);

    app.giveUpSession();

    expect(getFireTime(device)).toBeUndefined();
  });

  it('is cancelled on completion in the foreground', async () => {
    const { device } = await launchRunningSession(1500);

    expect(getFireTime(device)).toBeUndefined();
  });

  it('stays until it is known whether the user left or locked', async () => {
    const { device } = await launchRunningSession(60);

    device.screenLock.recordBackgroundEvent();
    device.lifecycle.setState('background');
    runTimers(10);

    expect(getFireTime(device)).toBe(ENDS_AT);
  });

  it.each([
    ['is cancelled', 1479.999, undefined],
    ['stays', 1480, ENDS_AT],
  ])('%s when the user leaves at %d s', async (_name, leftAtSeconds, expected) => {
    const { device } = await launchRunningSession(leftAtSeconds);

    device.simulateBackground();

    expect(getFireTime(device)).toBe(expected);
  });

  it('is scheduled again on a timely return', async () => {
    const { device } = await launchRunningSession(60);
    device.simulateBackground();
    runTimers(10);

    device.simulateForeground();

    expect(getFireTime(device)).toBe(ENDS_AT);
  });

  it('is cancelled when a launch finds the session killed', async () => {
    const { device, app } = await launchRunningSession(60);
    app.killProcess();

    await launchApp(device);

    expect(getFireTime(device)).toBeUndefined();
  });
});

describe.each(BACKGROUND_MODES)(
  'a session that ends during a lock with $name',
  ({ elapseTime }) => {
    async function launchLockedPastEnd() {
      const { device } = await launchRunningSession(60);
      device.simulateScreenLock();
      elapseTime(device, 1740);
      return device;
    }

    it('lets the notification fire', async () => {
      expect(getFireTime(await launchLockedPastEnd())).toBe(ENDS_AT);
    });

    it('removes the notification on return', async () => {
      const device = await launchLockedPastEnd();

      device.simulateForeground();

      expect(getFireTime(device)).toBeUndefined();
    });

    it('plays no second sound on return', async () => {
      const device = await launchLockedPastEnd();

      device.simulateForeground();
      runTimers(5);

      expect(device.notifications.getSoundCount()).toBe(0);
    });
  },
);

describe('the end sound', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with isEndSoundEnabled %s plays %i times', async (isEndSoundEnabled, expectedCount) => {
    const { device, app } = await launchRunningSession();
    app.savePreferences({ isEndSoundEnabled });

    runTimers(1510);

    expect(device.notifications.getSoundCount()).toBe(expectedCount);
  });

  it('does not play for a gap', async () => {
    const { device } = await launchRunningSession(60);

    device.clock.shiftWallClock(-60);
    runTimers(1500);

    expect(device.notifications.getSoundCount()).toBe(0);
  });

  it('does not play for a session completed at launch', async () => {
    const { device, app } = await launchRunningSession(60);
    device.simulateScreenLock();
    app.killProcess();
    runTimers(1740);

    await launchApp(device);

    expect(device.notifications.getSoundCount()).toBe(0);
  });
});
