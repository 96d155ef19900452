import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationBehavior,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import { notificationStrings } from '@/i18n/notificationStrings';

import type { NotificationId, NotificationPermission, Notifications } from './Services';

const SOUND_ONLY_ID = 'sound-only';

function getForegroundBehavior(identifier: string): NotificationBehavior {
  const isVisible = identifier === 'break-end';
  return {
    shouldShowBanner: isVisible,
    shouldShowList: isVisible,
    shouldPlaySound: isVisible || identifier === SOUND_ONLY_ID,
    shouldSetBadge: false,
  };
}

/** Each notification has its own Android channel, with the same identifier. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const [channelId, { channelName }] of Object.entries(notificationStrings)) {
    await setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      showBadge: false,
    });
  }
}

/** Android 13 and later report the status `denied` before the first request, so it is not used. */
async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<void> {
  // Android shows the permission dialog only once a channel exists.
  await createChannels();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function removeNotification(id: NotificationId): Promise<void> {
  await cancelScheduledNotificationAsync(id);
  await dismissNotificationAsync(id);
}

async function replaceNotification(id: NotificationId, fireAt: number): Promise<void> {
  await removeNotification(id);
  await createChannels();

  // iOS truncates the date to whole seconds, which would fire the notification early.
  const date = Math.ceil(fireAt / SECOND_MS) * SECOND_MS;
  // Android drops a date in the past, and iOS rejects it.
  if (date <= Date.now()) {
    return;
  }
  const { title, body } = notificationStrings[id];
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: id },
  });
}

/** With no title or body, nothing is shown even if the app has just left the foreground. */
async function playSound(): Promise<void> {
  await scheduleNotificationAsync({
    identifier: SOUND_ONLY_ID,
    content: { sound: true },
    trigger: { channelId: 'session-end' satisfies NotificationId },
  });
}

export function createLocalNotifications(): Notifications {
  setNotificationHandler({
    handleNotification: ({ request }) => Promise.resolve(getForegroundBehavior(request.identifier)),
  });

  // Each operation is several native calls, so a cancel could otherwise overtake a schedule.
  let queueTail = Promise.resolve();
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = queueTail.then(operation);
    // The caller receives the rejection through `result`; later operations still run.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    getPermission,
    requestPermission,
    schedule: (id, fireAt) => enqueueOperation(() => replaceNotification(id, fireAt)),
    cancel: (id) => enqueueOperation(() => removeNotification(id)),
    playSound,
    openSystemSettings: () => Linking.openSettings(),
  };
}
