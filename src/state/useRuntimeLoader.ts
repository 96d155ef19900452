import { useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/data/prepareDatabase';
import type { CreateServices, Unsubscribe } from '@/services/Services';

import { createAppRuntime, type AppRuntime } from './createAppRuntime';

export type LaunchFailure = 'newer_database' | 'unopenable_database';

type LaunchState =
  | { kind: 'loading' }
  | { kind: 'ready'; runtime: AppRuntime }
  | { kind: 'failed'; failure: LaunchFailure };

/** Creates the runtime and keeps it running while the calling component is mounted. */
export function useRuntimeLoader(createServices: CreateServices): {
  launchState: LaunchState;
  retryLaunch: () => void;
} {
  const [launchState, setLaunchState] = useState<LaunchState>({ kind: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    let stopRuntime: Unsubscribe | undefined;
    Promise.resolve()
      .then(createServices)
      .then((services) => {
        if (!isMounted) return;
        const runtime = createAppRuntime(services);
        stopRuntime = runtime.startRuntime();
        setLaunchState({ kind: 'ready', runtime });
      })
      .catch((error: unknown) => {
        const isNewer = error instanceof NewerDatabaseError;
        setLaunchState({
          kind: 'failed',
          failure: isNewer ? 'newer_database' : 'unopenable_database',
        });
      });
    return () => {
      isMounted = false;
      stopRuntime?.();
    };
  }, [createServices, attemptCount]);

  return { launchState, retryLaunch: () => setAttemptCount(attemptCount + 1) };
}
