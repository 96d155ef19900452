import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './Services';

export function createHaptics(): Haptics {
  return { playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light) };
}
