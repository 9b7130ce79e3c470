import { sql, type Kysely } from 'kysely';
import type { Connection, Engine } from './engine';

type AnyDatabase = Kysely<Record<string, Record<string, unknown>>>;

export interface TableLayout {
  name: string;
  primaryKey: string[];
}

/** Few enough that the widest table stays within both databases' limits on parameters. */
const ROWS_AT_ONCE = 500;

/** The tables of a SQLite database, each after those that it refers to. */
export async function layoutOf(sqlite: Connection): Promise<TableLayout[]> {
  const { rows } = await sql<{ name: string; primaryKey: string }>`
    select name, (select group_concat(name) from (select name from pragma_table_info(tables.name) where pk > 0 order by pk)) as primaryKey
    from sqlite_master as tables
    where type = 'table' and name not like 'sqlite_%' and name <> 'schemaVersions'
    order by rowid`.execute(sqlite);
  return rows.map(({ name, primaryKey }) => ({ name, primaryKey: primaryKey.split(',') }));
}

/** Every row of a table in the order of its key, a batch at a time. */
export async function* batchesOf(
  connection: Connection,
  { name, primaryKey }: TableLayout,
): AsyncGenerator<Record<string, unknown>[]> {
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const ordered = (connection as unknown as AnyDatabase)
    .selectFrom(name)
    .selectAll()
    .orderBy(key)
    .limit(ROWS_AT_ONCE);
  let rows = await ordered.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    rows = await ordered
      .where(sql<boolean>`(${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`)
      .execute();
  }
}

/** Makes one database hold exactly the rows that another has at one moment, or changes nothing. */
export function copyTables(source: Engine, target: Engine, layout: TableLayout[]): Promise<void> {
  const names = layout.map(({ name }) => name);
  return source.read((from) =>
    target.refill(names, async (to) => {
      for (const table of layout) {
        for await (const rows of batchesOf(from, table))
          await (to as unknown as AnyDatabase).insertInto(table.name).values(rows).execute();
      }
    }),
  );
}
