import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { addDays } from '@salon/core/time/calendar';
import { scratchStorage } from '@salon/sandbox/scratch-storage';
import { fillSampleSalon } from '@salon/sandbox/sample/sample-salon';
import { signInAs, smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../src/config';
import { migrations } from '../src/db/migrate';
import { openDatabase } from '../src/db/open';
import { withSqlite } from '../src/db/snapshot';
import { backUp } from '../src/operations/backup';
import { copyStoredFiles } from '../src/operations/copy-files';
import { keepHouse } from '../src/operations/housekeeping';
import { moveToPostgres, restore, setAsideDamaged } from '../src/operations/restore';
import { contentsOf } from './contents';
import { serverForFile } from './harness';

const source = await serverForFile();
await fillSampleSalon(source.services, 'America/Chicago');

async function scratch(postgresUrl = '') {
  const { environment, remove } = await scratchStorage(postgresUrl);
  onTestFinished(remove);
  return environment;
}

async function serverWith(environment = {}) {
  const server = await startTestServer({}, environment);
  onTestFinished(() => server.close());
  return server;
}

async function backupOf({ services }) {
  const folder = path.join((await scratch()).DATA_DIR, 'backup');
  await backUp(services.database, services.config, folder);
  return folder;
}

const restoreTo = ({ services }, folder, overwrite = false) =>
  restore(services.database, services.config, folder, overwrite);
const onSqlite = { DATABASE_URL: undefined };

describe('a backup', () => {
  it('restores to the same rows, files and key', async () => {
    const target = await serverWith();
    await restoreTo(target, await backupOf(source));
    const contents = await contentsOf(source.services);
    expect(contents.tables.invoices.length).toBeGreaterThan(500);
    expect(await contentsOf(target.services)).toEqual(contents);
  });

  it('is of one moment, though sales go on while it is made', async () => {
    const server = await serverWith();
    const { desk, center, product } = await smallSalon(server);
    let selling = true;
    const sell = async () => {
      const params = await desk.api.openInvoice({ body: { centerId: center.id } });
      await desk.api.addLine({ params, body: { catalogItemId: product.id } });
      await desk.api.takePayment({ params, body: { method: 'cash' } });
    };
    await sell();
    const sales = (async () => {
      while (selling) await sell();
    })();
    const folder = await backupOf(server);
    selling = false;
    await sales;

    const { invoices, payments } = (
      await contentsOf((await serverWith({ ...onSqlite, DATA_DIR: folder })).services)
    ).tables;
    const paidIds = invoices.filter(({ status }) => status === 'paid').map(({ id }) => id);
    expect(payments.map(({ invoiceId }) => invoiceId).sort()).toEqual(paidIds);
  });

  it('replaces a business only when asked, and keeps a copy of what it replaced', async () => {
    const [other, target] = [await serverWith(), await serverWith()];
    const [kept, replaced] = [await smallSalon(other), await smallSalon(target)];
    const folder = await backupOf(other);
    const { key } = await contentsOf(target.services);
    await expect(restoreTo(target, folder)).rejects.toThrow('Add --overwrite');
    await restoreTo(target, folder, true);
    expect((await signInAs(target.url, kept.desk.username)).id).toBe(kept.desk.id);

    const copies = path.join(target.services.config.DATA_DIR, 'copies');
    await restoreTo(
      target,
      path.join(
        copies,
        readdirSync(copies).find((name) => name.startsWith('before-restore')),
      ),
      true,
    );
    expect((await signInAs(target.url, replaced.desk.username)).id).toBe(replaced.desk.id);
    expect((await contentsOf(target.services)).key).toBe(key);
  });

  it('takes a file again that was half written when it was first copied', async () => {
    const { files, config } = (await serverWith()).services;
    const { DATA_DIR: folder } = await scratch();
    const name = path.join(
      'files/business',
      await files.save('business', Buffer.from('whole'), 'jpg'),
    );
    truncateSync(path.join(config.DATA_DIR, name), 2);
    await copyStoredFiles(config.DATA_DIR, folder);
    writeFileSync(path.join(config.DATA_DIR, name), 'whole');
    await copyStoredFiles(config.DATA_DIR, folder);
    expect(readFileSync(path.join(folder, name), 'utf8')).toBe('whole');
  });

  it('is refused from a folder that is not the server’s, which would leave the photos out', async () => {
    const { database, config } = source.services;
    const services = { database, config: { ...config, ...(await scratch()) } };
    await expect(backupOf({ services })).rejects.toThrow('Is DATA_DIR');
  });

  it('from a newer release changes nothing, the key included', async () => {
    const [other, target] = [await serverWith(), await serverWith()];
    await Promise.all([smallSalon(other), smallSalon(target)]);
    const folder = await backupOf(other);
    await withSqlite(path.join(folder, 'salon.sqlite'), ({ root }) =>
      root.insertInto('schemaVersions').values({ version: 99 }).execute(),
    );
    const before = await contentsOf(target.services);
    await expect(restoreTo(target, folder, true)).rejects.toThrow('newer Salon POS');
    expect(await contentsOf(target.services)).toEqual(before);
  });

  it('replaces a database too damaged to open, which is kept', async () => {
    const other = await serverWith();
    const { desk } = await smallSalon(other);
    const folder = await backupOf(other);
    const config = readConfig(await scratch());
    writeFileSync(path.join(config.DATA_DIR, 'salon.sqlite'), 'noise'.repeat(1000));
    await expect(setAsideDamaged(config, folder, false)).rejects.toThrow('Add --overwrite');
    await setAsideDamaged(config, folder, true);

    const target = await serverWith({ ...onSqlite, DATA_DIR: config.DATA_DIR });
    await restoreTo(target, folder);
    expect((await signInAs(target.url, desk.username)).id).toBe(desk.id);
    const copies = path.join(config.DATA_DIR, 'copies');
    expect(readFileSync(path.join(copies, readdirSync(copies)[0], 'salon.sqlite'), 'utf8')).toMatch(
      /^noise/,
    );
  });

  it('is not written over anything, and nothing else passes for one', async () => {
    const { DATA_DIR: folder } = await scratch();
    writeFileSync(path.join(folder, 'salon.sqlite'), 'a shopping list');
    await expect(backUp(source.services.database, source.services.config, folder)).rejects.toThrow(
      'is not empty',
    );
    await expect(restoreTo(await serverWith(), folder)).rejects.toThrow(
      'is not a Salon POS backup',
    );
    expect(readFileSync(path.join(folder, 'salon.sqlite'), 'utf8')).toBe('a shopping list');
  });
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'moves a salon from SQLite to PostgreSQL whole',
  async () => {
    const { services } = await serverWith({ DATA_DIR: await backupOf(source) });
    await moveToPostgres(services.database, services.config, false);
    expect(await contentsOf(services)).toEqual(await contentsOf(source.services));
  },
);

it.runIf(process.env.TEST_DATABASE_URL)(
  'moves the file of an earlier release without changing it',
  async () => {
    const { DATA_DIR } = await scratch();
    cpSync(path.join(import.meta.dirname, 'released/0.1.0'), DATA_DIR, { recursive: true });
    const file = () => readFileSync(path.join(DATA_DIR, 'salon.sqlite'));
    const before = file();
    const { services } = await serverWith({ DATA_DIR });
    await moveToPostgres(services.database, services.config, false);
    expect((await contentsOf(services)).tables.photos).toHaveLength(1);
    expect(file().equals(before)).toBe(true);
  },
);

it.runIf(process.env.TEST_DATABASE_URL)(
  'lets go of PostgreSQL when it is closed after nothing but writes',
  async () => {
    const config = readConfig(await scratch(process.env.TEST_DATABASE_URL));
    const database = await openDatabase(config, { onConnectionLost: expect.unreachable });
    await database.close();
    expect(database.engine.pool.ended).toBe(true);
  },
);

it.runIf(process.env.TEST_DATABASE_URL)(
  'replaces a salon in PostgreSQL without a search for each old row, and leaves statistics',
  async () => {
    const target = await serverWith();
    await restoreTo(target, await backupOf(source));
    const { engine } = target.services.database;
    const { tables } = await contentsOf(target.services);
    const estimate = sql`select reltuples from pg_class where relname = 'invoices'`;
    expect((await estimate.execute(engine.root)).rows).toEqual([
      { reltuples: tables.invoices.length },
    ]);

    // Each search for the rows that refer to a deleted one starts from a delete.
    const deletes = sql`select sum(n_tup_del) as count from pg_stat_xact_user_tables`;
    await engine.refill(Object.keys(tables), async (connection) => {
      expect((await deletes.execute(connection)).rows).toEqual([{ count: 0 }]);
    });
    expect(Object.values((await contentsOf(target.services)).tables).flat()).toEqual([]);
  },
);

describe('the embedded database', () => {
  const open = (environment) =>
    openDatabase(readConfig(environment), { onConnectionLost: console.error });

  it('keeps a copy a day, for two weeks', async () => {
    const server = await serverWith(onSqlite);
    await smallSalon(server);
    for (let day = 0; day < 16; day += 1) {
      server.travelTo(`${addDays('2030-01-01', day)}T03:00:00Z`);
      await keepHouse(server.services);
    }
    const copies = readdirSync(path.join(server.services.config.DATA_DIR, 'copies'));
    expect([copies.length, copies[0]]).toEqual([14, 'daily-2030-01-03.sqlite']);
  });

  it('takes the day’s copy even when an old one cannot be removed', async () => {
    const server = await serverWith(onSqlite);
    const copy = (date) =>
      path.join(server.services.config.DATA_DIR, 'copies', `daily-${date}.sqlite`);
    for (let day = 0; day < 14; day += 1)
      mkdirSync(copy(addDays('2030-01-01', day)), { recursive: true });
    server.travelTo('2030-02-01T03:00:00Z');
    await expect(keepHouse(server.services)).rejects.toThrow('directory');
    expect(existsSync(copy('2030-02-01'))).toBe(true);
  });

  it('is copied before a migration, and then refused by the older server', async () => {
    const environment = await scratch();
    await (await open(environment)).close();
    const copies = path.join(environment.DATA_DIR, 'copies');
    expect(existsSync(copies)).toBe(false);

    migrations.push((schema) => schema.table('later', { id: 'text' }));
    await open(environment)
      .then((database) => database.close())
      .finally(() => migrations.pop());
    await expect(open(environment)).rejects.toThrow('newer Salon POS');
    const [copy] = readdirSync(copies);
    expect(
      await withSqlite(
        path.join(copies, copy, 'salon.sqlite'),
        async () => 'opens in this release',
      ),
    ).toBe('opens in this release');
  });
});
