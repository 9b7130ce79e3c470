import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { scratchStorage } from '@salon/sandbox/scratch-storage';
import { signInAs } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { expect, it, onTestFinished } from 'vitest';
import { restore } from '../src/operations/restore';
import { contentsOf } from './contents';

const released = path.join(import.meta.dirname, 'released');

async function serverOn(folder?) {
  const { environment, remove } = await scratchStorage('');
  if (folder) cpSync(folder, environment.DATA_DIR, { recursive: true });
  const server = await startTestServer({}, { ...environment, DATABASE_URL: undefined });
  onTestFinished(() => server.close().then(remove));
  return server;
}

async function columnsOf({ services }) {
  const tables = await services.database.engine.root.introspection.getTables();
  return tables.flatMap((table) => table.columns.map(({ name }) => `${table.name}.${name}`)).sort();
}

it.each(readdirSync(released))('opens a data folder of release %s whole', async (version) => {
  const server = await serverOn(path.join(released, version));
  expect(await columnsOf(server), 'A released migration was changed. Add another').toEqual(
    await columnsOf(await serverOn()),
  );

  const { tables, files } = await contentsOf(server.services);
  const manager = tables.employees.find(({ role }) => role === 'manager');
  const { api } = await signInAs(server.url, manager.username);
  expect((await api.searchGuests({ query: { q: 'davila' } })).items).toHaveLength(1);

  const [sale] = tables.memberships;
  expect(
    (await api.listPurchases({ params: { id: sale.guestId }, query: {} })).items,
  ).toMatchObject([{ status: 'paid', total: 15_400, payments: [{ status: 'succeeded' }] }]);
  const earnings = await api.getEarnings({
    params: { id: tables.appointments[0].providerId },
    query: { date: sale.startDate },
  });
  expect(earnings.total).toBe(2000);

  const record = await api.getTreatmentRecord({ params: tables.treatmentRecords[0] });
  const form = await api.getFormSubmission({ params: tables.formSubmissions[0] });
  expect([record.noteHtml, form.answers.agrees]).toEqual(['<p>7N, 20 vol</p>', true]);

  const [{ originalPath, thumbnailPath }] = record.photos;
  const { imagePath } = await api.getSignature({ params: { id: form.signatureId } });
  for (const name of [originalPath, thumbnailPath, imagePath]) {
    const served = await api.getFile({ params: { path: name } });
    expect(served.toString('base64')).toBe(files[path.join(manager.businessId, name)]);
  }
});

it.each(readdirSync(released))('restores a backup that release %s made', async (version) => {
  const folder = path.join(released, version);
  const target = await startTestServer();
  onTestFinished(() => target.close());
  await restore(target.services.database, target.services.config, folder, false);
  const contents = await contentsOf(target.services);
  expect(contents.tables.photos).toHaveLength(1);
  expect(contents).toEqual(await contentsOf((await serverOn(folder)).services));
});
