import type { Lifecycle, LifecycleState } from '@/services/Services';

import { createListenerSet } from './createListenerSet';

export interface FakeLifecycle extends Lifecycle {
  setState: (state: LifecycleState) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = createListenerSet<[LifecycleState]>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: listeners.subscribe,
    setState(state) {
      currentState = state;
      listeners.emit(state);
    },
  };
}
