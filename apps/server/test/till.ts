import { toInstant } from '@salon/core/time/calendar';
import { NOW, salonWithBook } from './book';
import { serverForFile } from './harness';

export const TODAY = NOW.slice(0, 10);

/** Staff sign in here, so that their tokens outlast any date that a test moves to. */
const FAR_AHEAD = '2035-01-01T00:00:00Z';

/** A server whose clock moves one millisecond at each look, and otherwise only when it is set. */
export async function serverWithClock() {
  let ms = Date.parse(NOW);
  const server = await serverForFile({ now: () => toInstant((ms += 1)) });
  return Object.assign(server, { travelTo: (instant: string) => void (ms = Date.parse(instant)) });
}

/** A small salon with short ways to work its till. */
export async function salonWithTill(server, options?) {
  server.travelTo(FAR_AHEAD);
  const salon = await salonWithBook(server, options);
  server.travelTo(NOW);
  const { desk, manager, center, guest, provider, params } = salon;
  const of = ({ id }) => ({ params: { id } });
  const add = (invoice, item, line = {}) =>
    desk.api.addLine({
      ...of(invoice),
      body: { catalogItemId: item.id, providerId: provider.id, ...line },
    });
  return {
    ...salon,
    of,
    add,
    /** An open sale to the guest. Each line is `[item]` or `[item, fields]`. */
    sale: async (...lines) => {
      let invoice = await desk.api.openInvoice({
        body: { centerId: center.id, guestId: guest.id },
      });
      for (const [item, line] of lines) invoice = await add(invoice, item, line);
      return invoice;
    },
    bill: ({ id }, staff = desk) => staff.api.openInvoice({ body: { appointmentId: id } }),
    reread: (invoice) => desk.api.getInvoice(of(invoice)),
    editLine: (invoice, index, body) =>
      desk.api.updateLine({ params: { id: invoice.id, itemId: invoice.items[index].id }, body }),
    removeLine: (invoice, index) =>
      desk.api.removeLine({ params: { id: invoice.id, itemId: invoice.items[index].id } }),
    tip: (invoice, tip) => desk.api.updateInvoice({ ...of(invoice), body: { tip } }),
    cash: (invoice, body = {}) =>
      desk.api.takePayment({ ...of(invoice), body: { method: 'cash', ...body } }),
    voidPayment: (payment, reason = 'Wrong guest') =>
      manager.api.voidPayment({ ...of(payment), body: { reason } }),
    earnings: (staff = provider, date?) => staff.api.getEarnings({ ...of(staff), query: { date } }),
    summary: (date?) => manager.api.getDaySummary({ params, query: { date } }),
    timeline: async (invoice) =>
      (await desk.api.listInvoiceEvents(of(invoice))).items.map(({ text }) => text),
    addMembership: (termMonths) =>
      manager.api.createCatalogItem({
        params,
        body: { kind: 'membership', name: 'Blowout club', price: 9900, termMonths },
      }),
  };
}
