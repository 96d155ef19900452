import { replaceEntitlement } from '@/data/entitlementRepository';
import {
  FREE_ENTITLEMENT,
  hasProAccess,
  type Entitlement,
  type Plan,
  type PurchaseResult,
} from '@/domain/entitlement';

import { ignoreRejection, tryOperation } from './bestEffort';
import type { ActionContext } from './stores';

export type RestoreResult = 'restored' | 'nothing_to_restore' | 'unavailable';

export interface ProActions {
  /** Asks the store and overwrites the cache. A failure leaves the cache as it is. */
  checkEntitlement: () => void;
  purchasePlan: (plan: Plan) => Promise<PurchaseResult | 'unavailable'>;
  restorePurchases: () => Promise<RestoreResult>;
}

export function getIsPro({ services, stores }: ActionContext): boolean {
  return hasProAccess(stores.pro.getState().entitlement, services.clock.getSample().wallMs);
}

export function createProActions({ services, stores }: ActionContext): ProActions {
  const { billing, clock, database } = services;
  let latestRequestId = 0;

  function storeEntitlement(entitlement: Entitlement): void {
    // Replies to checks that are still in flight are older than this one.
    latestRequestId += 1;
    // A purchase must unlock Pro even if the cache write fails; the next check writes it again.
    tryOperation(() => replaceEntitlement(database, entitlement, clock.getSample().wallMs));
    stores.pro.setState({ entitlement });
  }

  function checkEntitlement(): void {
    latestRequestId += 1;
    const requestId = latestRequestId;
    ignoreRejection(
      billing.getEntitlement().then((entitlement) => {
        if (requestId === latestRequestId) storeEntitlement(entitlement);
      }),
    );
  }

  async function purchasePlan(plan: Plan): Promise<PurchaseResult | 'unavailable'> {
    const result = await billing.purchase(plan.productId).catch(() => 'unavailable' as const);
    if (result === 'purchased') {
      // The offline grace covers the purchase until the check supplies its real expiry.
      storeEntitlement({ isPro: true, plan: plan.period, expiresAt: clock.getSample().wallMs });
      checkEntitlement();
    }
    return result;
  }

  async function restorePurchases(): Promise<RestoreResult> {
    const requestIdAtStart = latestRequestId;
    try {
      const entitlement = await billing.restore();
      // An empty reply must not undo a purchase that completed while it was in flight.
      if (entitlement || requestIdAtStart === latestRequestId) {
        storeEntitlement(entitlement ?? FREE_ENTITLEMENT);
      }
      return entitlement ? 'restored' : 'nothing_to_restore';
    } catch {
      return 'unavailable';
    }
  }

  return { checkEntitlement, purchasePlan, restorePurchases };
}
