import { router } from 'expo-router';

import type { ProBenefit } from '@/domain/entitlement';

/** The Paywall leads with `benefit`, the one that the user has just reached for. */
export function openPaywall(benefit?: ProBenefit): void {
  router.navigate({ pathname: '/paywall', params: benefit ? { benefit } : {} });
}
