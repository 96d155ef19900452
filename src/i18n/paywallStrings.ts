import type { Plan, PlanPeriod, ProBenefit } from '@/domain/entitlement';

const PERIOD_UNITS: Record<PlanPeriod, string> = {
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
const PLAN_NAMES: Record<PlanPeriod, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

const formatPrice = (plan: Plan): string => `${plan.localizedPrice} / ${PERIOD_UNITS[plan.period]}`;

export const paywallStrings = {
  title: 'Storey Pro',
  alwaysFree: 'Studying and building are always free.',
  headlines: {
    materials: 'Build in marble and more',
    lengths: 'Study for any length',
    subjects: 'Room for every subject',
    history: 'See your whole city',
    sharing: 'Share in full detail',
  } satisfies Record<ProBenefit, string>,
  benefits: {
    materials: 'Five materials for your tower',
    lengths: 'Sessions of any length',
    subjects: 'Unlimited subjects',
    history: 'Your full history',
    sharing: 'High-resolution sharing',
  } satisfies Record<ProBenefit, string>,
  plans: 'Plans',
  planNames: PLAN_NAMES,
  price: formatPrice,
  buy: 'Buy',
  buyPlan: (plan: Plan): string => `Buy for ${formatPrice(plan)}`,
  renewal: 'Renews automatically until you cancel in your store account.',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  loading: 'Getting prices from the store…',
  unavailableBody: 'Your timer works without it.',
  results: {
    purchased: 'Welcome to Storey Pro. Everything is unlocked.',
    restored: 'Storey Pro is restored.',
    cancelled: 'Purchase cancelled. Nothing has changed.',
    failed: 'The purchase did not go through. Please try again.',
    pending: 'Your purchase is awaiting approval. Pro unlocks once it is approved.',
    nothing_to_restore: 'This store account has no subscription to restore.',
    unavailable: 'Store unavailable, try again',
  },
  activeTitle: 'You have Storey Pro',
  activePlan: (period: PlanPeriod): string => `${PLAN_NAMES[period]} plan, active`,
  manage: 'Manage subscription',
};
