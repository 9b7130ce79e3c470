import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { emptySalon } from '@salon/sandbox/small-salon';
import { describe, expect, it } from 'vitest';
import { statement } from '../src/db/business-queries';
import { together } from '../src/db/together';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile();

it('undoes a failed write alone, among others that arrive with it', async () => {
  const { business } = await emptySalon(server);
  const { database } = server.services;
  const announced = [];
  database.onCommit((announcements) => announced.push(...announcements.map(({ id }) => id)));
  const write = (id) =>
    database.write(business.id, async (scope) => {
      await scope.db.insert('withheldFiles', { id });
      scope.announce('treatmentRecord', id);
      if (id === 'b') throw new Error('refused');
    });

  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(write));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  const stored = await database.read(business.id, ({ db }) =>
    db.findAll('withheldFiles', ['a', 'b', 'c']),
  );
  expect(stored.map(({ id }) => id)).toEqual(['a', 'c']);
  expect(announced.sort()).toEqual(['a', 'c']);
});

describe('a change that fails while nothing waits for it', () => {
  async function afterRepeatedKey(goOn) {
    const { business } = await emptySalon(server);
    const { database } = server.services;
    const [first, last] = [randomUUID(), randomUUID()];
    const writing = database.write(business.id, async ({ db }) => {
      await db.insert('withheldFiles', { id: first });
      await db.insert('withheldFiles', { id: first });
      await db.insert('withheldFiles', { id: last });
      await goOn(db);
    });
    await expectRefusal(writing, 409, 'already_exists');
    return database.read(business.id, ({ db }) => db.findAll('withheldFiles', [first, last]));
  }

  it.each([
    ['commits', () => {}],
    ['reads', (db) => db.business()],
    ['fails for another reason', () => Promise.reject(new Error('later'))],
    [
      'makes many more changes',
      async (db) => {
        for (let row = 0; row < 100; row += 1)
          await db.insert('withheldFiles', { id: randomUUID() });
      },
    ],
  ])('is reported, and saves nothing, when the write then %s', async (_, goOn) => {
    expect(await afterRepeatedKey(goOn)).toEqual([]);
  });
});

describe('a statement', () => {
  const among = statement((db, { ids }) =>
    db.from('withheldFiles').select('id').where('id', 'in', ids).orderBy('id'),
  );

  it('serves each business its own rows, for a list of any length', async () => {
    const { database } = server.services;
    const [ours, theirs] = [await emptySalon(server), await emptySalon(server)];
    const odd = ['"quoted", {é}\\', '007'];
    const store = ({ business }, ids) =>
      database.write(business.id, ({ db }) =>
        db.insert(
          'withheldFiles',
          ids.map((id) => ({ id })),
        ),
      );
    const found = async ({ business }, ids) =>
      (await database.read(business.id, ({ db }) => db.rows(among, { ids }))).map(({ id }) => id);
    await store(ours, odd);
    await store(theirs, ['7']);

    const many = [...odd, ...Array.from({ length: 70_000 }, (_, number) => String(number))];
    expect(await found(ours, many)).toEqual(odd);
    expect(await found(theirs, many)).toEqual(['7']);
    expect(await found(ours, [])).toEqual([]);
  });

  it('refuses to build one value into its text', async () => {
    const careless = statement((db, { id }) =>
      db.from('withheldFiles').select('id').where('id', 'like', `${id}%`),
    );
    const reading = server.services.database.read('any', ({ db }) =>
      db.rows(careless, { id: 'a' }),
    );
    await expect(reading).rejects.toThrow(TypeError);
  });
});

it('throws the first failure in the list of reads made together, once all have ended', async () => {
  const slow = delay(20).then(() => Promise.reject(new Error('first')));
  await expect(together([slow, Promise.reject(new Error('second'))])).rejects.toThrow('first');
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'runs no query after its transaction has ended',
  async () => {
    const late = await server.services.database.write('any', async ({ db }) => db);
    await expect(late.insert('withheldFiles', { id: 'late' })).rejects.toThrow('is over');
  },
);
