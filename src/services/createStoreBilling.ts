import {
  FREE_ENTITLEMENT,
  type ActiveEntitlement,
  type Plan,
  type PurchaseResult,
} from '@/domain/entitlement';
import { SECOND_MS } from '@/domain/time';

import { storeBillingModule, type StorePurchase } from '../../modules/store-billing';
import type { Billing } from './Services';
import { findActiveEntitlement, mapProductsToPlans, PRODUCT_IDS } from './storeProducts';

const STORE_TIMEOUT_MS = 15 * SECOND_MS;

/** Not for a call that shows store UI: the user may take any time to answer it. */
function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`The store did not respond within ${STORE_TIMEOUT_MS} ms.`));
    }, STORE_TIMEOUT_MS);
    request.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

/** Offline, both stores can answer from a cache, and that answer must not count as a check. */
async function assertOnline(): Promise<void> {
  if (!(await applyTimeout(storeBillingModule.isOnline()))) {
    throw new Error('The store is unreachable because the device is offline.');
  }
}

async function getPlans(): Promise<Plan[]> {
  await assertOnline();
  const products = await applyTimeout(storeBillingModule.getProducts(Object.values(PRODUCT_IDS)));
  return mapProductsToPlans(products);
}

async function getPurchases(): Promise<StorePurchase[]> {
  await assertOnline();
  return applyTimeout(storeBillingModule.getPurchases());
}

async function getActiveEntitlement(): Promise<ActiveEntitlement | null> {
  return findActiveEntitlement(await getPurchases(), Date.now());
}

/** Play also reports a product as owned while its payment is pending or its account is on hold. */
async function getOwnedProductResult(productId: string): Promise<PurchaseResult> {
  const ownedPurchase = (await getPurchases()).find((owned) => owned.productId === productId);
  if (!ownedPurchase) {
    return 'failed';
  }
  return ownedPurchase.isPending ? 'pending' : 'purchased';
}

async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  // The purchase call has no timeout, so a call that has one first confirms that the store responds.
  await getPlans();

  const outcome = await storeBillingModule.purchase(productId);
  switch (outcome) {
    case 'purchased':
    case 'pending':
    case 'cancelled':
      return outcome;
    case 'alreadyOwned':
      return getOwnedProductResult(productId);
    case 'unverified':
    case 'error':
      return 'failed';
    case 'unreachable':
      throw new Error(`The store became unreachable during the purchase of ${productId}.`);
  }
}

export function createStoreBilling(): Billing {
  return {
    getPlans,
    purchase: purchaseProduct,
    restore: async () => {
      await assertOnline();
      await storeBillingModule.syncPurchases();
      return getActiveEntitlement();
    },
    getEntitlement: async () => (await getActiveEntitlement()) ?? FREE_ENTITLEMENT,
    openSubscriptionManagement: async () => {
      await assertOnline();
      await storeBillingModule.openSubscriptionManagement();
    },
    subscribe: (listener) => {
      const subscription = storeBillingModule.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },
  };
}
