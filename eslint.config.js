import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const tests = ['**/*.test.*'];
const tooling = ['**/test/**', '**/dev/**'];
const client = ['@/*', '**/client/**'];
const server = ['@roundbrush/server/*', '**/server/**'];
const outsideClient = [...server, ...tooling];

/** Forbids the source in `files` to import any of `group`. */
const layer = (files, group, message, rules = {}) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
    ...rules,
  },
});

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    'data',
    'test-results',
    'client/{android,ios}',
  ]),
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: { react: { version: '19.2' } },
    rules: {
      // tsc and the test runners resolve imports already, and far faster.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Only the app's bundler needs each setting spelled out.
    ignores: ['client/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.native.test.*', 'test/native/**'],
    languageOptions: { globals: globals.jest },
  },
  layer(
    ['core/**'],
    [...client, ...server, ...tooling, 'node:*', 'react*', 'expo', 'expo-*'],
    'core has no I/O and no React.',
    {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock: pass `now` in.',
        },
      ],
    },
  ),
  layer(['server/**'], [...client, ...tooling], 'server imports only core.'),
  layer(['client/**'], outsideClient, 'client imports only core.'),
  layer(
    ['client/{app,components}/**'],
    [...outsideClient, '@/store/*', '@/services/*', 'react-redux'],
    'Screens reach the store and the services through hooks.',
  ),
  layer(
    ['client/hooks/**'],
    [...outsideClient, '@/app/*'],
    'Hooks do not know screens.',
  ),
  layer(
    ['client/store/**'],
    [...outsideClient, '@/app/*', '@/components/*', '@/hooks/*'],
    'The store knows only core and the services.',
  ),
  layer(
    ['client/services/**'],
    [...outsideClient, '@/app/*', '@/components/*', '@/hooks/*', '@/store/*'],
    'Services know only core and the outside world.',
  ),
]);
