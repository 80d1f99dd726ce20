const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A directory may import only the directories that follow it.
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'utils',
  'locales',
  'constants',
  'domain',
];
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const forbidDirectories = (directories) => ({
  regex: `^@/(${directories.join('|')})(/|$)`,
  message: 'This import violates the import direction in docs/architecture.md.',
});
const forbidPackages = (regex, message) => ({ regex, message });

const PRODUCTION_PATTERNS = [
  forbidDirectories(['dev', 'tests', 'benchmarks']),
  { regex: '^\\.\\./', message: 'Use the @/ alias, so that the import direction can be checked.' },
  forbidPackages('^dayjs/plugin/timezone', 'dayjs.tz() is incorrect on Hermes. Use domain/time.'),
];
const FIREBASE_PATTERN = forbidPackages('^@?firebase', 'Only services/ and functions/ import Firebase.');
const PLATFORM_PATTERN = forbidPackages(
  '^(react|expo|@react|@expo|node:|axios)',
  'domain/ is pure: no React and no I/O.',
);

// These lists describe Hermes 0.14, with the globals that React Native 0.83 and Expo add.
const GLOBALS_MISSING_ON_HERMES = [
  'Blob',
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'MessageChannel',
  'SharedArrayBuffer',
  'window',
];
const STATIC_MEMBERS_MISSING_ON_HERMES = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  process: ['nextTick'],
  Promise: ['try', 'withResolvers'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const METHODS_MISSING_ON_HERMES = [
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'toWellFormed',
  'union',
];
const PROPERTIES_MISSING_ON_HERMES = [
  ...Object.entries(STATIC_MEMBERS_MISSING_ON_HERMES).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
  ...METHODS_MISSING_ON_HERMES.map((property) => ({ property, allowObjects: ['z'] })),
];
const SYNTAX_MISSING_ON_HERMES = [
  {
    // Matches map.values().filter(), and not Object.values(record).filter(), which has an argument.
    selector:
      'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name="matchAll"]',
    message: 'Hermes has no iterator helpers. Pass the iterator to Array.from.',
  },
  {
    selector: 'NewExpression[callee.name="TextDecoder"] > Literal[value!="utf-8"]',
    message: "Expo's TextDecoder supports only utf-8.",
  },
  {
    selector: 'Literal[value=/\\{\\{\\w+, *(list|relativetime)/]',
    message: 'This i18next format needs Intl.ListFormat or Intl.RelativeTimeFormat, which Hermes lacks.',
  },
];

const restrictImports = (directory, patterns) => ({
  files: [`${directory}/**`],
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: [...PRODUCTION_PATTERNS, ...patterns] }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', '**/android/', '**/ios/', 'test-results/'] },
  expoConfig,
  {
    // tsc and Jest report unresolved names. These rules parse every dependency to repeat that check.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...APP_LAYERS.map((directory, index) =>
    restrictImports(directory, [
      forbidDirectories([...APP_LAYERS.slice(0, index), 'functions', 'scripts']),
      ...(directory === 'services' ? [] : [FIREBASE_PATTERN]),
      ...(directory === 'domain' ? [PLATFORM_PATTERN] : []),
    ]),
  ),
  {
    // Node and browsers have these APIs, so tests and the browser preview would not reveal that a phone lacks them.
    files: APP_LAYERS.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', ...SYNTAX_MISSING_ON_HERMES],
    },
  },
  restrictImports('functions', [forbidDirectories(APP_LAYERS.filter((layer) => layer !== 'domain'))]),
  restrictImports('scripts', [forbidDirectories(APP_LAYERS.filter((layer) => !['domain', 'locales'].includes(layer)))]),
]);
