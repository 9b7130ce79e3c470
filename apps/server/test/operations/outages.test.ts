import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { expectRefusal } from '../harness';
import { listen } from '../live';
import { salonOn, startProcess, storageOn } from './processes';

it('says that the disk is full, keeps answering reads, and recovers when there is room', async () => {
  const environment = await storageOn('SQLite');
  const { DATA_DIR } = environment;
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', DATA_DIR]);
  onTestFinished(() => void execFileSync('umount', [DATA_DIR]));
  const { manager, center, guest, provider, service } = await salonOn(
    await startProcess(environment),
    environment,
  );
  const { api } = manager;
  const params = await api.createAppointment({
    body: {
      centerId: center.id,
      guestId: guest.id,
      providerId: provider.id,
      serviceId: service.id,
      start: '2030-01-01T15:00:00Z',
    },
  });
  const original = await sharp(randomBytes(300 * 300 * 3), {
    raw: { width: 300, height: 300, channels: 3 },
  })
    .jpeg()
    .toBuffer();
  const addPhoto = () => api.addPhoto({ params, body: { phase: 'before' }, files: { original } });
  const addGuest = () => api.createGuest({ body: { firstName: 'Ines', notes: 'x'.repeat(9_000) } });

  const filler = path.join(DATA_DIR, 'filler');
  const { bavail, bsize } = statfsSync(DATA_DIR);
  writeFileSync(filler, Buffer.alloc(bavail * bsize));
  await expectRefusal(
    addPhoto(),
    507,
    'disk_full',
    "The server's disk is full, so nothing was saved",
  );
  let saved = 0;
  const addUntilRefused = async () => {
    for (; saved < 1_000; saved += 1) await addGuest();
  };
  await expectRefusal(addUntilRefused(), 507, 'disk_full');
  expect((await api.getTreatmentRecord({ params })).photos).toEqual([]);

  rmSync(filler);
  await addGuest();
  await addPhoto();
  expect((await api.searchGuests({ query: { q: 'ines', limit: 200 } })).items).toHaveLength(
    saved + 1,
  );
});

it('says that PostgreSQL is away, and recovers, live updates included, when it is back', async () => {
  const environment = await storageOn('PostgreSQL');
  const [server, other] = [await startProcess(environment), await startProcess(environment)];
  const { desk, guest } = await salonOn(server, environment);
  const heard = await listen(other.url, desk.accessToken);
  const edit = () =>
    desk.api.updateGuest({ params: guest, body: { notes: String(Math.random()) } });

  execFileSync(process.env.TEST_POSTGRES_CONTROL, ['stop']);
  try {
    await expectRefusal(edit(), 503, 'database_unavailable');
    await expectRefusal(desk.api.health(), 503, 'database_unavailable');
  } finally {
    execFileSync(process.env.TEST_POSTGRES_CONTROL, ['start']);
  }
  await vi.waitFor(
    async () => {
      await edit();
      expect(heard).toContainEqual({ entity: 'guest', id: guest.id });
    },
    { timeout: 30_000, interval: 500 },
  );
  await server.stop();
  expect(server.child.exitCode).toBe(0);
});
