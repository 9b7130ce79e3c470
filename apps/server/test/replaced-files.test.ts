import path from 'node:path';
import { addDays } from '@salon/core/time/calendar';
import { Stage } from '@salon/sandbox/examples/stage';
import { scratchStorage } from '@salon/sandbox/scratch-storage';
import { signInAs, smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { writeSnapshot } from '../src/db/snapshot';
import { backUp } from '../src/operations/backup';
import { keepHouse } from '../src/operations/housekeeping';
import { restore } from '../src/operations/restore';
import { contentsOf } from './contents';

vi.mock('../src/db/snapshot', { spy: true });

const FIRST_DAY = '2030-01-01';

async function serverWith(environment = {}) {
  const server = await startTestServer({}, environment);
  onTestFinished(() => server.close());
  server.travelTo(`${FIRST_DAY}T12:00:00Z`);
  return server;
}

async function photoOn(server) {
  const stage = await Stage.set(server.url, await smallSalon(server));
  onTestFinished(() => stage.close());
  const photo = await stage.photo();
  const params = { id: photo.recordId, photoId: photo.id };
  const annotate = async (text) => {
    const marks = [{ kind: 'label', color: 'blue', weight: 4, at: { x: 9, y: 9 }, text }];
    const files = { annotated: stage.jpeg };
    return (await stage.api.annotatePhoto({ params, body: { marks }, files })).annotatedPath;
  };
  /** The name of the annotated copy, once a server has served its bytes. */
  const copyServedBy = async ({ url }) => {
    const { api } = await signInAs(url, stage.salon.manager.username);
    const [{ annotatedPath }] = (await api.getTreatmentRecord({ params })).photos;
    await api.getFile({ params: { path: annotatedPath } });
    return annotatedPath;
  };
  const withdraw = () => stage.api.withdrawPhoto({ params, body: { reason: 'Wrong guest' } });
  return { annotate, copyServedBy, withdraw };
}

async function keepHouseOnDay(server, day) {
  server.travelTo(`${addDays(FIRST_DAY, day)}T13:00:00Z`);
  await keepHouse(server.services);
  return Object.keys((await contentsOf(server.services)).files).map((file) => path.basename(file));
}

it('backs up a copy that is made and replaced while the backup runs', async () => {
  const server = await serverWith();
  const { annotate, copyServedBy } = await photoOn(server);
  let atSnapshot;
  vi.mocked(writeSnapshot).mockImplementationOnce(async (engine, file) => {
    atSnapshot = await annotate('just before');
    await writeSnapshot(engine, file);
    await annotate('just after');
  });
  const { environment, remove } = await scratchStorage('');
  onTestFinished(remove);
  const folder = path.join(environment.DATA_DIR, 'backup');
  await backUp(server.services.database, server.services.config, folder);

  const target = await serverWith();
  await restore(target.services.database, target.services.config, folder, false);
  expect(await copyServedBy(target)).toBe(atSnapshot);
});

it('keeps a replaced copy for as long as a daily copy names it', async () => {
  const server = await serverWith({ DATABASE_URL: undefined });
  const { database, config } = server.services;
  const { annotate, copyServedBy } = await photoOn(server);
  const first = await annotate('first');
  await keepHouse(server.services);
  await annotate('second');
  await keepHouseOnDay(server, 60);

  await restore(database, config, `${config.DATA_DIR}/copies/daily-${FIRST_DAY}.sqlite`, true);
  for (let day = 61; day < 76; day += 1) await keepHouseOnDay(server, day);
  expect(await copyServedBy(server)).toBe(first);
});

it('removes a replaced copy after two weeks, and a withdrawn photo never', async () => {
  const server = await serverWith();
  const { annotate, withdraw } = await photoOn(server);
  const replaced = await annotate('first');
  await annotate('second');
  await withdraw();

  const before = await keepHouseOnDay(server, 13);
  expect(before).toHaveLength(4);
  expect(await keepHouseOnDay(server, 15)).toEqual(before.filter((name) => name !== replaced));
});
