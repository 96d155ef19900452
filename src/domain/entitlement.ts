import { DAY_MS } from './time';

export const PLAN_PERIODS = ['yearly', 'monthly', 'weekly'] as const;
export type PlanPeriod = (typeof PLAN_PERIODS)[number];

export interface Plan {
  productId: string;
  localizedPrice: string;
  period: PlanPeriod;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed' | 'pending';

export interface ActiveEntitlement {
  isPro: true;
  plan: PlanPeriod;
  /** An upper bound for the cache. On Android it is not the renewal date, so never display it. */
  expiresAt: number;
}

export type Entitlement = ActiveEntitlement | { isPro: false; plan: null; expiresAt: null };

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, plan: null, expiresAt: null };

/** The reasons to open the Paywall, in the order that it lists them by default. */
export const PRO_BENEFITS = ['materials', 'lengths', 'subjects', 'history', 'sharing'] as const;
export type ProBenefit = (typeof PRO_BENEFITS)[number];

const OFFLINE_GRACE_MS = 3 * DAY_MS;

/** The one rule behind every Pro gate. */
export function hasProAccess(cachedEntitlement: Entitlement, nowMs: number): boolean {
  return cachedEntitlement.isPro && nowMs <= cachedEntitlement.expiresAt + OFFLINE_GRACE_MS;
}
