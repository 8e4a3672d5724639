const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer, and the other layers that it may import. */
const ALLOWED_IMPORTS = {
  'index.tsx': ['App.tsx', 'device', 'lib'],
  dev: ['App.tsx', 'device', 'lib', 'components', 'theme'],
  'App.tsx': ['components', 'hooks', 'lib', 'theme'],
  app: ['components', 'hooks', 'lib', 'theme'],
  components: ['hooks', 'lib', 'theme'],
  hooks: ['lib', 'theme'],
  device: ['lib', 'theme'],
  lib: [],
  theme: [],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'test', 'e2e', 'bench'];

const LAYER_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: LAYERS.filter((layer) => layer !== target && !allowed.includes(layer)),
  })),
  { target: ['dev', 'components/ui'], from: 'components', except: ['./ui'] },
];

const APP_FILES = ['index.tsx', 'App.tsx', '{app,components,hooks,device,lib,theme}/**/*.{ts,tsx}'];

const OFFLINE = 'The app makes no network calls.';
const MISSING_ON_HERMES = 'Hermes does not have this.';

const restrictGlobals = (names, message) => names.map((name) => ({ name, message }));
const restrictProperties = (paths, message) =>
  paths.map((path) => {
    const [property, object] = path.split('.').reverse();
    return { object, property, message };
  });

const RESTRICTED_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/<name>.',
  },
  { name: 'expo-constants', message: 'Only expo-router needs it.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use showDialog.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screens', 'test-results']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'], OFFLINE),
        ...restrictGlobals(
          ['Buffer', 'crypto', 'Worker', 'window', 'document', 'navigator', 'localStorage'],
          MISSING_ON_HERMES,
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...restrictProperties(
          ['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'],
          OFFLINE,
        ),
        ...restrictProperties(
          [
            'toSorted',
            'toBase64',
            'Array.fromAsync',
            'Uint8Array.fromBase64',
            'RegExp.escape',
            'Intl.ListFormat',
            'Intl.PluralRules',
            'Intl.RelativeTimeFormat',
            'Intl.Segmenter',
            'Intl.DisplayNames',
            'Intl.Locale',
          ],
          MISSING_ON_HERMES,
        ),
        ...restrictProperties(
          ['localeCompare'],
          'It stalls a sort on Android. Use compareNaturally.',
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: MISSING_ON_HERMES },
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
          message: 'A falsy 0 or "" would leak outside <Text>. Use a ternary.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORTS,
          patterns: [
            { group: ['node:*'] },
            {
              group: ['fflate'],
              importNamePattern: '^(Async.*|zip|unzip|deflate|inflate)$',
              message: 'Hermes has no Worker.',
            },
          ],
        },
      ],
    },
  },
  {
    files: APP_FILES,
    // Drizzle infers the row types from the schema builders' return values.
    ignores: ['lib/db/schema/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['lib/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)($|[-/])', message: 'lib/ is plain TypeScript.' }] },
      ],
    },
  },
]);
