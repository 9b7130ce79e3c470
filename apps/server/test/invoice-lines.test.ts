import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectRefusal } from './harness';
import { salonWithTill, serverWithClock, TODAY } from './till';

const server = await serverWithClock();

test('a line is changed to another item, at its price unless one is given', async () => {
  const { sale, editLine, timeline, addMembership, service, product } = await salonWithTill(server);
  const invoice = await sale([service, { qty: 2, discount: 100 }]);
  expect(await editLine(invoice, 0, { catalogItemId: product.id })).toMatchObject({
    items: [{ id: invoice.items[0].id, kind: 'product', name: 'Argan oil', qty: 2 }],
    subtotal: 3900,
  });
  expect((await timeline(invoice)).at(-1)).toMatch(/product to Argan oil, price from \$50.00/);
  const club = await addMembership(1);
  expect(await editLine(invoice, 0, { catalogItemId: club.id, unitPrice: 2000 })).toMatchObject({
    items: [{ kind: 'membership', unitPrice: 2000 }],
  });
  await expectRefusal(editLine(invoice, 0, { catalogItemId: randomUUID() }), 404);
});

test('a line becomes a service only with someone who performs them', async () => {
  const { sale, editLine, service, product, desk } = await salonWithTill(server);
  const invoice = await sale([product, { providerId: desk.id }], [product, { providerId: null }]);
  for (const index of [0, 1])
    await expectRefusal(editLine(invoice, index, { catalogItemId: service.id }), 422);
});

test('a line is marked as an upgrade only while the guest is in', async () => {
  const { book, bill, patch, editLine } = await salonWithTill(server);
  const appointment = await book('10:00', { date: TODAY });
  const invoice = await bill(appointment);
  const mark = (addedAsUpgrade) => editLine(invoice, 0, { addedAsUpgrade });
  await expectRefusal(mark(true), 409, 'upgrade_not_allowed');
  await patch(appointment, { status: 'checked_in' });
  expect((await mark(true)).items).toMatchObject([{ addedAsUpgrade: true }]);
  expect((await mark(false)).items).toMatchObject([{ addedAsUpgrade: false }]);
});

test("a service that replaces the booked one goes to the visit's provider", async () => {
  const { book, bill, removeLine, of, service, provider, manager } = await salonWithTill(server);
  const invoice = await bill(await book('10:00', { date: TODAY }));
  await removeLine(invoice, 0);
  const { items } = await manager.api.addLine({
    ...of(invoice),
    body: { catalogItemId: service.id },
  });
  expect(items).toMatchObject([{ providerId: provider.id }]);
});

test('an upgrade goes to the provider who adds it, or whose chair the guest is in', async () => {
  const salon = await salonWithTill(server);
  const { bill, patch, of, center, guest, service, desk, provider, otherProvider } = salon;
  const booking = (providerId, hour) => ({
    centerId: center.id,
    guestId: guest.id,
    serviceId: service.id,
    providerId,
    start: `${TODAY}T${hour}:00:00Z`,
  });
  const { appointments } = await desk.api.createVisit({
    body: { appointments: [booking(provider.id, 15), booking(otherProvider.id, 16)] },
  });
  await patch(appointments[0], { status: 'checked_in' });
  await patch(appointments[1], { status: 'in_service' });
  const invoice = await bill(appointments[0]);
  const body = { catalogItemId: service.id, addedAsUpgrade: true };
  const credited = async ({ api }) =>
    (await api.addLine({ ...of(invoice), body })).items.at(-1).providerId;
  expect(await credited(desk)).toBe(otherProvider.id);
  expect(await credited(otherProvider)).toBe(otherProvider.id);
  expect(await credited(provider)).toBe(provider.id);
});

test('a first invoice waits for a change of currency that is under way', async () => {
  const { manager, center, business } = await salonWithTill(server);
  const { database } = server.services;
  let opening;
  await database.write(business.id, async (scope) => {
    await scope.lock('business', business.id);
    await scope.db.changeBusiness({ currency: 'JPY' });
    opening = manager.api.openInvoice({ body: { centerId: center.id } });
    if (database.engine.kind !== 'postgres') return;
    const waiting =
      'select 1 from pg_locks join pg_database on oid = database where not granted and datname = current_database()';
    await expect
      .poll(async () => (await database.engine.pool.query(waiting)).rowCount, { timeout: 30_000 })
      .toBe(1);
  });
  const { id } = await opening;
  const stored = await database.read(business.id, ({ db }) => db.find('invoices', id));
  expect(stored.currency).toBe('JPY');
});
