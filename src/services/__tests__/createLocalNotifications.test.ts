import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalNotifications } from '../createLocalNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);

function getForegroundBehavior(identifier: string) {
  const [handler] = library.setNotificationHandler.mock.calls[0];
  return handler?.handleNotification({ request: { identifier } } as ExpoNotifications.Notification);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: 1_000_000 });
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    // Android 13 and later, before the first request.
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue(
      response as ExpoNotifications.NotificationPermissionsStatus,
    );

    expect(await createLocalNotifications().getPermission()).toBe(expectedPermission);
  });

  it('is requested after the Android channels exist', async () => {
    await createLocalNotifications().requestPermission();

    const [, lastChannelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestOrder] = library.requestPermissionsAsync.mock.invocationCallOrder;
    expect(lastChannelOrder).toBeLessThan(requestOrder);
  });
});

describe('schedule', () => {
  it.each([
    [1_900_000, 1_900_000],
    [1_900_001, 1_901_000],
    [1_900_999, 1_901_000],
  ])('rounds fireAt %i up to %i', async (fireAt, expectedDate) => {
    await createLocalNotifications().schedule('session-end', fireAt);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'session-end',
      content: { title: 'Time is up', body: 'Your study session has ended.', sound: true },
      trigger: { type: 'date', date: expectedDate, channelId: 'session-end' },
    });
  });

  it('creates the channel where no permission request preceded it', async () => {
    await createLocalNotifications().schedule('break-end', 1_300_000);

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'break-end',
      expect.objectContaining({ name: 'End of break' }),
    );
  });

  it('skips a date in the past', async () => {
    await createLocalNotifications().schedule('session-end', 999_000);

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('cancel', () => {
  it('removes both the scheduled and the delivered notification', async () => {
    await createLocalNotifications().cancel('break-end');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('break-end');
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('break-end');
  });

  it('takes effect after a slower schedule that was called first', async () => {
    const scheduledIds = new Set<string | undefined>();
    library.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      scheduledIds.add(identifier);
      return 'session-end';
    });
    library.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
      scheduledIds.delete(identifier);
    });
    const notifications = createLocalNotifications();

    await Promise.all([
      notifications.schedule('session-end', 1_900_000),
      notifications.cancel('session-end'),
      jest.advanceTimersByTimeAsync(500),
    ]);

    expect([...scheduledIds]).toEqual([]);
  });

  it('runs after a schedule that failed', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Scheduling failed.'));
    const notifications = createLocalNotifications();

    await expect(notifications.schedule('session-end', 1_900_000)).rejects.toThrow();
    await expect(notifications.cancel('session-end')).resolves.toBeUndefined();
  });
});

describe('in the foreground', () => {
  it.each([
    ['session-end', { shouldShowBanner: false, shouldShowList: false, shouldPlaySound: false }],
    ['break-end', { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true }],
  ])('presents %s as %j', async (identifier, expectedBehavior) => {
    createLocalNotifications();

    expect(await getForegroundBehavior(identifier)).toMatchObject(expectedBehavior);
  });

  it('plays the sound with no banner and no list entry', async () => {
    await createLocalNotifications().playSound();

    const [{ identifier = '' }] = library.scheduleNotificationAsync.mock.calls[0];
    expect(await getForegroundBehavior(identifier)).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: true,
    });
  });
});
