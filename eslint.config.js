const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const SHIPPED = ['index.tsx', 'app/**', 'src/**'];
const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**'];

const toolingStaysOut = {
  regex: '^(\\.\\./)*(dev|test|bench|e2e)/',
  message: 'Stand-ins and fakes never ship. An entry point hands them in through Device.',
};
const coreStaysPlain = {
  regex: '^(react|expo|@expo|@react-native|zustand|@/(?!core/))',
  message: 'core is plain TypeScript. Ask for what you need through core/interfaces.',
};
const rulesStayPure = {
  regex: '(^|/)operations/',
  message: 'Operations call rules and models, never the other way round.',
};
const screensUseOperations = {
  regex: '^@/infrastructure/',
  message: 'Screens reach storage and the phone through operations and Services.',
};
const adaptersKnowNoScreens = {
  regex: '^@/(features|components|hooks|store|theme)/',
  message: 'infrastructure implements core/interfaces and knows nothing of the screens.',
};
const sharedKnowsNoFeature = {
  regex: '^@/features/',
  message: 'Shared parts serve every feature, so they depend on none.',
};

function layer(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingStaysOut, ...patterns] }] },
  };
}

const message = 'Hermes lacks this, though Node has it.';
const missingOnHermes = [
  ...['toSorted', 'toBase64', 'toHex', 'fromBase64', 'fromAsync', 'groupBy', 'formatToParts'].map(
    (property) => ({ property, message }),
  ),
  ...['RelativeTimeFormat', 'PluralRules', 'DisplayNames', 'ListFormat', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property, message }),
  ),
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'dist', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: 'test/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message },
        { name: 'crypto', message },
        { name: 'fetch', message: 'The app makes no network calls.' },
      ],
    },
  },
  { files: TESTS, rules: { 'import/no-unresolved': ['error', { ignore: ['^test/'] }] } },
  layer(SHIPPED),
  layer(['src/core/**'], coreStaysPlain),
  layer(['src/core/{logic,models,interfaces}/**'], coreStaysPlain, rulesStayPure),
  layer(['src/infrastructure/**'], adaptersKnowNoScreens),
  layer(['app/**', 'src/features/**'], screensUseOperations),
  layer(['src/{components,hooks,store,theme}/**'], screensUseOperations, sharedKnowsNoFeature),
]);
