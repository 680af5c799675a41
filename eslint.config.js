const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only itself and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'hooks',
  'state',
  'services',
  'domain',
  'theme',
  'i18n',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} must not import a higher layer.`,
}));

const releaseZone = {
  target: ['./src', './functions', './index.ts'],
  from: ['./dev', './tests', './benchmarks'],
  message: 'Release code must not import development code.',
};

const noDevelopmentSwitch = [
  { selector: "Identifier[name='__DEV__']", message: 'Inject a service from the entry point.' },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Inject browser replacements from dev/.',
  },
];

const noSystemTime = [
  {
    selector: "CallExpression[callee.object.name='Date'][callee.property.name='now']",
    message: 'Read the time from Clock.',
  },
  {
    selector: "NewExpression[callee.name='Date'][arguments.length=0]",
    message: 'Read the time from Clock.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/lib', 'screenshots']),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: './tsconfig.json', extensions: ['.ts', '.tsx', '.ios.ts', '.js'] },
      },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '~/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': ['error', ...noDevelopmentSwitch, ...noSystemTime],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/services/clock/systemClock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...noDevelopmentSwitch] },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
