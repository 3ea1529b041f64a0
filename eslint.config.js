import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const SERVER_AND_APP_APART = {
  regex: '(^|/)(server|mobile)/src/',
  message: 'The server and the app meet only in shared.',
};
const RUNS_EVERYWHERE = { regex: '^(node:|react)', message: 'shared runs everywhere.' };

const folders = (names) => ({
  regex: `^[./]+/(${names.join('|')})/`,
  message: 'Imports point one way. See docs/architecture.md.',
});

/** Each layer of folders may import from those after it, and never from those before. */
const oneWay = (root, layers, ...alsoForbidden) =>
  layers.slice(1).map((names, i) => ({
    files: names.map((name) => `${root}/${name}/**`),
    rules: forbid(SERVER_AND_APP_APART, folders(layers.slice(0, i + 1).flat()), ...alsoForbidden),
  }));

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
      ...forbid(SERVER_AND_APP_APART, RUNS_EVERYWHERE),
    },
  },
  {
    files: ['mobile/src/**'],
    rules: { ...NOT_ON_PHONES, 'no-console': 'error', ...forbid(SERVER_AND_APP_APART) },
  },
  { files: ['server/src/**'], rules: forbid(SERVER_AND_APP_APART) },
  ...oneWay('mobile/src', [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['stores'],
    ['services', 'wording'],
  ]),
  ...oneWay('server/src', [
    ['commands', 'standIn'],
    ['controllers', 'channels', 'jobs'],
    ['http'],
    ['services'],
    ['knowledge', 'mailers', 'workers', 'shops'],
    ['views'],
    ['models'],
    ['db'],
  ]),
  {
    files: ['server/src/controllers/**'],
    rules: forbid(SERVER_AND_APP_APART, folders(['models', 'commands', 'standIn'])),
  },
  ...oneWay('shared/src', [['services'], ['schemas'], ['content'], ['rules']], RUNS_EVERYWHERE),
  {
    files: ['{server,shared,mobile}/src/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
];
