import { test as baseTest, expect } from '@playwright/test';

import { countReactCommits } from './countReactCommits';
import { createAppDriver, type AppDriver } from './createAppDriver';
import { emulateSafeArea } from './emulateSafeArea';
import { NOW } from './studyData';

interface Fixtures {
  /** A fresh install, open at Tower. Its clock starts at `NOW` and runs in real time. */
  app: AppDriver;
  /** Makes `seedData` give the first three subjects 30-character names. */
  hasLongNames: boolean;
  failOnConsoleProblem: void;
}

export const test = baseTest.extend<Fixtures>({
  hasLongNames: [false, { option: true }],

  failOnConsoleProblem: [
    async ({ page }, runTest) => {
      const problems = [];
      page.on('pageerror', (error) => problems.push(`page error: ${error.stack ?? error.message}`));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        // React logs what an error boundary catches, which includes a test's own `setFault`.
        const isInjected = message.text().includes('Injected fault');
        if (isProblem && !isInjected) problems.push(`${message.type()}: ${message.text()}`);
      });
      await runTest();
      expect(problems, 'console errors, console warnings and page errors').toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, hasLongNames }, runTest) => {
    await emulateSafeArea(page);
    await page.clock.install({ time: NOW });
    await page.addInitScript(countReactCommits);
    const app = createAppDriver(page, { hasLongNames });
    await app.openPath('/');
    await app.waitForTower();
    await runTest(app);
  },
});

export { expect };
