import { renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '@/state/runtimeContext';

import type { TestApp } from './launchApp';

/** Renders a hook of `src/state` against a launched app. */
export function renderAppHook<Result>(app: TestApp, useResult: () => Result) {
  return renderHook(useResult, {
    wrapper: ({ children }) => <RuntimeContext value={app.runtime}>{children}</RuntimeContext>,
  }).result;
}
