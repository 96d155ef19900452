import { screen } from '@testing-library/react-native';

import { renderNewDevice } from '../support/renderApp';
import { getTowerSummary, listNames } from '../support/screenQueries';
import {
  completeSession,
  getButton,
  getHeading,
  getRadio,
  openLink,
  pressButton,
  pressButtonTwice,
  pressRadio,
  setProEntitlement,
  waitForSeconds,
} from '../support/userActions';

const BUY = 'Buy for $24.99 / year';
const UNAVAILABLE = 'Store unavailable, try again';

async function renderPaywall({ mode = 'normal', href = '/paywall', isPro = false } = {}) {
  const device = await renderNewDevice({ isPro });
  device.billing.setMode(mode);
  await openLink(href);
  return device;
}

describe('the offer', () => {
  it("lists three plans at the store's prices", async () => {
    await renderPaywall();

    expect(listNames('radio')).toEqual([
      'Yearly, $24.99 / year',
      'Monthly, $3.99 / month',
      'Weekly, $1.49 / week',
    ]);
  });

  it.each([
    ['lengths', 'Study for any length', 'Sessions of any length'],
    ['history', 'See your whole city', 'Your full history'],
    ['unknown', 'Storey Pro', 'Five materials for your tower'],
  ])('for benefit "%s" leads with "%s"', async (benefit, heading, firstBenefit) => {
    await renderPaywall({ href: `/paywall?benefit=${benefit}` });

    const benefits = screen.getAllByText(/^(Five|Sessions of|Unlimited|Your full|High-res)/);
    expect(getHeading(heading)).toBeVisible();
    expect(benefits).toHaveLength(5);
    expect(benefits[0]).toHaveTextContent(firstBenefit);
  });

  it.each([
    ['Terms', 'Payment and renewal'],
    ['Privacy', 'Your study data stays on this phone'],
  ])('links to %s', async (name, expectedHeading) => {
    await renderPaywall();

    await pressButton(name);

    expect(getHeading(expectedHeading)).toBeVisible();
  });

  it('cannot be bought while the prices load', async () => {
    await renderPaywall({ mode: 'slow' });

    expect(screen.getByText('Getting prices from the store…')).toBeVisible();
    expect(getButton('Buy')).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('appears on Try again once the store is back', async () => {
    const device = await renderPaywall({ mode: 'unavailable' });
    await waitForSeconds(1);
    device.billing.setMode('normal');

    await pressButton('Try again');

    expect(getButton(BUY)).toBeEnabled();
  });
});

describe('Buy', () => {
  it('returns to the calling screen with the selected plan active', async () => {
    await renderNewDevice({ initialUrl: '/settings' });
    await pressButton(/See plans/);

    await pressRadio(/^Weekly/);
    await pressButton('Buy for $1.49 / week');

    expect(getButton(/Weekly plan, active/)).toBeVisible();
    expect(screen.getByText(/^Welcome to Storey Pro/)).toBeVisible();
  });

  it.each([
    ['cancel', 'Purchase cancelled. Nothing has changed.'],
    ['fail', 'The purchase did not go through. Please try again.'],
    ['pending', 'Your purchase is awaiting approval. Pro unlocks once it is approved.'],
  ])('in mode %s says "%s" and stays available', async (mode, expected) => {
    await renderPaywall({ mode });

    await pressButton(BUY);

    expect(screen.getByText(expected)).toBeVisible();
    expect(getButton(BUY)).toBeEnabled();
  });

  it('no longer awaits approval once that is given', async () => {
    const device = await renderPaywall({ mode: 'pending' });
    await pressButton(BUY);

    await setProEntitlement(device, true);

    expect(getHeading('You have Storey Pro')).toBeVisible();
    expect(screen.queryByText(/awaiting approval/)).not.toBeOnTheScreen();
  });

  it('sends one request from a double tap', async () => {
    const device = await renderPaywall();
    jest.spyOn(device.billing, 'purchase');

    await pressButtonTwice(BUY);

    expect(device.billing.purchase.mock.calls).toEqual([['storey.pro.yearly']]);
  });
});

describe('during a slow purchase', () => {
  async function renderSlowPurchase() {
    const device = await renderPaywall();
    device.billing.setMode('slow');
    await pressButton(BUY);
    return device;
  }

  it('only Close and the links are enabled', async () => {
    await renderSlowPurchase();

    expect(getButton(BUY)).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
    expect(getRadio(/^Weekly/)).toBeDisabled();
    expect(getButton('Close')).toBeEnabled();
  });

  it('the reply does not disturb a session that has started meanwhile', async () => {
    await renderSlowPurchase();
    await pressButton('Close');
    await pressButton('Start');

    await waitForSeconds(5);

    expect(getButton('Math, 0 percent, 25 minutes left')).toBeVisible();
    expect(screen.queryByText('Give up this session?')).not.toBeOnTheScreen();
  });

  it('a session starts and completes before the reply', async () => {
    const device = await renderSlowPurchase();
    await pressButton('Close');

    await completeSession(device);

    expect(getTowerSummary()).toBe('September tower: 1 block, 0 gaps, 0.42 h');
    expect(getRadio('Custom, needs Pro')).toBeVisible();
  });
});

describe('Restore', () => {
  it('returns to the calling screen with Pro unlocked', async () => {
    const device = await renderPaywall({ mode: 'unavailable' });
    await setProEntitlement(device, true);
    await waitForSeconds(1);
    device.billing.setMode('normal');

    await pressButton('Restore');

    expect(screen.getByText('Storey Pro is restored.')).toBeVisible();
    expect(getRadio('Custom')).toBeVisible();
  });

  it.each([
    ['normal', 'This store account has no subscription to restore.'],
    ['unavailable', UNAVAILABLE],
  ])('without a subscription, in mode %s, says "%s"', async (mode, expected) => {
    const device = await renderPaywall();
    device.billing.setMode(mode);

    await pressButton('Restore');
    await waitForSeconds(1);

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('with Pro', () => {
  it('Manage subscription replaces Buy', async () => {
    const device = await renderPaywall({ isPro: true });
    jest.spyOn(device.billing, 'openSubscriptionManagement');

    await pressButton('Manage subscription');

    expect(listNames('button', /^Buy/)).toEqual([]);
    expect(device.billing.openSubscriptionManagement).toHaveBeenCalledTimes(1);
  });

  it('Manage subscription reports an unreachable store', async () => {
    await renderPaywall({ isPro: true, mode: 'unavailable' });

    await pressButton('Manage subscription');
    await waitForSeconds(1);

    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
  });
});

it.each([BUY, 'Restore'])('hides the prices when "%s" cannot reach the store', async (name) => {
  const device = await renderPaywall();
  device.billing.setMode('unavailable');

  await pressButton(name);
  await waitForSeconds(1);

  expect(screen.getByText(UNAVAILABLE)).toBeVisible();
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});
