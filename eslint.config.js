const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'tests/**', 'e2e/**'];

/** The directories of `src` that each directory of `src` may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['state', 'scene', 'components', 'i18n', 'services', 'domain'],
  state: ['data', 'services', 'domain'],
  scene: ['components', 'domain'],
  components: ['i18n', 'domain'],
  services: ['data', 'i18n', 'domain'],
  i18n: ['domain'],
  data: ['domain'],
  domain: [],
};

const FEATURES = [
  'city',
  'import',
  'paywall',
  'session',
  'settings',
  'share',
  'shell',
  'subjects',
  'tower',
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: ['./src', './index.ts'], from: './dev' },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'formatToParts' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it on both platforms.' }));

const INDEX_IMPORTS = ['@expo/vector-icons', 'date-fns'].map((name) => ({
  name,
  message: 'Import the subpath: Metro bundles everything that an index exports.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', 'ios', 'android', 'test-results'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: INDEX_IMPORTS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: INDEX_IMPORTS, patterns: ['react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
