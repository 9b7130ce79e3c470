import path from 'node:path';
import { Refusal } from '@salon/core/refusal';
import { Command } from 'commander';
import { issueSetupCode } from '../auth/set-up';
import { readConfig, StartupError, type Config } from '../config';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { backUp } from '../operations/backup';
import { moveToPostgres, restore, setAsideDamaged } from '../operations/restore';
import { urlOf } from '../server';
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

/** npm runs a script in the package's folder, which is not always where the path was typed. */
function typedPath(typed: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', typed);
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
      admin(async (database, config) => setupLink(urlOf(config), await issueSetupCode(database))),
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
  const OVERWRITE = [
    '--overwrite',
    'replace the data that is there, after keeping a copy of it',
  ] as const;
  program
    .command('backup <folder>')
    .description('back up the database and files, while the server runs')
    .action((folder: string) =>
      admin(async (database, config) => {
        await backUp(database, config, typedPath(folder));
        return `Backed up to ${typedPath(folder)}`;
      }),
    );
  program
    .command('restore <backup>')
    .description("restore a backup's folder, or one of the daily copies of the database")
    .option(...OVERWRITE, false)
    .action(async (backup: string, { overwrite }: { overwrite: boolean }) => {
      await setAsideDamaged(readConfig(process.env), typedPath(backup), overwrite);
      await admin(async (database, config) => {
        await restore(database, config, typedPath(backup), overwrite);
        return `Restored to ${config.DATA_DIR}. Start the server again`;
      });
    });
  program
    .command('move-to-postgres')
    .description('copy the SQLite database in DATA_DIR to the PostgreSQL at DATABASE_URL')
    .option(...OVERWRITE, false)
    .action(({ overwrite }: { overwrite: boolean }) =>
      admin(async (database, config) => {
        await moveToPostgres(database, config, overwrite);
        return 'Moved. From now on start the server with this DATABASE_URL';
      }),
    );
  return program;
}

export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    const isFromSystem = error instanceof Error && 'syscall' in error;
    if (!(error instanceof StartupError || error instanceof Refusal || isFromSystem)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
