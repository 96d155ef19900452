import {
  flushPromises,
  getOutcomes,
  launchNewDevice,
  launchRunningSession,
  runTimers,
} from '../../../tests/support/launchApp';
import { NOW_MS } from '../../../tests/support/records';

describe('Start', () => {
  it('stores a running session of the selected subject and length', async () => {
    const { device, app } = await launchNewDevice();
    app.savePreferences({ lastLengthSeconds: 900 });

    await app.startSession();

    expect(device.getSessions()).toEqual([
      {
        id: expect.any(String),
        subjectId: 'math',
        plannedSeconds: 900,
        startedAt: NOW_MS,
        endsAt: NOW_MS + 900_000,
        endedAt: null,
        status: 'running',
        failReason: null,
        lastBackgroundedAt: null,
        monthKey: '2026-09',
        material: 'plain',
      },
    ]);
  });

  it('creates one session from two taps 100 ms apart', async () => {
    const { device, app } = await launchRunningSession(0.1);

    await app.startSession();

    expect(getOutcomes(device)).toEqual(['running']);
  });

  it('creates one session from two taps during the permission request', async () => {
    const { device, app } = await launchNewDevice();

    await Promise.all([app.startSession(), app.startSession()]);

    expect(getOutcomes(device)).toEqual(['running']);
  });

  it('rejects when there is no subject', async () => {
    const { app } = await launchNewDevice({ subjects: [] });

    await expect(app.startSession()).rejects.toThrow('needs an active subject');
    expect(app.getPhase()).toBe('idle');
  });

  it('waits for the return when a later Start is handled in the background', async () => {
    const { device, app } = await launchRunningSession(1500);
    app.closeEndedSession();
    device.simulateBackground();

    const startPromise = app.startSession();
    runTimers(1800);
    device.simulateForeground();
    await startPromise;

    expect(device.getSessions()[1]).toMatchObject({
      status: 'running',
      startedAt: NOW_MS + 3_300_000,
    });
  });
});

describe('the notification permission', () => {
  it('is requested before the row exists', async () => {
    const { device, app } = await launchNewDevice();
    let outcomesAtRequest;
    device.notifications.requestPermission = async () => {
      outcomesAtRequest = getOutcomes(device);
    };

    await app.startSession();

    expect(outcomesAtRequest).toEqual([]);
  });

  it('is not requested again for the second session', async () => {
    const { device, app } = await launchRunningSession(1500);
    app.closeEndedSession();
    const requestPermission = jest.spyOn(device.notifications, 'requestPermission');

    await app.startSession();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('does not affect the session when refused', async () => {
    const { device, app } = await launchNewDevice();
    device.notifications.setPermission('denied');

    await app.startSession();
    runTimers(1500);

    expect(getOutcomes(device)).toEqual(['completed']);
  });

  it('delays the start by 2 s when the request hangs', async () => {
    const { device, app } = await launchNewDevice();
    device.notifications.requestPermission = () => new Promise(() => {});

    app.startSession();
    await jest.advanceTimersByTimeAsync(2000);

    expect(device.getSessions()).toMatchObject([{ startedAt: NOW_MS + 2000 }]);
  });

  it.each([
    ['the iOS dialog', (device) => device.lifecycle.setState('inactive')],
    ['the Android dialog or Home', (device) => device.simulateBackground()],
    ['a screen lock', (device) => device.simulateScreenLock()],
  ])('holds the row back until the app is active after %s', async (_name, interruptApp) => {
    const { device, app } = await launchNewDevice();

    app.startSession();
    interruptApp(device);
    await jest.advanceTimersByTimeAsync(60_000);
    device.simulateForeground();
    await flushPromises();
    runTimers(1500);

    expect(device.getSessions()).toMatchObject([
      { startedAt: NOW_MS + 60_000, status: 'completed' },
    ]);
  });
});
