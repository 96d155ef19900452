import 'expo-router/testing-library';

import { BackHandler } from 'react-native';

// The router replaces Reanimated with a mock that lacks `useReducedMotion` and runs no animation.
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
