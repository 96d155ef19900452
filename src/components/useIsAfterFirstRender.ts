import { useDeferredValue } from 'react';

/** False for a screen's first render, so that it opens at once and its heavy parts follow. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}
