import { Platform } from 'react-native';

import { screenLockModule } from '../../modules/screen-lock';
import type { ScreenLock } from './Services';

export function createScreenLock(): ScreenLock {
  return {
    canDetectScreenLock: () => screenLockModule.canDetectScreenLock(),
    isDetectionGuaranteed: Platform.OS === 'android',
    getBackgroundEvent: () => screenLockModule.getBackgroundEvent(),
    clearBackgroundEvent: (backgroundedAt) => screenLockModule.clearBackgroundEvent(backgroundedAt),
    subscribe: (listener) => {
      const subscription = screenLockModule.addListener('onBackgroundEventSettled', () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
