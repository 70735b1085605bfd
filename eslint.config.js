const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const typescript = require('typescript-eslint');

const SOURCE = ['App.tsx', '{src,core,server,dev,bench}/**/*.{ts,tsx}'];
const APP = ['App.tsx', 'index.js', 'src/**'];

const rulesOf = configs => Object.assign({}, ...configs.map(c => c.rules));
const forbid = (files, group, message) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
  },
});

module.exports = [
  { ignores: ['android', 'ios', '**/dist', '.cache', 'test-results'] },
  ...reactNative,
  {
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-bitwise': 'off',
      'no-void': 'off',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@{,core,server,dev}/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './core', from: ['./src', './server', './dev'] },
            { target: './server', from: ['./src', './dev'] },
            {
              target: ['./src', './App.tsx', './index.js'],
              from: ['./server', './dev'],
            },
          ],
        },
      ],
    },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...rulesOf(typescript.configs.recommendedTypeChecked),
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Stand-ins meet asynchronous interfaces with nothing to wait for.
      '@typescript-eslint/require-await': 'off',
    },
  },
  forbid(
    ['core/**'],
    ['node:*', 'react', 'react-*'],
    'core is plain TypeScript.',
  ),
  forbid(['server/**'], ['react', 'react-*'], 'The server runs without React.'),
  forbid(APP, ['node:*'], 'A phone has no Node.'),
];
