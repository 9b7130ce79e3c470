import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

// The import directions of docs/architecture.md. Each ban is a pattern and its reason.

const packages = (...names) => new RegExp(`^(${names.join('|')})(/|$)`);
const node = ['node:.+', ...builtinModules.filter((name) => !name.includes('/'))];

const climbing = [
  /(^|\/)\.\.\/(apps|packages|core|sandbox|server|mobile|bench|e2e|scripts|test|node_modules)\//,
  'Stay within src, and name another workspace by its package.',
];
const beyondRules = [
  packages('@salon', ...node, 'react[^/]*', '@?expo[^/]*', 'axios', 'fastify', 'kysely'),
  'core holds rules only: no I/O and no React.',
];
const beyondServer = [
  packages('@salon/(mobile|sandbox)', '@adyen'),
  'The server stands on core alone.',
];
const beyondApp = [packages('@salon/(server|sandbox)', ...node), 'The app stands on core alone.'];
const theApp = [packages('@salon/mobile'), 'The sandbox stands on the server and core.'];
const drivers = [packages('pg', 'better-sqlite3'), 'Only db/ knows which database is in use.'];
const network = [packages('axios', 'socket\\.io-client'), 'Only services/ talks to the server.'];
const device = [
  packages(
    'expo-(crypto|file-system|image-manipulator|keep-awake|network|print|secure-store)',
    '@react-native-(async-storage|community)',
  ),
  'A native module sits behind a file in lib/.',
];

const platformChecks = [
  'ImportSpecifier[imported.name="Platform"]',
  'MemberExpression[property.name=/^(Platform|EXPO_OS)$/]',
].map((selector) => ({ selector, message: 'Put what differs in lib/, with a .web twin.' }));

/** A later entry for the same file replaces an earlier one, so each lists all of its bans. */
function banIn(folder, bans, syntax = []) {
  const all = [climbing, ...bans];
  const patterns = all.map(([{ source }, message]) => ({ regex: source, message }));
  const onDemand = all.map(([{ source }, message]) => ({
    selector: `ImportExpression[source.value=/${source.replace(/\\?\//g, '\\x2f')}/]`,
    message,
  }));
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...onDemand, ...syntax],
    },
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
  banIn('packages/core/src', [beyondRules, drivers]),
  banIn('packages/sandbox/src', [theApp]),
  banIn('apps/server/src', [beyondServer, drivers]),
  banIn('apps/server/src/db', [beyondServer]),
  banIn('apps/mobile/src', [beyondApp, network, device], platformChecks),
  banIn('apps/mobile/src/services', [beyondApp, device], platformChecks),
  banIn('apps/mobile/src/lib', [beyondApp, network]),
);
