import type { Kysely } from 'kysely';
import { StartupError } from '../config';
import { Schema } from './columns';
import type { Engine } from './engine';
import { createInitialTables } from './migrations/0001-initial/tables';
import { addReplacedFiles } from './migrations/0002-replaced-files';

/** In order. A released migration never changes: add another. */
export const migrations: ((schema: Schema) => Promise<void>)[] = [
  createInitialTables,
  addReplacedFiles,
];

type VersionTable = { schemaVersions: { version: number } };

/**
 * Applies the missing migrations, all or none. Kysely's own migrator uses no transaction on
 * SQLite, where a crash would then leave half a migration behind.
 */
export function migrate(engine: Engine, beforeUpgrade?: () => Promise<void>): Promise<void> {
  return engine.write(async (connection) => {
    await engine.lock(connection, 'migrations');
    const db = connection as unknown as Kysely<VersionTable>;
    await db.schema
      .createTable('schemaVersions')
      .ifNotExists()
      .addColumn('version', 'integer', (column) => column.primaryKey())
      .execute();
    const { length: applied } = await db.selectFrom('schemaVersions').select('version').execute();
    if (applied > migrations.length) {
      throw new StartupError('The database was written by a newer Salon POS. Upgrade this server');
    }
    if (applied > 0 && applied < migrations.length) await beforeUpgrade?.();
    const schema = new Schema(connection as Kysely<unknown>, engine.columnTypes);
    for (const [index, migration] of migrations.entries()) {
      if (index < applied) continue;
      await migration(schema);
      await db
        .insertInto('schemaVersions')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
