import path from 'node:path';
import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({
  cwd: path.resolve(import.meta.dirname, '../../..'),
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

const core = 'packages/core/src/money/example.ts';
const sandbox = 'packages/sandbox/src/example.ts';
const useCase = 'apps/server/src/checkout/example.ts';
const engine = 'apps/server/src/db/example.ts';
const screen = 'apps/mobile/src/screens/checkout/example.tsx';
const service = 'apps/mobile/src/services/example.ts';
const lib = 'apps/mobile/src/lib/example.ts';

async function complaints(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

const bothWays = (source) => `import '${source}';\nawait import('${source}');`;

it.each([
  [core, '@salon/server/config'],
  [core, '../../../sandbox/src/chance'],
  [core, 'node:fs'],
  [core, 'fs/promises'],
  [core, 'react-native-svg'],
  [sandbox, '../../../apps/mobile/src/app'],
  [useCase, '@salon/sandbox/chance'],
  [useCase, '../../../mobile/src/app'],
  [useCase, '../../../../packages/core/src/limits'],
  [useCase, '../../test/harness'],
  [useCase, 'pg'],
  [useCase, 'better-sqlite3'],
  [engine, '@salon/sandbox/chance'],
  [screen, '@salon/server/config'],
  [screen, '@/../../server/src/config'],
  [screen, 'axios'],
  [screen, 'expo-secure-store'],
  [service, 'expo-file-system/legacy'],
  [lib, '../../../server/src/config'],
])('keeps %s from importing %s', async (file, source) => {
  expect(await complaints(file, bothWays(source))).toEqual([
    'no-restricted-imports',
    'no-restricted-syntax',
  ]);
});

it.each([
  [core, '../limits'],
  [sandbox, '@salon/server/config'],
  [useCase, '@salon/core/limits'],
  [useCase, '../server'],
  [engine, 'pg'],
  [service, 'axios'],
  [lib, 'expo-secure-store'],
])('lets %s import %s', async (file, source) => {
  expect(await complaints(file, bothWays(source))).toEqual([]);
});

it.each(["import { Platform } from 'react-native';", 'process.env.EXPO_OS;'])(
  'keeps the platform check %s in lib',
  async (code) => {
    expect(await complaints(screen, code)).toHaveLength(1);
    expect(await complaints(lib, code)).toEqual([]);
  },
);
