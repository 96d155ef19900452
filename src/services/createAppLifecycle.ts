import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from './Services';

/** iOS can report `unknown` during launch, when the app is neither interactive nor away. */
function mapAppState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppLifecycle(): Lifecycle {
  return {
    getState: () => mapAppState(AppState.currentState),
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(mapAppState(status)),
      );
      return () => subscription.remove();
    },
  };
}
