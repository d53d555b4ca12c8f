import reactNative from '@react-native/eslint-config/flat';

const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});
const TESTS = ['**/*.test.ts', '**/*.test.tsx'];
const MISSING_IN_HERMES = 'Hermes does not have it.';

export default [
  {ignores: ['**/dist', '**/.cache', 'app/ios', 'app/android', 'app/vendor', 'test-results']},
  // The project has no Flow, and the preset's Flow plugin does not run on ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs', 'server/**', 'tools/**', 'testing/**'],
    languageOptions: {globals: {Buffer: 'readonly'}},
  },
  {
    files: ['core/**', 'app/**'],
    ignores: [...TESTS, '**/*.web.ts', '**/*.web.tsx', 'app/web/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'WebAssembly', 'crypto', 'structuredClone', 'Buffer'].map(name => ({
          name,
          message: MISSING_IN_HERMES,
        })),
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: forbidImports(
      'core imports nothing of ours and nothing of a platform.',
      ...['@deckbuilder/*', '**/app/**', '**/server/**', '**/testing/**', '**/tools/**'],
      ...['react', 'react-native*', '@react-native*', 'node:*'],
    ),
  },
  {
    files: ['app/**'],
    ignores: TESTS,
    rules: forbidImports(
      'Of our code, app imports only core.',
      ...['@deckbuilder/server', '**/server/**', '**/testing/**', '**/tools/**'],
    ),
  },
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: forbidImports(
      'Of our code, server imports only core.',
      ...['@deckbuilder/app', '**/app/**', '**/testing/**', '**/tools/**'],
    ),
  },
];
