import {
  flushPromises,
  getOutcomes,
  launchApp,
  launchNewDevice,
  runTimers,
} from '../../../tests/support/launchApp';
import { buildSubjects, NOW_MS } from '../../../tests/support/records';
import { getIsPro } from '../createProActions';

const DAY_SECONDS = 86_400;
const WEEKLY_PLAN = { productId: 'storey.pro.weekly', localizedPrice: '$1.49', period: 'weekly' };

describe('the cached entitlement', () => {
  it.each([
    [0, true],
    [0.001, false],
  ])('%d s after expiresAt plus 3 days offline gives isPro %s', async (extraSeconds, expected) => {
    const { device, app } = await launchNewDevice({ isPro: true });
    app.killProcess();
    device.billing.setMode('unavailable');
    device.clock.advanceTime(368 * DAY_SECONDS + extraSeconds);

    const relaunchedApp = await launchApp(device);

    expect(getIsPro(relaunchedApp.runtime)).toBe(expected);
  });

  it('expires without a relaunch', async () => {
    const { device, app } = await launchNewDevice({ isPro: true });

    device.clock.advanceTime(369 * DAY_SECONDS);

    expect(getIsPro(app.runtime)).toBe(false);
  });

  it('survives a failed check', async () => {
    const { device, app } = await launchNewDevice({ isPro: true });
    device.billing.setMode('unavailable');

    app.checkEntitlement();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getIsPro(app.runtime)).toBe(true);
  });

  it('is overwritten, with no grace, by the check on return to the app', async () => {
    const { device, app } = await launchNewDevice({ isPro: true });
    device.simulateBackground();
    device.clock.advanceTime(366 * DAY_SECONDS);

    device.simulateForeground();
    await flushPromises();

    expect(getIsPro(app.runtime)).toBe(false);
  });

  it('follows a transaction made outside the app', async () => {
    const { device, app } = await launchNewDevice();

    device.billing.setProEntitlement(true);
    await flushPromises();

    expect(getIsPro(app.runtime)).toBe(true);
  });
});

describe('a slow reply that says free', () => {
  it.each([
    ['checkEntitlement', 'purchase'],
    ['checkEntitlement', 'check'],
    ['restorePurchases', 'purchase'],
    ['restorePurchases', 'check'],
  ])('from %s is discarded after a later %s', async (slowAction, laterRequest) => {
    const { device, app } = await launchNewDevice();
    device.billing.setMode('slow');
    app[slowAction]();
    device.billing.setMode('normal');

    if (laterRequest === 'purchase') app.purchasePlan(WEEKLY_PLAN);
    else device.billing.setProEntitlement(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getIsPro(app.runtime)).toBe(true);
  });
});

describe('purchasePlan', () => {
  it('caches the plan and its expiry', async () => {
    const { device, app } = await launchNewDevice();

    await app.purchasePlan(WEEKLY_PLAN);
    await flushPromises();

    expect(device.database.query('SELECT plan, expires_at FROM entitlement_cache')).toEqual([
      { plan: 'weekly', expires_at: NOW_MS + 604_800_000 },
    ]);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['fail', 'failed'],
    ['unavailable', 'unavailable'],
  ])('in store mode %s returns %s and grants nothing', async (mode, expected) => {
    const { device, app } = await launchNewDevice();
    device.billing.setMode(mode);

    const resultPromise = app.purchasePlan(WEEKLY_PLAN);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await resultPromise).toBe(expected);
    expect(getIsPro(app.runtime)).toBe(false);
  });

  it('unlocks Pro when the check after it fails', async () => {
    const { device, app } = await launchNewDevice();
    device.billing.getEntitlement = () => Promise.reject(new Error('Offline'));

    await app.purchasePlan(WEEKLY_PLAN);

    expect(getIsPro(app.runtime)).toBe(true);
  });

  it('unlocks Pro when the cache write fails', async () => {
    const { device, app } = await launchNewDevice();
    device.database.failWrites();

    await app.purchasePlan(WEEKLY_PLAN);

    expect(getIsPro(app.runtime)).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('unlocks Pro from the restored entitlement', async () => {
    const { device, app } = await launchNewDevice();
    device.billing.restore = async () => ({ isPro: true, plan: 'monthly', expiresAt: NOW_MS });

    expect(await app.restorePurchases()).toBe('restored');
    expect(getIsPro(app.runtime)).toBe(true);
  });

  it('reports an account with no purchase', async () => {
    const { app } = await launchNewDevice();

    expect(await app.restorePurchases()).toBe('nothing_to_restore');
  });

  it('keeps Pro when the store is unreachable', async () => {
    const { device, app } = await launchNewDevice({ isPro: true });
    device.billing.restore = () => Promise.reject(new Error('Offline'));

    expect(await app.restorePurchases()).toBe('unavailable');
    expect(getIsPro(app.runtime)).toBe(true);
  });
});

describe('with Pro choices saved', () => {
  const PRO_SESSION = { subjectId: 'latin', plannedSeconds: 2220, material: 'marble' };

  async function launchWithProChoices() {
    const subjects = buildSubjects('Math', 'Art', 'Law', 'Music', 'Latin');
    const { device, app } = await launchNewDevice({ subjects, isPro: true });
    app.savePreferences({ lastSubjectId: 'latin', lastLengthSeconds: 2220, material: 'marble' });
    return { device, app };
  }

  it('a session records them', async () => {
    const { device, app } = await launchWithProChoices();

    await app.startSession();

    expect(device.getSessions()).toMatchObject([PRO_SESSION]);
  });

  it('a session started after a lapse falls back to the free choices', async () => {
    const { device, app } = await launchWithProChoices();
    device.billing.setProEntitlement(false);
    await flushPromises();

    await app.startSession();

    expect(device.getSessions()).toMatchObject([
      { subjectId: 'math', plannedSeconds: 1500, material: 'plain' },
    ]);
  });

  it('a lapse does not affect the running session', async () => {
    const { device, app } = await launchWithProChoices();
    await app.startSession();

    device.billing.setProEntitlement(false);
    await flushPromises();
    runTimers(2220);

    expect(device.getSessions()).toMatchObject([{ ...PRO_SESSION, status: 'completed' }]);
  });
});

it('a slow store does not delay a session', async () => {
  const { device, app } = await launchNewDevice();
  device.billing.setMode('slow');
  app.checkEntitlement();

  await app.startSession();
  runTimers(1500);

  expect(getOutcomes(device)).toEqual(['completed']);
});
