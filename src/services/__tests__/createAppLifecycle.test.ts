import { AppState } from 'react-native';

import { createAppLifecycle } from '../createAppLifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the AppState %s as %s', (status, expectedState) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);

  addEventListener.mock.lastCall?.[1](status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
