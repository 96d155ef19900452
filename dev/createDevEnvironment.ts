import { selectEntitlement } from '@/data/entitlementRepository';
import { prepareDatabase } from '@/data/prepareDatabase';
import type { StudyData } from '@/domain/transfer/exportFile';
import type { Services } from '@/services/Services';

import { createFakeBilling, type BillingMode } from './billing.fake';
import { createFakeClock } from './clock.fake';
import { countDatabaseCalls, type DatabaseCounts } from './countDatabaseCalls';
import { createLifecycleSimulator, type LifecycleSimulator } from './createLifecycleSimulator';
import type { DatasetName } from './datasets/createDataset';
import { replaceStudyData, seedDatabase } from './datasets/seedDatabase';
import type { DevHost } from './DevHost';
import { injectFaults, type Fault } from './injectFaults';
import { createFakeLifecycle } from './lifecycle.fake';
import { createFakeScreenLock } from './screenLock.fake';

export interface DevControls extends LifecycleSimulator {
  seedDatabase: (datasetName: DatasetName) => Promise<void>;
  advanceTime: (seconds: number) => void;
  shiftWallClock: (seconds: number) => void;
  setBillingMode: (mode: BillingMode) => void;
  setProEntitlement: (isPro: boolean) => Promise<void>;
  queryDatabase: (sql: string) => Promise<unknown[]>;
  /** As `seedDatabase`, with the caller's own records. */
  replaceStudyData: (data: StudyData) => Promise<void>;
  /** Writes behind the app's back: it sees the change after `restartApp`. */
  executeSql: (sql: string) => void;
  /** Launches the app again without a reload, so the fault and the billing mode stay set. */
  restartApp: () => void;
  setFault: (fault: Fault) => void;
  /** The app's own database calls since the page loaded. */
  getDatabaseCounts: () => DatabaseCounts;
  disableDatabaseSaving: () => Promise<void>;
}

export interface DevEnvironment {
  services: Services;
  controls: DevControls;
}

/** Puts the controllable fakes over a host. `restartApp` remounts the app on the same services. */
export function createDevEnvironment(host: DevHost, restartApp: () => void): DevEnvironment {
  const { database, createUuid } = host.services;
  prepareDatabase(database, createUuid);

  const clock = createFakeClock(host.wallOffsetMs);
  const lifecycle = createFakeLifecycle();
  const screenLock = createFakeScreenLock(
    clock,
    lifecycle,
    host.lockDetection,
    host.backgroundEvent,
  );
  const billing = createFakeBilling(clock, selectEntitlement(database));
  const simulator = createLifecycleSimulator(lifecycle, screenLock);
  const services = { ...host.services, clock, lifecycle, screenLock, billing };
  const databaseCounts = { queryCount: 0, rowCount: 0 };
  let currentFault: Fault = 'none';

  // Really leaving the app, or hiding the browser tab, counts as leaving too.
  host.services.lifecycle.subscribe((state) => {
    if (state === 'background') simulator.simulateBackground();
    else lifecycle.setState(state);
  });

  const controls: DevControls = {
    ...simulator,
    advanceTime: clock.advanceTime,
    shiftWallClock: clock.shiftWallClock,
    setBillingMode: billing.setMode,
    async seedDatabase(datasetName) {
      seedDatabase(services, datasetName);
      restartApp();
      await host.flushDatabase();
    },
    async setProEntitlement(isPro) {
      billing.setProEntitlement(isPro);
      // The app's check resolves in microtasks, unless the store is slow or unavailable.
      await new Promise((resolve) => setTimeout(resolve));
      await host.flushDatabase();
    },
    async queryDatabase(sql) {
      await host.flushDatabase();
      return database.query(sql);
    },
    async replaceStudyData(data) {
      replaceStudyData(services, data);
      restartApp();
      await host.flushDatabase();
    },
    executeSql: database.execute,
    restartApp,
    setFault(fault) {
      currentFault = fault;
    },
    getDatabaseCounts: () => ({ ...databaseCounts }),
    disableDatabaseSaving: host.disableDatabaseSaving,
  };

  const countedServices = { ...services, database: countDatabaseCalls(database, databaseCounts) };
  return { services: injectFaults(countedServices, () => currentFault), controls };
}
