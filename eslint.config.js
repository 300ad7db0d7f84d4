const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DOMAIN_DIRECTORIES = [
  'alerts',
  'auth',
  'cabinets',
  'care',
  'exports',
  'imports',
  'items',
  'levels',
  'money',
  'notifications',
  'pairing',
  'reminders',
  'reports',
  'tastings',
  'users',
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: './dev',
    message: 'Production code must not import dev/. Pass the stand-in from the dev entry.',
  },
  {
    target: toSourcePaths(['api', 'gateways']),
    from: toSourcePaths([...DOMAIN_DIRECTORIES, 'sync', 'components', 'screens', 'navigation']),
    message: 'api/ and gateways/ are the lowest layer. Pass the value in as a parameter.',
  },
  {
    target: toSourcePaths([...DOMAIN_DIRECTORIES, 'sync', 'utils', 'theme', 'i18n', 'store']),
    from: ['./src/components/**', './src/screens/**', './src/navigation/*Navigator.tsx'],
    message: 'Domain and support code must not import components, screens or navigators.',
  },
  {
    target: toSourcePaths(['components', 'hooks']),
    from: './src/screens',
    message: 'Shared code must not import screens/. Move the shared part to components/.',
  },
  {
    target: toSourcePaths(['screens', 'components']),
    from: ['./src/api/client.ts', './node_modules/axios'],
    message: 'Call the API through a query or mutation in a domain directory.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'coverage/',
    'ios/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // styled-components, axios and i18next document the default import that these rules flag.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.tsx', 'App.tsx'],
    rules: {
      'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'On a phone, a space outside <Text> is an error.',
        },
      ],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**', 'jest.*.js'],
    languageOptions: { globals: globals.jest },
    // jest.mock factories are hoisted above imports, so they load modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['e2e/**'],
    // Playwright reads a fixture's dependencies from its first parameter, which may be empty.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
