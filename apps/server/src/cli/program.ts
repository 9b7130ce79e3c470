import { Command } from 'commander';
import { issueSetupCode } from '../auth/set-up';
import { readConfig, StartupError, type Config } from '../config';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { listBusinesses, resetPassword, setBusinessEnabled } from './accounts';
import { serve, setupLink } from './serve';

/** Runs an admin command, which is safe beside a running server, and prints its answer. */
async function admin(
  command: (database: Database, config: Config) => Promise<string>,
): Promise<void> {
  const config = readConfig(process.env);
  const database = await openDatabase(config, {
    onConnectionLost: (error) => console.error(error.message),
  });
  try {
    console.log(await command(database, config));
  } finally {
    await database.close();
  }
}

export function createProgram(webDir: string): Command {
  const program = new Command('salon-pos').description('The Salon POS server');
  program
    .command('start')
    .description('serve the API and the app')
    .action(async () => {
      await serve(readConfig(process.env), { webDir });
    });
  program
    .command('invite')
    .description('print a set-up link for a further business')
    .action(() =>
      admin(async (database, { PORT }) =>
        setupLink(`http://localhost:${PORT}`, await issueSetupCode(database)),
      ),
    );
  program
    .command('businesses')
    .description('list the businesses')
    .action(() =>
      admin(async (database) => {
        const businesses = await listBusinesses(database);
        return businesses
          .map(({ id, name, enabled }) => `${id}  ${enabled ? 'enabled ' : 'disabled'}  ${name}`)
          .join('\n');
      }),
    );
  for (const [verb, enabled] of [
    ['enable', true],
    ['disable', false],
  ] as const) {
    program
      .command(`${verb} <business>`)
      .description(`${verb} a business, given its id or name`)
      .action((business: string) =>
        admin(
          async (database) =>
            `${await setBusinessEnabled(database, business, enabled)} is ${verb}d`,
        ),
      );
  }
  program
    .command('reset-password <username>')
    .description('give someone a new password and sign them out')
    .action((username: string) =>
      admin(async (database) => `New password: ${await resetPassword(database, username)}`),
    );
  return program;
}

export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
