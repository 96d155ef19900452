import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getProgress, type Session } from '@/domain/session';
import { useRuntime } from '@/state/runtimeContext';

/**
 * Follows the tick without rendering or animating: the light moves a fraction of a point a second.
 * Reanimated would render after each update, but for the feature flag that package.json turns off.
 */
export function useFillProgress(session: Session): SharedValue<number> {
  const { stores } = useRuntime();
  const progress = useSharedValue(getProgress(session, stores.clock.getState().nowMs));

  useEffect(
    () =>
      stores.clock.subscribe(({ nowMs }) => {
        const { phase } = stores.session.getState();
        if (phase.kind === 'running') progress.set(getProgress(phase.session, nowMs));
        // The light of an abandoned session stays where it was.
        else if ('outcome' in phase && phase.outcome.status === 'completed') progress.set(1);
      }),
    [stores, progress],
  );

  return progress;
}
