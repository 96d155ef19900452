import { router, type Href } from 'expo-router';

import type { ProBenefit } from '@/domain/entitlement';

/** The Paywall leads with `benefit`, the one that the user has just reached for. */
export function getPaywallHref(benefit?: ProBenefit): Href {
  return { pathname: '/paywall', params: benefit ? { benefit } : {} };
}

export function openPaywall(benefit?: ProBenefit): void {
  router.navigate(getPaywallHref(benefit));
}
