const expoPreset = require('jest-expo/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [babelTransformer, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];

const sharedConfig = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
  // Tests run the output of React Compiler, as the app does.
  transform: {
    [SCRIPT_PATTERN]: [
      babelTransformer,
      { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
    ],
  },
};

module.exports = {
  // Loading the router and Reanimated is slow, so only the tests that render routes do it.
  projects: [
    { ...sharedConfig, displayName: 'unit', testMatch: ['**/__tests__/**/*.test.{ts,tsx}'] },
    {
      ...sharedConfig,
      displayName: 'routes',
      testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpRouteTests.ts'],
    },
  ],
  // The first test of a run also pays for transforming the app on a cold cache.
  testTimeout: 60_000,
};
