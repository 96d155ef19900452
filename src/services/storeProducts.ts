import {
  PLAN_PERIODS,
  type ActiveEntitlement,
  type Plan,
  type PlanPeriod,
} from '@/domain/entitlement';
import { DAY_MS } from '@/domain/time';

import type { StoreProduct, StorePurchase } from '../../modules/store-billing';

/** The same identifiers exist in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PlanPeriod, string> = {
  weekly: 'storey.pro.weekly',
  monthly: 'storey.pro.monthly',
  yearly: 'storey.pro.yearly',
};

const MAX_PERIOD_MS: Record<PlanPeriod, number> = {
  weekly: 7 * DAY_MS,
  monthly: 31 * DAY_MS,
  yearly: 366 * DAY_MS,
};

/** Throws when a plan is missing: both stores omit a product that they cannot load. */
export function mapProductsToPlans(products: StoreProduct[]): Plan[] {
  return PLAN_PERIODS.map((period) => {
    const productId = PRODUCT_IDS[period];
    const product = products.find((candidate) => candidate.productId === productId);
    if (!product) {
      throw new Error(`The store returned no product for productId ${productId}.`);
    }
    return { productId, localizedPrice: product.localizedPrice, period };
  });
}

function getExpiry(purchase: StorePurchase, period: PlanPeriod, nowMs: number): number {
  if (purchase.expiresAt === undefined) {
    // Play tells a client no expiry date. The current period ends at most one period from now.
    return nowMs + MAX_PERIOD_MS[period];
  }
  // The store has just listed the purchase, so it is valid now even if both dates have passed.
  return Math.max(purchase.expiresAt, purchase.gracePeriodExpiresAt ?? 0, nowMs);
}

/** Returns the paid plan that expires last, or null if there is none. */
export function findActiveEntitlement(
  purchases: StorePurchase[],
  nowMs: number,
): ActiveEntitlement | null {
  const entitlements = purchases.flatMap((purchase): ActiveEntitlement[] => {
    const plan = PLAN_PERIODS.find((period) => PRODUCT_IDS[period] === purchase.productId);
    return plan && !purchase.isPending
      ? [{ isPro: true, plan, expiresAt: getExpiry(purchase, plan, nowMs) }]
      : [];
  });
  return entitlements.sort((first, second) => second.expiresAt - first.expiresAt)[0] ?? null;
}
