const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import from its own row and from the rows below it.
const LAYERS = [
  ['app'],
  ['components', 'hooks'],
  ['storage'],
  ['measure', 'utils'],
  ['constants', 'types'],
];
const SOURCE_DIRECTORIES = LAYERS.flat();

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: [...SOURCE_DIRECTORIES, 'dev'], from: ['device', 'modules'] },
            { target: 'index.ts', from: 'modules' },
            {
              target: [...SOURCE_DIRECTORIES, 'device', 'modules', 'index.ts'],
              from: ['dev', 'test'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['measure/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'zustand*'] }],
      'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'setInterval'],
    },
  },
]);
