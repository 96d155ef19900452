import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type Plan,
  type PlanPeriod,
  type PurchaseResult,
} from '@/domain/entitlement';
import { DAY_MS } from '@/domain/time';
import type { Billing, Clock } from '@/services/Services';

import { createListenerSet } from './createListenerSet';

export const BILLING_MODES = [
  'normal',
  'unavailable',
  'cancel',
  'slow',
  'pending',
  'fail',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const UNAVAILABLE_DELAY_MS = 300;
const SLOW_DELAY_MS = 4000;

const PLANS: Plan[] = [
  { productId: 'storey.pro.weekly', localizedPrice: '$1.49', period: 'weekly' },
  { productId: 'storey.pro.monthly', localizedPrice: '$3.99', period: 'monthly' },
  { productId: 'storey.pro.yearly', localizedPrice: '$24.99', period: 'yearly' },
];

const PERIOD_DAYS: Record<PlanPeriod, number> = { weekly: 7, monthly: 30, yearly: 365 };

const PURCHASE_RESULTS: Partial<Record<BillingMode, PurchaseResult>> = {
  cancel: 'cancelled',
  pending: 'pending',
  fail: 'failed',
};

export interface FakeBilling extends Billing {
  setMode: (mode: BillingMode) => void;
  /** Changes the store account's subscription as if outside the app, which makes the app check. */
  setProEntitlement: (isPro: boolean) => void;
}

function waitFor(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A store with fixed prices. Its subscriptions do not renew. */
export function createFakeBilling(
  clock: Clock,
  initialEntitlement = FREE_ENTITLEMENT,
): FakeBilling {
  const listeners = createListenerSet();
  let mode: BillingMode = 'normal';
  let entitlement = initialEntitlement;

  function createEntitlement(plan: PlanPeriod): Entitlement {
    return { isPro: true, plan, expiresAt: clock.getSample().wallMs + PERIOD_DAYS[plan] * DAY_MS };
  }

  function getCurrentEntitlement(): Entitlement {
    const isActive = entitlement.isPro && clock.getSample().wallMs < entitlement.expiresAt;
    return isActive ? entitlement : FREE_ENTITLEMENT;
  }

  /** The result is computed at the request, so a slow reply can be out of date on arrival. */
  async function sendReply<Result>(getResult: () => Result): Promise<Result> {
    if (mode === 'unavailable') {
      await waitFor(UNAVAILABLE_DELAY_MS);
      throw new Error('The fake store is in mode "unavailable"');
    }
    const result = getResult();
    if (mode === 'slow') await waitFor(SLOW_DELAY_MS);
    return result;
  }

  function completePurchase(productId: string): PurchaseResult {
    const plan = PLANS.find((candidate) => candidate.productId === productId);
    if (!plan) return 'failed';
    const result = PURCHASE_RESULTS[mode] ?? 'purchased';
    if (result === 'purchased') entitlement = createEntitlement(plan.period);
    return result;
  }

  return {
    getPlans: () => sendReply(() => PLANS),
    purchase: (productId) => sendReply(() => completePurchase(productId)),
    getEntitlement: () => sendReply(getCurrentEntitlement),
    restore: () =>
      sendReply(() => {
        const current = getCurrentEntitlement();
        return current.isPro ? current : null;
      }),
    openSubscriptionManagement: () => sendReply(() => undefined),
    subscribe: listeners.subscribe,
    setMode(newMode) {
      mode = newMode;
    },
    setProEntitlement(isPro) {
      entitlement = isPro ? createEntitlement('yearly') : FREE_ENTITLEMENT;
      listeners.emit();
    },
  };
}
