import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useActions } from '@/state/runtimeContext';
import { useSessionState } from '@/state/storeHooks';

/** Holds an unfinished session on its screen, and closes an ended one that is not on it. */
export function SessionRedirect(): null {
  const { closeEndedSession } = useActions();
  const pathname = usePathname();
  const phaseKind = useSessionState(({ phase }) => phase.kind);

  useEffect(() => {
    if (pathname === '/session') return;
    if (phaseKind === 'running' || phaseKind === 'unsaved') router.navigate('/session');
    // The screen cannot do this itself: a session can end while the error screen replaces it.
    if (phaseKind === 'ended') closeEndedSession();
  }, [phaseKind, pathname, closeEndedSession]);

  return null;
}
