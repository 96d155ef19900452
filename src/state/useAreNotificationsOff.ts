import { useEffect, useState } from 'react';

import type { NotificationPermission } from '@/services/Services';

import { ignoreRejection } from './bestEffort';
import { useServices } from './runtimeContext';
import { useIsInForeground, useSetting } from './storeHooks';

/** Checks again on each return to the app, which may be from the system settings. */
export function useAreNotificationsOff(): boolean {
  const { notifications } = useServices();
  const isInForeground = useIsInForeground();
  const hasAsked = useSetting('hasStartedSession');
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  useEffect(() => {
    // After one refusal Android could still ask, but the app asks only on the first Start.
    const isOff = (permission: NotificationPermission): boolean =>
      permission === 'denied' || (hasAsked && permission === 'undetermined');
    if (isInForeground)
      ignoreRejection(notifications.getPermission().then(isOff).then(setIsPermissionDenied));
  }, [notifications, isInForeground, hasAsked]);

  return isPermissionDenied;
}
