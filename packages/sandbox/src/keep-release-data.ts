import { readFileSync } from 'node:fs';
import { issueSetupCode } from '@salon/server/auth/set-up';
import { backUp } from '@salon/server/operations/backup';
import { Stage } from './examples/stage';
import { smallSalon } from './small-salon';
import { startTestServer } from './test-server';

// Run from the repository's root at each release. Later releases are tested against what it writes.

const { version } = JSON.parse(readFileSync('package.json', 'utf8')) as { version: string };
const server = await startTestServer();
const { database, config } = server.services;
const stage = await Stage.set(server.url, await smallSalon(server), () => issueSetupCode(database));
try {
  await stage.membershipSale();
  await stage.photo();
  await stage.submission();
  await backUp(database, config, `apps/server/test/released/${version}`);
} finally {
  await stage.close();
  await server.close();
}
