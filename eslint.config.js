const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'geocodeAsync',
  'reverseGeocodeAsync',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const INTL_MISSING_IN_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'DurationFormat',
  'supportedValuesOf',
];
const offline = 'Glovekeep makes no network request.';
const hermes = 'Hermes lacks this, although Node and Chromium have it.';
const queue = "Use the database's own queue of whole transactions.";

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/.phones/', 'test-results/'] },
  expoConfig,
  {
    // The type check resolves imports already, and these rules parse every imported library.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js', '.*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{app,components,src}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Screens, locales and adapters are required on first use, to keep launch short.
      '@typescript-eslint/no-require-imports': 'off',
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message: offline }))],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: offline },
        { name: 'date-fns', message: "Import by path, as in 'date-fns/addDays'." },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: offline })),
        ...INTL_MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property, message: hermes })),
        ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({ property, message: hermes })),
        ...['transaction', 'withTransactionAsync', 'withExclusiveTransactionAsync'].map((property) => ({
          property,
          message: queue,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: hermes },
        { selector: `ImportSpecifier[imported.name=/^(${NETWORK_METHODS.join('|')})$/]`, message: offline },
      ],
    },
  },
]);
