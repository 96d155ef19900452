import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useSessionState } from '@/state/storeHooks';

/** Opens the Session screen when a session starts, and again if a link leads away from it. */
export function SessionRedirect(): null {
  const pathname = usePathname();
  const isUnfinished = useSessionState(
    ({ phase }) => phase.kind === 'running' || phase.kind === 'unsaved',
  );

  useEffect(() => {
    if (isUnfinished && pathname !== '/session') router.navigate('/session');
  }, [isUnfinished, pathname]);

  return null;
}
