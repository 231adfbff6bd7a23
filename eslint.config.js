const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

function forbidImports(files, directories) {
  const group = ['dev', ...directories].map((directory) => `**/${directory}/**`);
  const message =
    'Imports point one way: screens → components and hooks → store → api and services.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig(
  {
    ignores: ['server', '**/dist', '**/.expo', 'src/api/generated', 'screenshots', 'test-results'],
  },
  expoConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      curly: ['error', 'multi-line'],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright names a fixture's callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  forbidImports(['index.ts', 'src/**'], []),
  forbidImports(['src/components/**', 'src/hooks/**'], ['screens']),
  forbidImports(['src/store/**'], ['screens', 'components', 'hooks']),
  forbidImports(['src/api/**', 'src/services/**'], ['screens', 'components', 'hooks', 'store']),
);
