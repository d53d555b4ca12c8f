import {readdirSync} from 'node:fs';
import reactNative from '@react-native/eslint-config/flat';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';

/** The folders of `core`, lowest first. A folder imports only from the rows before its own. */
const CORE_LAYERS = [
  ['shared'],
  ['store', 'api'],
  ['account', 'sync', 'cards'],
  ['catalogue', 'recognition', 'collection', 'deckRules'],
  ['tracking', 'scoring', 'trades', 'play'],
  ['decks'],
  ['formats', 'ai', 'tray'],
  ['insights'],
  ['records', 'upkeep'],
];

const layerZones = CORE_LAYERS.flatMap((layer, level) =>
  layer.map(folder => ({
    target: `core/${folder}`,
    from: 'core',
    except: [folder, 'node_modules', ...CORE_LAYERS.slice(0, level).flat()],
    message: `core/${folder} imports only from lower layers.`,
  })),
);
const unlayered = readdirSync('core', {withFileTypes: true})
  .filter(entry => entry.isDirectory() && entry.name !== 'node_modules')
  .find(({name}) => !CORE_LAYERS.flat().includes(name));
if (unlayered) throw new Error(`core/${unlayered.name} has no place in CORE_LAYERS.`);

const SHIPPED_TOOLS = ['launch', 'cards', 'model'].map(folder => `tools/${folder}`);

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
  {
    files: ['core/**', 'app/**', 'server/**', 'tools/**'],
    ignores: TESTS,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({project: 'app/tsconfig.json'})],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: SHIPPED_TOOLS,
              from: 'testing',
              message: 'Nothing that ships imports testing.',
            },
            {
              target: 'app/src/{hooks,services,database,locale,theme}/**',
              from: 'app/src/{components,screens}/**',
              message: 'Hooks and services import no components.',
            },
            {
              target: 'app/src/{screens,components,hooks}/**',
              from: 'core/cards/scryfallGateway.ts',
              message: 'Ask the CardProvider from useServices().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/hooks/useStore.ts'],
    rules: {
      // A browser draws a string outside Text, and a phone crashes on it.
      'react-native/no-raw-text': ['error', {skip: ['AppText', 'SvgText']}],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='tx'][callee.property.name=/^(put|set|remove|write)$/]",
          message: 'Write to the store through a rule in core.',
        },
        {
          selector: 'ImportDeclaration[source.value=/^\\.\\..*(?<!\\.json)$/]',
          message: "Import from another folder as '@/…'.",
        },
      ],
    },
  },
];
