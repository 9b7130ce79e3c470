import { emptySalon } from '@salon/sandbox/small-salon';
import { expect, it } from 'vitest';
import { serverForFile } from './harness';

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
