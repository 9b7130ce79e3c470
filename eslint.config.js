import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Keeps the import directions of docs/architecture.md. */
function mayNotImport(files, group, message) {
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'test-results/',
      'playwright-report/',
      'data/',
      'demo-data/',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/test/**', 'apps/mobile/**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(
    ['packages/core/**'],
    ['@salon/*', 'node:*', 'react', 'react-native', 'expo*'],
    'core holds rules only: no I/O and no React.',
  ),
  mayNotImport(
    ['apps/server/**'],
    ['@salon/mobile', '@salon/sandbox', '@adyen/*'],
    'The server stands on core alone.',
  ),
  mayNotImport(
    ['apps/mobile/src/**'],
    ['@salon/server', '@salon/sandbox', 'node:*'],
    'The app stands on core alone.',
  ),
);
