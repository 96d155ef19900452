import type { NotificationId, NotificationPermission, Notifications } from '@/services/Services';

export interface FakeNotifications extends Notifications {
  /** The fire time of each notification that is scheduled and not cancelled. */
  scheduled: Map<NotificationId, number>;
  getSoundCount: () => number;
  setPermission: (permission: NotificationPermission) => void;
}

/** Records what the app asks for. A request is granted unless the permission is already denied. */
export function createFakeNotifications(): FakeNotifications {
  const scheduled = new Map<NotificationId, number>();
  let permission: NotificationPermission = 'undetermined';
  let soundCount = 0;

  return {
    scheduled,
    getSoundCount: () => soundCount,
    setPermission(newPermission) {
      permission = newPermission;
    },
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve();
    },
    schedule(id, fireAt) {
      scheduled.set(id, fireAt);
      return Promise.resolve();
    },
    cancel(id) {
      scheduled.delete(id);
      return Promise.resolve();
    },
    playSound() {
      soundCount += 1;
      return Promise.resolve();
    },
    openSystemSettings: () => Promise.resolve(),
  };
}
