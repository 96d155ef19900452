const expoPreset = require('jest-expo/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [babelTransformer, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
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
  // The first test of a run also pays for transforming the app on a cold cache.
  testTimeout: 60_000,
};
