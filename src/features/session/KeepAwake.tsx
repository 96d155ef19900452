import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useCanAllowScreenSleep, useSetting } from '@/state/storeHooks';

function WakeLock(): null {
  // On Android, releasing the lock rejects when the app has no Activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on, unless the user has turned that off and a lock will be detected. */
export function KeepAwake(): ReactElement | null {
  const isEnabled = useSetting('isKeepAwakeEnabled');
  const canAllowScreenSleep = useCanAllowScreenSleep();
  return isEnabled || !canAllowScreenSleep ? <WakeLock /> : null;
}
