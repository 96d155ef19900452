import type { Scenario } from './Scenario';

export const errorScenarios: Scenario[] = [
  {
    name: 'error_database-retry',
    async arrange(app) {
      await app.runControl('setFault', 'database-read');
      await app.runControl('restartApp');
      await app.waitForText('Storey could not open your data');
    },
  },
  {
    name: 'error_newer-database',
    async arrange(app) {
      await app.runControl('executeSql', 'PRAGMA user_version = 999');
      await app.runControl('restartApp');
      await app.waitForText('Storey needs an update');
    },
  },
  {
    name: 'error_crash',
    async arrange(app) {
      await app.runControl('setFault', 'database-read');
      await app.tapControl('City', 'tab');
      await app.waitForText('Something went wrong');
    },
  },
  {
    name: 'error_not-found',
    async arrange(app) {
      await app.openPath('/unknown');
      await app.waitForText('Nothing is built here');
    },
  },
];
