import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const layers = (names, message) => ({ regex: `(^|/)(${names.join('|')})/`, message });

const SERVER_AND_APP_APART = {
  regex: '(^|/)(server|mobile)/src/',
  message: 'The server and the app meet only in shared.',
};
const APP_DIRECTION = 'Imports point from screens to stores to services to shared.';
const SERVER_DIRECTION = 'Imports point from controllers to services to models.';

// Node has these and Hermes does not, so no test would notice.
const NOT_ON_PHONES = {
  'no-restricted-globals': ['error', 'crypto', 'Buffer'],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted' },
    ...['RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
      object: 'Intl',
      property,
    })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ],
};

export default [
  {
    ignores: ['web/', 'data/', 'test-results/', 'mobile/.expo/', 'mobile/android/', 'mobile/ios/'],
  },
  js.configs.recommended,
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.web.js'] } },
      // Its build re-exports in a way that the plugin cannot follow.
      'import/ignore': ['@rn-primitives', 'node_modules[\\/]+@?react-native'],
    },
    rules: {
      // With no type checker, nothing else catches a misspelt import.
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      'no-unused-vars': ['error', { varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
      'no-console': 'off',
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: [
      '*.js',
      '{server,scripts,bench,e2e}/**',
      '**/test/**',
      'mobile/*.config.js',
      'mobile/plugins/**',
    ],
    languageOptions: { globals: globals.node },
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: ['**/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['shared/src/**'],
    rules: {
      ...NOT_ON_PHONES,
      ...forbid(SERVER_AND_APP_APART, {
        regex: '^(node:|react)',
        message: 'shared runs everywhere.',
      }),
    },
  },
  {
    files: ['mobile/src/**'],
    rules: { ...NOT_ON_PHONES, 'no-console': 'error', ...forbid(SERVER_AND_APP_APART) },
  },
  {
    files: ['mobile/src/stores/**'],
    rules: forbid(
      SERVER_AND_APP_APART,
      layers(['screens', 'components', 'navigation', 'hooks'], APP_DIRECTION),
    ),
  },
  {
    files: ['mobile/src/services/**'],
    rules: forbid(
      SERVER_AND_APP_APART,
      layers(['screens', 'components', 'navigation', 'hooks', 'stores'], APP_DIRECTION),
    ),
  },
  { files: ['server/src/**'], rules: forbid(SERVER_AND_APP_APART) },
  {
    files: ['server/src/controllers/**'],
    rules: forbid(SERVER_AND_APP_APART, layers(['models'], SERVER_DIRECTION)),
  },
  {
    files: ['server/src/services/**'],
    rules: forbid(SERVER_AND_APP_APART, layers(['controllers', 'http'], SERVER_DIRECTION)),
  },
  {
    files: ['server/src/models/**'],
    rules: forbid(
      SERVER_AND_APP_APART,
      layers(['controllers', 'http', 'services'], SERVER_DIRECTION),
    ),
  },
];
