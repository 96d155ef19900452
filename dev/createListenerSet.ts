import type { Unsubscribe } from '@/services/Services';

interface ListenerSet<Arguments extends unknown[]> {
  subscribe: (listener: (...args: Arguments) => void) => Unsubscribe;
  emit: (...args: Arguments) => void;
}

export function createListenerSet<Arguments extends unknown[] = []>(): ListenerSet<Arguments> {
  const listeners = new Set<(...args: Arguments) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
