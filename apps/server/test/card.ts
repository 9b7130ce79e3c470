import { signInAs, smallSalon } from '@salon/sandbox/small-salon';
import { pairStandIn, resultOf } from '@salon/sandbox/terminal/pair-stand-in';
import { onTestFinished, vi } from 'vitest';

export const until = (condition) => vi.waitUntil(condition, { timeout: 45_000, interval: 20 });

/** A salon with a paired stand-in and an open sale: a 50.00 haircut, 55.00 with tax. */
export async function cardTill(server, salonOptions = {}) {
  const salon = await smallSalon(server, salonOptions);
  const terminal = await pairStandIn(salon);
  onTestFinished(() => terminal.close());
  const { api } = salon.manager;

  const newSale = async (line = {}) => {
    const { id } = await api.openInvoice({ body: { centerId: salon.center.id } });
    const body = { catalogItemId: salon.service.id, providerId: salon.provider.id, ...line };
    return api.addLine({ params: { id }, body });
  };
  const params = { id: (await newSale()).id };
  const start = (body = {}) => api.takePayment({ params, body: { method: 'card', ...body } });
  const startVoid = ({ id }, body = {}) =>
    api.voidPayment({ params: { id }, body: { reason: 'Wrong guest', ...body } });
  return {
    salon,
    terminal,
    api,
    params,
    newSale,
    start,
    startVoid,
    pay: async (body = {}) => resultOf(api, await start(body)),
    voidIt: async (payment, body = {}) => resultOf(api, await startVoid(payment, body)),
    /** Starts a payment, and waits until the terminal asks for the card. */
    prompt: async (script = {}) => {
      terminal.payments.push({ does: 'wait', ...script });
      const payment = await start();
      await until(() => terminal.waitingFor);
      return payment;
    },
    reread: ({ id }) => api.getPayment({ params: { id } }),
    invoice: () => api.getInvoice({ params }),
    timeline: async () => (await api.listInvoiceEvents({ params })).items.map(({ text }) => text),
    earnings: async () => {
      const { api } = await signInAs(server.url, salon.provider.username);
      return api.getEarnings({ params: { id: salon.provider.id }, query: {} });
    },
  };
}

/** Moves the server's clock on. By default, to where an unanswered payment is overdue. */
export function passTime(server, seconds = 141) {
  const now = Date.parse(server.services.database.now());
  server.travelTo(new Date(now + seconds * 1000).toISOString());
}
