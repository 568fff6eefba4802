const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const LAYERS = ['app', 'features', 'runtime', 'design', 'services', 'db', 'i18n', 'content', 'core'];
const FEATURES = readdirSync(`${__dirname}/src/features`);
const TESTS = ['**/__tests__/**', 'test/**'];

const zones = [
  { target: './src', from: ['./dev', './test'], message: 'The app ships without dev/ and test/.' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
    message: 'Imports go down only.',
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...FEATURES.map((other) => `./${other}/index.ts`)],
    message: 'Use another feature through its index.',
  })),
];

const missingOnHermes = [
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale', 'DurationFormat'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'formatRange', 'formatRangeToParts', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
].map((rule) => ({ ...rule, message: 'Hermes lacks this on at least one platform.' }));

const localDateMethods = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes', 'TimezoneOffset']
  .map((part) => `get${part}`)
  .concat('toLocaleDateString', 'toLocaleTimeString')
  .map((property) => ({ property, message: 'Hermes can keep an old time zone. Use core/time.' }));

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'test-results',
      'src/db/migrations',
      '**/expo-env.d.ts',
    ],
  },
  expo,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  // TypeScript checks these, and far faster.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...missingOnHermes, ...localDateMethods],
      'no-restricted-globals': ['error', 'Temporal', 'WebAssembly', 'crypto'],
    },
  },
  {
    files: ['src/core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only', words: { exclude: [/^\P{L}*$/u] } }],
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXAttribute[name.name=/(^|-)(label|title|subtitle|body|hint|placeholder|error|unit)$|Label$|Hint$/] > Literal[value=/[A-Za-z]/]',
          'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
        ].map((selector) => ({ selector, message: 'Text goes through i18next.' })),
      ],
    },
  },
]);
