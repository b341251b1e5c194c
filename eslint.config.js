const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');

const LAYER_DIRECTORIES = {
  core: 'src/core',
  domain: 'src/domain',
  application: 'src/application',
  infrastructure: 'src/infrastructure',
  presentation: 'src/presentation',
  functions: 'functions/src',
  assets: 'assets',
  dev: 'dev',
  test: 'test',
  bench: 'bench',
};
const RELEASE_LAYERS = ['core', 'domain', 'application', 'infrastructure', 'presentation', 'functions', 'assets'];

/** The layers that each layer may import. Imports point inward, and no release layer imports tooling. */
const ALLOWED_IMPORTS = {
  domain: ['core'],
  application: ['core', 'domain'],
  infrastructure: ['core', 'domain'],
  presentation: ['core', 'domain', 'application', 'assets'],
  functions: ['core', 'domain'],
  dev: RELEASE_LAYERS,
  test: [...RELEASE_LAYERS, 'dev'],
  bench: [...RELEASE_LAYERS, 'dev', 'test'],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '**/.cache', 'test-results']),
  expoConfig,
  {
    plugins: { boundaries },
    settings: {
      'import/internal-regex': `^@(${RELEASE_LAYERS.join('|')})/`,
      'boundaries/elements': Object.entries(LAYER_DIRECTORIES).map(([type, pattern]) => ({ type, pattern })),
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: Object.entries(ALLOWED_IMPORTS).map(([type, types]) => ({
            from: { element: { type } },
            allow: { to: { element: { types } } },
          })),
        },
      ],
      // The compiler checks these, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer'],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>, or every icon is bundled.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { property: 'formatRange' },
          { property: 'throwIfAborted' },
        ].map((restriction) => ({ ...restriction, message: 'It is not available on every runtime of the app.' })),
      ],
    },
  },
]);
