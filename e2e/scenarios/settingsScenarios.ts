import { expect } from '@playwright/test';

import type { Scenario } from './Scenario';

async function openSettings(app, options = {}) {
  await app.seedData('first-week', options);
  await app.tapControl('Settings', 'tab');
  await app.waitForText('Offer breaks');
}

async function tapRow(app, name, expectedText) {
  await openSettings(app);
  await app.tapControl(name);
  await app.waitForText(expectedText);
}

export const settingsScenarios: Scenario[] = [
  { name: 'settings_free', isMain: true, arrange: (app) => openSettings(app) },
  {
    name: 'settings_pro',
    async arrange(app) {
      await openSettings(app, { isPro: true });
      await app.tapControl('Sound at the end', 'switch');
    },
  },
  {
    name: 'settings_scrolled',
    async arrange(app) {
      await openSettings(app);
      await app.page.mouse.move(10, 400);
      await app.page.mouse.wheel(0, 10_000);
    },
  },
  {
    name: 'settings_notifications-denied',
    async arrange(app) {
      await app.runControl('setFault', 'notifications-denied');
      await openSettings(app);
      await app.getText(/^Notifications are off/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings_appearance', arrange: (app) => tapRow(app, /^Appearance/, 'Light') },
  {
    name: 'settings_exporting',
    isPaused: true,
    async arrange(app) {
      await openSettings(app);
      await app.pauseClock();
      await app.tapControl('Export data');
      await expect(app.getControl('Export data')).toBeDisabled();
    },
  },
  {
    name: 'settings_exported',
    arrange: (app) => tapRow(app, 'Export data', 'Your export file is ready.'),
  },
  {
    name: 'settings_export-failed',
    async arrange(app) {
      await app.runControl('setFault', 'file-sharing');
      await tapRow(app, 'Export data', /^The export did not work/);
    },
  },
  {
    name: 'settings_rating-unavailable',
    arrange: (app) => tapRow(app, 'Rate Storey', /^Rating is not available/),
  },
  {
    name: 'settings_delete-first-step',
    arrange: (app) => tapRow(app, 'Delete all data', 'Delete all data?'),
  },
  {
    name: 'settings_delete-final-step',
    async arrange(app) {
      await tapRow(app, 'Delete all data', 'Delete all data?');
      await app.tapControl('Continue');
      await app.waitForText('This cannot be undone');
    },
  },
  {
    name: 'materials_free',
    isMain: true,
    arrange: (app) => tapRow(app, /^Materials/, 'Unlock with Pro'),
  },
  {
    name: 'materials_pro',
    async arrange(app) {
      await openSettings(app, { isPro: true });
      await app.tapControl(/^Materials/);
      await app.tapControl('Marble', 'radio');
    },
  },
];
