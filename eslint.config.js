const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** A layer imports only from layers with a higher index. */
const LAYERS = [
  'dev',
  'src/App.tsx',
  'app',
  'src/screens',
  'src/components',
  'src/theme',
  'src/store',
  'src/commands',
  'src/lib',
  'src/database',
  'src/services',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));
const screenZones = fs.readdirSync(path.join(__dirname, 'src/screens')).map((screenName) => ({
  target: `src/screens/${screenName}`,
  from: 'src/screens',
  except: [screenName],
}));
const deviceServiceZone = { target: LAYERS.slice(1, -1), from: 'src/services/device' };

const restrictedImports = [
  ...[
    'lodash',
    'date-fns',
    'lucide-react-native',
    '@expo-google-fonts/fraunces',
    '@expo-google-fonts/inter',
  ].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the subpath: the barrel bundles the whole package.',
  })),
  {
    name: 'react-native-paper',
    importNames: ['Appbar', 'Checkbox', 'Chip', 'List', 'RadioButton', 'Searchbar'],
    message: 'This component needs an icon font. Use the equivalent in src/components.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog or useToast.' },
];

const restrictedProps = [
  {
    selector: 'JSXOpeningElement[name.name="FlashList"] > JSXAttribute[name.name="keyExtractor"]',
    message: 'With keys, FlashList 2.0.2 can throw when data shrinks after scrolling.',
  },
  {
    selector: 'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
    message: 'React Native maps aria-live on View only. Use accessibilityLiveRegion.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'func-style': ['error', 'declaration'],
      'no-nested-ternary': 'error',
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', afterEach: 'readonly', jest: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, deviceServiceZone] },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-syntax': ['error', ...restrictedProps],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch'],
    },
  },
  {
    files: ['src/{commands,lib,database}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|@?expo)($|[-/])' }] }],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
]);
