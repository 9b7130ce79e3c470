import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { scratchStorage } from '@salon/sandbox/scratch-storage';
import { batchesOf, layoutOf } from '../src/db/copy-tables';
import { withSqlite } from '../src/db/snapshot';

const { environment, remove } = await scratchStorage('');
const layout = await withSqlite(path.join(environment.DATA_DIR, 'empty.sqlite'), ({ root }) =>
  layoutOf(root),
);
await remove();

/** Every row of every table. */
async function tablesOf(database) {
  const tables = {};
  await database.engine.read(async (connection) => {
    for (const table of layout) {
      tables[table.name] = [];
      for await (const rows of batchesOf(connection, table)) tables[table.name].push(...rows);
    }
  });
  return tables;
}

/** All that a server has stored. */
export async function contentsOf({ database, config }) {
  const folder = path.join(config.DATA_DIR, 'files');
  const names = existsSync(folder)
    ? readdirSync(folder, { recursive: true }).filter((name) => path.extname(name))
    : [];
  const read = (name) => readFileSync(path.join(config.DATA_DIR, name), 'base64');
  const files = Object.fromEntries(names.map((name) => [name, read(path.join('files', name))]));
  return { tables: await tablesOf(database), files, key: read('secret.key') };
}

/** Every row of one business. */
export function rowsOfBusiness(database, businessId) {
  return database.read(businessId, async ({ db }) => {
    const tables = { businesses: [await db.business()] };
    for (const { name, primaryKey } of layout.filter(
      ({ name }) => !['businesses', 'setupCodes'].includes(name),
    )) {
      tables[name] = await primaryKey
        .reduce((rows, column) => rows.orderBy(column), db.from(name).selectAll())
        .execute();
    }
    return tables;
  });
}
