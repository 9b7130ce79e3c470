import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { apiClient } from '@salon/sandbox/api-client';
import { spawnServer } from '@salon/sandbox/server-process';
import { signInAs, TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { expect, it, onTestFinished } from 'vitest';
import { storageOn } from './processes';

const checkout = path.resolve(import.meta.dirname, '../../../..');

// As in a user's own shell, without what npm has set for the script that runs these tests.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD|NODE_ENV|VITEST)/.test(name)),
  ),
  JOBS: 'max',
};
const run = (cwd, command, ...args) =>
  promisify(execFile)(command, args, { cwd, env, maxBuffer: 1e8 });

const sources = {
  'a packed archive': async (folder) => {
    await run(checkout, 'npm', 'pack', '--pack-destination', folder);
    return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
  },
  'a git URL': async () => `git+${pathToFileURL(checkout)}`,
};

async function runMainJob(url, code) {
  const { center, employee } = await apiClient(url).setUp({
    body: {
      code,
      business: { name: 'Installed', currency: 'USD', taxRate: 10 },
      center: { name: 'Main', timezone: 'Europe/Paris' },
      manager: { name: 'Jo', username: 'jo', password: TEST_PASSWORD },
    },
  });
  const { api } = await signInAs(url, 'jo');
  await api.updateEmployee({ params: employee, body: { commissionRate: 40 } });
  const service = await api.createCatalogItem({
    params: center,
    body: { kind: 'service', name: 'Cut', price: 5000, durationMinutes: 60 },
  });
  const guest = await api.createGuest({ body: { firstName: 'Ines' } });
  const appointment = await api.createAppointment({
    body: {
      centerId: center.id,
      guestId: guest.id,
      providerId: employee.id,
      serviceId: service.id,
      start: '2030-01-01T09:00:00Z',
    },
  });
  const params = await api.openInvoice({ body: { appointmentId: appointment.id } });
  await api.updateInvoice({ params, body: { tip: 500 } });
  const payment = await api.takePayment({ params, body: { method: 'cash', amount: 6000 } });
  // The server draws the PNG, which shows that its image library was installed.
  await api.signPayment({
    params: payment,
    body: {
      strokes: [
        [
          { x: 0, y: 0 },
          { x: 90, y: 40 },
        ],
      ],
    },
  });
  return api.getEarnings({ params: employee, query: {} });
}

it.each(Object.keys(sources))(
  'runs the main job when installed from %s',
  { timeout: 30 * 60_000 },
  async (source) => {
    const { DATA_DIR: folder } = await storageOn('SQLite');
    writeFileSync(path.join(folder, 'package.json'), '{}');
    await run(folder, 'npm', 'install', await sources[source](folder));

    const command = path.join(folder, 'node_modules/.bin/salon-pos');
    const server = await spawnServer({ DATA_DIR: path.join(folder, 'data') }, [command, 'start']);
    onTestFinished(() => server.stop());
    const [, code] = /code=(\w+)/.exec((await run(folder, command, 'invite')).stdout);
    expect(await runMainJob(server.url, code)).toMatchObject({ commission: 2000, tips: 500 });

    const page = await (await fetch(`${server.url}/app/schedule`)).text();
    const script = await fetch(server.url + /src="([^"]+\.js)"/.exec(page)[1]);
    expect([script.status, script.headers.get('content-type')]).toEqual([
      200,
      expect.stringContaining('javascript'),
    ]);
  },
);
