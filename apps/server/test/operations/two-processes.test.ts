import { apiClient } from '@salon/sandbox/api-client';
import { addMinutes } from '@salon/core/time/calendar';
import { pairStandIn, resultOf } from '@salon/sandbox/terminal/pair-stand-in';
import { expect, it, onTestFinished, vi } from 'vitest';
import { listen } from '../live';
import { salonOn, startProcess, storageOn } from './processes';

const ROUNDS = 15;

async function twoProcesses() {
  const environment = await storageOn('PostgreSQL');
  const servers = await Promise.all([startProcess(environment), startProcess(environment)]);
  const salon = await salonOn(servers[0], environment);
  const desks = servers.map(({ url }) => apiClient(url, salon.manager.accessToken));
  /** Sends eight requests at once, half to each process, and gives the replies that succeeded. */
  const race = async (name, inputOf) => {
    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, n) => desks[n % 2].send(name, inputOf(n))),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    return replies.filter(({ status }) => status < 400).map(({ body }) => body);
  };
  return { servers, salon, desks, race };
}

it('books each contested time once', async () => {
  const { salon, race } = await twoProcesses();
  const { center, guest, provider, service } = salon;
  for (let round = 0; round < ROUNDS; round += 1) {
    const booked = await race('createAppointment', (n) => ({
      body: {
        centerId: center.id,
        guestId: guest.id,
        providerId: provider.id,
        serviceId: service.id,
        start: addMinutes('2030-01-01T15:00:00Z', round * 180 + (n % 4) * 15),
      },
    }));
    expect(booked).toHaveLength(1);
  }
});

it('charges once and voids once when desks race', async () => {
  const { salon, desks, race } = await twoProcesses();
  const terminal = await pairStandIn(salon);
  onTestFinished(() => terminal.close());
  const cardIds = [];
  for (let round = 0; round < ROUNDS; round += 1) {
    const params = await desks[0].openInvoice({ body: { centerId: salon.center.id } });
    await desks[1].addLine({
      params,
      body: { catalogItemId: salon.service.id, providerId: salon.provider.id },
    });
    const started = await race('takePayment', (n) => ({
      params,
      body: { method: round % 3 === 0 && n > 3 ? 'cash' : 'card', amount: 5500 },
    }));
    expect(started).toHaveLength(1);
    const payment = await resultOf(desks[round % 2], started[0]);
    expect(payment.status).toBe('succeeded');
    if (payment.method === 'card') cardIds.push(payment.id);

    await race('voidPayment', () => ({ params: payment, body: { reason: 'Wrong guest' } }));
    expect((await resultOf(desks[0], payment)).status).toBe('voided');
  }
  expect(terminal.ledger).toMatchObject(
    cardIds.map((paymentId) => ({ paymentId, amount: 5500, reversed: true })),
  );
  expect(await desks[1].getEarnings({ params: salon.provider, query: {} })).toMatchObject({
    total: 0,
  });
});

it("tells each process's devices of the other's changes", async () => {
  const { servers, salon, desks } = await twoProcesses();
  for (const [writer, listener] of [
    [0, 1],
    [1, 0],
  ]) {
    const heard = await listen(servers[listener].url, salon.desk.accessToken);
    const { id } = await desks[writer].createGuest({ body: { firstName: 'Ines' } });
    await vi.waitFor(() => expect(heard).toContainEqual({ entity: 'guest', id }), 10_000);
  }
});
