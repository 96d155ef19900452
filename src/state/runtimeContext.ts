import { createContext, use } from 'react';

import type { Services } from '@/services/Services';

import type { Actions, AppRuntime } from './createAppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useActions(): Actions {
  return useRuntime().actions;
}

export function useServices(): Services {
  return useRuntime().services;
}
