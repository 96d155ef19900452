import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { useToast } from '@/components/toastContext';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import type { Plan } from '@/domain/entitlement';
import { strings } from '@/i18n/strings';
import { useActions, useServices } from '@/state/runtimeContext';
import { useIsPro } from '@/state/storeHooks';

type RequestKind = 'purchase' | 'restore' | 'manage';
type RequestResult = keyof typeof strings.paywall.results | null;

interface StoreRequest {
  pendingRequest: RequestKind | null;
  /** What came of the latest request, unless it unlocked Pro. */
  message: string | null;
  buyPlan: (plan: Plan) => void;
  requestRestore: () => void;
  manageSubscription: () => void;
}

/**
 * Runs one request to the store at a time, and closes the Paywall when it unlocks Pro.
 * `onUnavailable` is called when a purchase or a restore cannot reach the store.
 */
export function useStoreRequest(onUnavailable: () => void): StoreRequest {
  const { purchasePlan, restorePurchases } = useActions();
  const { billing } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [pendingRequest, setPendingRequest] = useState<RequestKind | null>(null);
  const [latestResult, setLatestResult] = useState<RequestResult>(null);
  const isPro = useIsPro();
  const runExclusively = useExclusiveTask();

  async function runRequest(
    kind: RequestKind,
    sendRequest: () => Promise<RequestResult>,
  ): Promise<void> {
    setPendingRequest(kind);
    setLatestResult(null);

    const result = await sendRequest();
    const hasUnlocked = result === 'purchased' || result === 'restored';
    if (hasUnlocked) showToast(strings.paywall.results[result]);
    // The user may have closed the Paywall while the store was working.
    if (hasUnlocked && navigation.isFocused()) {
      navigateBack();
      return;
    }
    setPendingRequest(null);
    if (result === 'unavailable' && kind !== 'manage') onUnavailable();
    else if (!hasUnlocked) setLatestResult(result);
  }

  const openManagement = (): Promise<RequestResult> =>
    billing.openSubscriptionManagement().then(
      () => null,
      () => 'unavailable',
    );

  // An approval arrives from outside the app, and can do so while the Paywall is open.
  const isApproved = latestResult === 'pending' && isPro;

  return {
    pendingRequest,
    message: latestResult && !isApproved ? strings.paywall.results[latestResult] : null,
    buyPlan: (plan) => runExclusively(() => runRequest('purchase', () => purchasePlan(plan))),
    requestRestore: () => runExclusively(() => runRequest('restore', restorePurchases)),
    manageSubscription: () => runExclusively(() => runRequest('manage', openManagement)),
  };
}
