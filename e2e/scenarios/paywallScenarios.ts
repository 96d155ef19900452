import { expect } from '@playwright/test';

import { waitForStableLayout } from '../support/waitForStableLayout';
import type { Scenario } from './Scenario';

const BUY = /^Buy for /;

async function openPaywall(app) {
  await app.openSettingsRow(/^Storey Pro/);
  await app.waitForText(BUY);
}

async function buyPlan(app, billingMode, expectedMessage) {
  await openPaywall(app);
  await app.runControl('setBillingMode', billingMode);
  await app.tapControl(BUY);
  await app.waitForText(expectedMessage);
}

export const paywallScenarios: Scenario[] = [
  { name: 'paywall_plans', arrange: openPaywall },
  {
    name: 'paywall_lead-benefit',
    isMain: true,
    async arrange(app) {
      await app.seedData('first-week');
      await app.tapControl('Custom, needs Pro', 'radio');
      await app.waitForText(BUY);
    },
  },
  {
    name: 'paywall_loading',
    isPaused: true,
    async arrange(app) {
      await app.runControl('setBillingMode', 'slow');
      await app.tapControl('Settings', 'tab');
      await app.pauseClock();
      await app.tapControl(/^Storey Pro/);
      await app.waitForText('Getting prices from the store…');
      await waitForStableLayout(app.page);
      // Layout events arrive on timers. The slow store takes longer than this.
      await app.page.clock.runFor(500);
    },
  },
  {
    name: 'paywall_slow-purchase',
    isPaused: true,
    async arrange(app) {
      await openPaywall(app);
      await app.runControl('setBillingMode', 'slow');
      await waitForStableLayout(app.page);
      await app.pauseClock();
      await app.tapControl(BUY);
      await expect(app.getControl(BUY)).toBeDisabled();
    },
  },
  {
    name: 'paywall_unavailable',
    async arrange(app) {
      await app.runControl('setBillingMode', 'unavailable');
      await app.openSettingsRow(/^Storey Pro/);
      await app.waitForText('Store unavailable, try again');
    },
  },
  { name: 'paywall_cancelled', arrange: (app) => buyPlan(app, 'cancel', /^Purchase cancelled/) },
  { name: 'paywall_failed', arrange: (app) => buyPlan(app, 'fail', /did not go through/) },
  { name: 'paywall_pending', arrange: (app) => buyPlan(app, 'pending', /awaiting approval/) },
  { name: 'paywall_success', arrange: (app) => buyPlan(app, 'normal', /^Welcome to Storey Pro/) },
  {
    name: 'paywall_nothing-to-restore',
    async arrange(app) {
      await openPaywall(app);
      await app.tapControl('Restore');
      await app.waitForText(/no subscription to restore/);
    },
  },
  {
    name: 'paywall_already-pro',
    async arrange(app) {
      await app.runControl('setProEntitlement', true);
      await app.openSettingsRow(/^Storey Pro/);
      await app.waitForText('You have Storey Pro');
    },
  },
  { name: 'terms_top', arrange: (app) => app.openSettingsRow('Terms') },
  { name: 'privacy_top', arrange: (app) => app.openSettingsRow('Privacy') },
];
