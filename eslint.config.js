const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];
const MISSING_IN_HERMES = 'Hermes does not implement it on every platform.';

const restrictedImports = [
  { name: 'react-native', importNames: ['Alert'], message: 'Use the dialogs of src/ui.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon from its own module: the index bundles the whole set.',
  },
  ...['drizzle-orm/expo-sqlite', 'drizzle-orm/expo-sqlite/query'].map((name) => ({
    name,
    importNames: ['useLiveQuery'],
    message: 'It watches only the main table of a query. Use createQueryHook.',
  })),
];

const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'globalThis', property: 'crypto' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES }));

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '{,dev/}{android,ios}/',
    'build/',
    'coverage/',
    'test-results/',
    'src/store/migrations/',
  ]),
  expoConfig,
  {
    // tsc and dependency-cruiser check these, in a fraction of the time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowBoolean: false, allowNullish: false, allowNumber: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      curly: ['error', 'multi-line'],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'fc.assert returns a promise. Await it, or the test cannot fail.',
        },
      ],
    },
  },
  {
    // drizzle infers row types from the column builders' own inferred types.
    files: ['src/store/schema/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto', 'Buffer', 'document', 'window', 'localStorage'].map((name) => ({
          name,
          message: MISSING_IN_HERMES,
        })),
        { name: '__DEV__', message: 'Pass the difference in through Services.' },
      ],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: MISSING_IN_HERMES },
        {
          selector: 'CallExpression[callee.property.name="transaction"]',
          message: "drizzle's transaction() leaks statements. Use runTransaction.",
        },
      ],
    },
  },
);
