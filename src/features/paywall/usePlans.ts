import { useEffect, useState } from 'react';

import { PLAN_PERIODS, type Plan, type PlanPeriod } from '@/domain/entitlement';
import { useServices } from '@/state/runtimeContext';

export type PlansState =
  { kind: 'loading' } | { kind: 'unavailable' } | { kind: 'loaded'; plans: Plan[] };

interface Plans {
  plansState: PlansState;
  selectedPlan: Plan | undefined;
  selectPeriod: (period: PlanPeriod) => void;
  reloadPlans: () => void;
  hidePlans: () => void;
}

function sortPlans(plans: Plan[]): Plan[] {
  return PLAN_PERIODS.flatMap((period) => plans.filter((plan) => plan.period === period));
}

/** Loads the store's prices. They are never cached, so a stale one is never shown. */
export function usePlans(): Plans {
  const { billing } = useServices();
  const [plansState, setPlansState] = useState<PlansState>({ kind: 'loading' });
  const [selectedPeriod, selectPeriod] = useState<PlanPeriod>('yearly');
  const isLoading = plansState.kind === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setPlansState({ kind: 'loaded', plans: sortPlans(plans) }),
      () => setPlansState({ kind: 'unavailable' }),
    );
  }, [billing, isLoading]);

  const plans = plansState.kind === 'loaded' ? plansState.plans : [];
  return {
    plansState,
    selectedPlan: plans.find((plan) => plan.period === selectedPeriod),
    selectPeriod,
    reloadPlans: () => setPlansState({ kind: 'loading' }),
    hidePlans: () => setPlansState({ kind: 'unavailable' }),
  };
}
