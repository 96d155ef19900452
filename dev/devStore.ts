import { create } from 'zustand';

import type { DevControls } from './createDevEnvironment';

interface DevState {
  /** Null until the host has loaded. */
  controls: DevControls | null;
  /** The key of the mounted app: incrementing it restarts the app. */
  launchCount: number;
}

export const useDevStore = create<DevState>(() => ({ controls: null, launchCount: 0 }));
