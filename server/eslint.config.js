import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

function forbidImports(files, directories) {
  const group = ['dev', ...directories].map((directory) => `**/${directory}/**`);
  const message = 'Imports point one way: routes, jobs and cli → services → database and geo.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', 'data', 'watcher/dist'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'benchmarks/**/*.ts', 'watcher/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  forbidImports(['src/**'], []),
  forbidImports(['src/services/**'], ['routes', 'jobs', 'cli', 'middleware']),
  forbidImports(
    ['src/database/**', 'src/geo/**'],
    ['routes', 'jobs', 'cli', 'middleware', 'services'],
  ),
);
