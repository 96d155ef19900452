import type { Database } from '@/data/Database';
import type { Services } from '@/services/Services';

export const FAULTS = [
  'none',
  'database-read',
  'database-write',
  'image-capture',
  'file-sharing',
  'notifications-denied',
] as const;
export type Fault = (typeof FAULTS)[number];

/** Returns `services` with the calls that `getFault` names made to fail. */
export function injectFaults(services: Services, getFault: () => Fault): Services {
  const { database, imageCapture, files, notifications } = services;

  function wrapCall<Arguments extends unknown[], Result>(
    fault: Fault,
    call: (...args: Arguments) => Result,
  ): (...args: Arguments) => Result {
    return (...args) => {
      if (getFault() === fault) throw new Error(`Injected fault "${fault}"`);
      return call(...args);
    };
  }

  return {
    ...services,
    database: {
      ...database,
      query: wrapCall('database-read', database.query) as Database['query'],
      run: wrapCall('database-write', database.run),
    },
    imageCapture: { capturePng: wrapCall('image-capture', imageCapture.capturePng) },
    files: {
      ...files,
      shareJson: wrapCall('file-sharing', files.shareJson),
      sharePng: wrapCall('file-sharing', files.sharePng),
    },
    notifications: {
      ...notifications,
      getPermission: async () =>
        getFault() === 'notifications-denied' ? 'denied' : notifications.getPermission(),
    },
  };
}
