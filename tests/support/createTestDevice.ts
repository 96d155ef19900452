import { randomUUID } from 'node:crypto';

import { prepareDatabase } from '@/data/prepareDatabase';
import { selectAllSessions } from '@/data/sessionRepository';
import { insertStudyData } from '@/data/studyDataRepository';
import { selectSubjects } from '@/data/subjectRepository';
import type { Session } from '@/domain/session';
import type { Subject } from '@/domain/subject';
import type { PickedFile, Services } from '@/services/Services';

import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { createLifecycleSimulator } from '../../dev/createLifecycleSimulator';
import { createFakeLifecycle } from '../../dev/lifecycle.fake';
import { createFakeNotifications } from '../../dev/notifications.fake';
import { createFakeScreenLock, type LockDetection } from '../../dev/screenLock.fake';
import { createTestDatabase } from './createTestDatabase';
import { NOW_MS } from './records';

export interface TestDeviceOptions {
  nowMs?: number;
  lockDetection?: LockDetection;
  /** The store account has a yearly plan. The app learns of it from its first check. */
  isPro?: boolean;
  subjects?: Subject[];
  sessions?: Session[];
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: () => Promise.resolve(text) };
}

/**
 * A simulated phone with a migrated database. It outlives the app processes that are created from
 * its `services`. It installs Jest's fake timers, which drive both of its clocks.
 */
export async function createTestDevice({
  nowMs = NOW_MS,
  lockDetection = 'possible',
  isPro = false,
  subjects = [],
  sessions = [],
}: TestDeviceOptions = {}) {
  const database = await createTestDatabase();
  prepareDatabase(database, randomUUID);
  insertStudyData(database, { subjects, sessions });

  jest.useFakeTimers({ now: nowMs });
  const clock = createFakeClock();
  const lifecycle = createFakeLifecycle();
  const screenLock = createFakeScreenLock(clock, lifecycle, lockDetection);
  const billing = createFakeBilling(clock);
  billing.setProEntitlement(isPro);

  const services = {
    database,
    clock,
    createUuid: randomUUID,
    lifecycle,
    screenLock,
    billing,
    notifications: createFakeNotifications(),
    haptics: { playLightImpact: jest.fn().mockResolvedValue(undefined) },
    nativeTheme: { setAppearance: jest.fn() },
    imageCapture: {
      capturePng: jest.fn().mockResolvedValue({ uri: 'file:///capture.png', release: jest.fn() }),
    },
    files: {
      shareJson: jest.fn().mockResolvedValue(undefined),
      sharePng: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
      deleteExportedFiles: jest.fn().mockResolvedValue(undefined),
    },
    storeReview: { requestReview: jest.fn().mockResolvedValue('requested') },
  } satisfies Services;

  return {
    ...services,
    ...createLifecycleSimulator(lifecycle, screenLock),
    services,
    getSubjects: () => selectSubjects(database),
    getSessions: () => selectAllSessions(database),
  };
}
