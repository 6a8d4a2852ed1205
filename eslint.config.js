const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['operations'],
  ['services'],
  ['constants', 'data', 'locales', 'utils'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
  'subscribeToTopicAsync',
  'setAutoServerRegistrationEnabledAsync',
];
const MISSING_INTL_CLASSES = [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
  'Locale',
];

const restrictedImportPaths = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  ...['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/baloo-2'].map(
    (name) => ({
      name,
      message: 'Import by path: the index adds the whole package to the bundle.',
    }),
  ),
];

const restrictedSyntax = [
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
    message: 'Hermes has no iterator methods. Spread the iterator into an array.',
  },
  {
    selector: `ImportSpecifier[imported.name=/^(${NETWORK_METHODS.join('|')})$/]`,
    message: NETWORK_MESSAGE,
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@test/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components/ui', from: './src/components', except: ['./ui'] },
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['Temporal', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...['toSorted', 'groupBy', 'fromAsync', 'formatRange', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...MISSING_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-imports': ['error', { paths: restrictedImportPaths }],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: ['src/domain/**', 'src/operations/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImportPaths,
          patterns: [
            { regex: '^@?(react|expo)', message: 'This layer is independent of React and Expo.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Take the current time as a parameter or from the Clock service.',
        },
      ],
    },
  },
]);
