import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { sum } from '@salon/core/money/shares';
import { addDays, addMinutes } from '@salon/core/time/calendar';
import { chanceFrom } from '@salon/sandbox/chance';
import { signInAs } from '@salon/sandbox/small-salon';
import { pairStandIn, resultOf } from '@salon/sandbox/terminal/pair-stand-in';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { salonOn, startProcess, storageOn } from './processes';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 20);
const photo = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'tan' } })
  .jpeg()
  .toBuffer();

/** A visit from booking to payment. `acknowledged` gains each step that the server answered. */
async function serveVisit(api, salon, visit, method) {
  const { id, start, paymentId, photoId, acknowledged } = visit;
  const params = { id };
  const { center, guest, provider, service, product } = salon;
  const steps = {
    booked: () =>
      api.createAppointment({
        body: {
          id,
          start,
          centerId: center.id,
          guestId: guest.id,
          providerId: provider.id,
          serviceId: service.id,
        },
      }),
    noted: () => api.updateTreatmentRecord({ params, body: { noteHtml: `<p>${id}</p>` } }),
    photographed: () =>
      api.addPhoto({ params, body: { id: photoId, phase: 'before' }, files: { original: photo } }),
    invoiced: () => api.openInvoice({ body: { id, appointmentId: id } }),
    sold: () => api.addLine({ params, body: { catalogItemId: product.id } }),
    asked: () => api.takePayment({ params, body: { id: paymentId, method } }),
    answered: () => resultOf(api, { id: paymentId }),
  };
  for (const [step, take] of Object.entries(steps)) acknowledged[step] = await take();
}

/** Checks one visit against what was acknowledged, and gives its invoice if it has one. */
async function verify(api, { id, paymentId, photoId, acknowledged }) {
  const params = { id };
  const found = async (name, input) => {
    const { status, body } = await api.send(name, input);
    expect([200, 404]).toContain(status);
    return status === 200 ? body : undefined;
  };
  if (await found('getPayment', { params: { id: paymentId } }))
    await resultOf(api, { id: paymentId });
  const appointment = await found('getAppointment', { params });
  const record = await found('getTreatmentRecord', { params });
  const invoice = await found('getInvoice', { params });

  if (acknowledged.booked) expect(appointment).toBeDefined();
  if (acknowledged.noted) expect(record.noteHtml).toContain(id);
  if (acknowledged.photographed) expect(record.photos).toMatchObject([{ id: photoId }]);
  if (acknowledged.invoiced) expect(invoice).toBeDefined();
  if (acknowledged.sold) expect(invoice.total).toBe(7700);
  if (acknowledged.asked) expect(invoice.payments).toMatchObject([{ id: paymentId }]);
  if (acknowledged.answered)
    expect(invoice.payments).toMatchObject([{ status: acknowledged.answered.status }]);

  for (const { originalPath, thumbnailPath } of record?.photos ?? []) {
    for (const path of [originalPath, thumbnailPath])
      expect((await sharp(await api.getFile({ params: { path } })).stats()).isOpaque).toBe(true);
  }
  if (invoice)
    expect([invoice.status, appointment.status]).toEqual(
      invoice.balance === 0 ? ['paid', 'completed'] : ['open', 'booked'],
    );
  return invoice;
}

it.each(['SQLite', 'PostgreSQL'])(
  `loses nothing to kill -9, ${ROUNDS} times, on %s`,
  { timeout: ROUNDS * 60_000 },
  async (kind) => {
    const environment = await storageOn(kind);
    const chance = chanceFrom(`crash ${kind}`);
    let server = await startProcess(environment);
    const salon = await salonOn(server, environment);
    const terminal = await pairStandIn(salon, { unscripted: { does: 'wait', approveAfterMs: 40 } });
    onTestFinished(() => terminal.close());
    const invoices = [];
    let { api } = salon.manager;
    let visitCount = 0;

    for (let round = 0; round < ROUNDS; round += 1) {
      const visits = [];
      const workUntilKilled = async (method) => {
        try {
          for (;;) {
            const start = addMinutes('2030-01-01T05:00:00Z', 60 * visitCount++);
            const visit = {
              id: randomUUID(),
              start,
              paymentId: randomUUID(),
              photoId: randomUUID(),
              acknowledged: {},
            };
            visits.push(visit);
            await serveVisit(api, salon, visit, method);
          }
        } catch (error) {
          return error;
        }
      };
      const desks = Promise.all(['card', 'cash', 'cash'].map(workUntilKilled));
      await delay(300 + chance.below(900));
      await server.stop('SIGKILL');
      // Each desk ends on a broken connection, and none on a refusal.
      for (const error of await desks) expect(error).toBeInstanceOf(TypeError);

      server = await startProcess(environment);
      ({ api } = await signInAs(server.url, salon.manager.username));
      for (const visit of visits) invoices.push(await verify(api, visit));
    }

    const paid = invoices.filter((invoice) => invoice?.status === 'paid');
    const cards = paid
      .flatMap(({ payments }) => payments)
      .filter(({ method }) => method === 'card');
    expect(cards.length).toBeGreaterThan(0);
    expect(terminal.ledger.map(({ paymentId, amount }) => [paymentId, amount]).sort()).toEqual(
      cards.map(({ id, amount }) => [id, amount]).sort(),
    );

    const { date: today } = await api.getEarnings({ params: salon.provider, query: {} });
    const days = await Promise.all(
      [today, addDays(today, -1)].map((date) =>
        api.getEarnings({ params: salon.provider, query: { date } }),
      ),
    );
    expect(sum(days.map(({ total }) => total))).toBe(paid.length * 2000);
  },
);
