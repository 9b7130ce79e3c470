import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';
import { serve } from '@salon/server/cli/serve';
import { readConfig, type Config, type Environment } from '@salon/server/config';
import { startServer } from '@salon/server/server';
import { DEMO_PASSWORD, frontDesk, manager, providers } from './sample/people';
import { fillSampleSalon, progressFile } from './sample/sample-salon';
import { serveDemoReaders } from './terminal/demo-reader';

/** The demo has known passwords, so it never shares a database with a real business. */
function demoConfig(environment: Environment): Config {
  const DATA_DIR = environment.DATA_DIR ? path.join(environment.DATA_DIR, 'demo') : 'demo-data';
  return readConfig({ ...environment, DATA_DIR, DATABASE_URL: undefined });
}

/** Made beside its place and then moved in, so that an interrupted first run leaves no half salon. */
async function prepare(config: Config, timezone: string): Promise<void> {
  console.log('Preparing the sample salon…');
  await mkdir(path.dirname(config.DATA_DIR), { recursive: true });
  const DATA_DIR = await mkdtemp(`${config.DATA_DIR}-`);
  const server = await startServer(readConfig({ DATA_DIR, PORT: '0' }));
  await fillSampleSalon(server.services, timezone).finally(() => server.close());
  await rename(DATA_DIR, config.DATA_DIR);
}

export async function runDemo(webDir: string): Promise<void> {
  const config = demoConfig(process.env);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (!existsSync(progressFile(config.DATA_DIR))) await prepare(config, timezone);
  await serve(config, {
    webDir,
    allowClearText: true,
    extend: async (app, services) => {
      await fillSampleSalon(services, timezone);
      await serveDemoReaders(app, services);
    },
  });
  console.log(
    [
      '',
      `Sign in with the password ${DEMO_PASSWORD} as`,
      `  ${manager.username}   manager`,
      `  ${frontDesk.username}   front desk`,
      `  ${providers[0]?.username}    provider`,
    ].join('\n'),
  );
}
