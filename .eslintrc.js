const outsideTheApp = {
  group: ['**/dev/**', '**/test/**', '**/platform/device/**'],
  message: 'An entry point hands adapters and stand-ins in.',
};
const react = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', 'zustand'],
  message: 'Rules and services run without React.',
};
const layers = (...names) => ({
  group: names.map(name => `**/${name}/**`),
  message:
    'Imports run one way: screens, components and hooks, stores, services, rules.',
});
const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [outsideTheApp, ...patterns] },
    ],
  },
});
const views = ['screens', 'navigations', 'components', 'hooks', 'contexts'];

// Node and Chromium have these, so no test would miss them.
const NOT_IN_HERMES = 'Hermes, the engine on the tablet, lacks this.';
const missingGlobals = [
  'Atomics',
  'Buffer',
  'crypto',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
];
const missingProperties = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/', '!.*.js'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true, es2022: true },
    },
    {
      files: ['dev/**', 'test/**', 'bench/**'],
      env: { browser: true, node: true, es2022: true },
    },
    {
      // A Playwright fixture calls `use`, which is not React's.
      files: ['test/e2e/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'The app never asks whether it runs in a browser.',
          },
          { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
        ],
        'no-restricted-globals': [
          'error',
          ...missingGlobals.map(name => ({ name, message: NOT_IN_HERMES })),
          ...['fetch', 'WebSocket', 'XMLHttpRequest'].map(name => ({
            name,
            message: 'The app makes no network calls.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...missingProperties.map(use => ({ ...use, message: NOT_IN_HERMES })),
        ],
      },
    },
    forbid(['App.tsx', 'src/**']),
    forbid(['src/components/**', 'src/hooks/**'], layers('screens')),
    forbid(['src/stores/**'], layers(...views)),
    forbid(['src/services/**'], react, layers(...views, 'stores')),
    forbid(['src/rules/**'], react, layers(...views, 'stores', 'services')),
    forbid(['src/platform/**'], layers(...views, 'stores', 'services')),
    forbid(['src/platform/device/**'], layers(...views, 'stores'), {
      group: ['**/services/*', '!**/services/paths', '!**/services/tasks'],
      message: 'An adapter only translates.',
    }),
  ],
};
