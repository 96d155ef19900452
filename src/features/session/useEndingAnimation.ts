import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { returnToTower } from '@/components/returnToTower';
import type { FinalStatus } from '@/domain/session';
import { ENDING_DURATION_MS, LANDING_TIME_MS } from '@/scene/session/endingTimeline';
import { ignoreRejection } from '@/state/bestEffort';
import { useServices } from '@/state/runtimeContext';
import { useIsInForeground } from '@/state/storeHooks';

/** Plays the ending once the user can see it, then returns to Tower. Returns its time. */
export function useEndingAnimation(endedStatus: FinalStatus | null): SharedValue<number> {
  const { haptics } = useServices();
  const isInForeground = useIsInForeground();
  const isFocused = useIsFocused();
  const timeMs = useSharedValue(0);
  const hasLandedRef = useRef(false);

  useEffect(() => {
    if (endedStatus === null || !isInForeground || !isFocused) return;
    // A block lands once: an ending that was interrupted after the landing is not replayed.
    if (hasLandedRef.current) {
      returnToTower();
      return;
    }
    timeMs.set(0);
    timeMs.set(
      // The scene has its own motion for Reduce Motion, which still needs the time to pass.
      withTiming(ENDING_DURATION_MS, {
        duration: ENDING_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const landingTimeoutId = setTimeout(() => {
      hasLandedRef.current = true;
      if (endedStatus === 'completed') ignoreRejection(haptics.playLightImpact());
    }, LANDING_TIME_MS);
    const endTimeoutId = setTimeout(returnToTower, ENDING_DURATION_MS);
    return () => {
      cancelAnimation(timeMs);
      clearTimeout(landingTimeoutId);
      clearTimeout(endTimeoutId);
    };
  }, [endedStatus, isInForeground, isFocused, haptics, timeMs]);

  return timeMs;
}
