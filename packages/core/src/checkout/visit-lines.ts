import type { Appointment } from '../contract/appointments';
import type { CatalogItem } from '../contract/catalog';
import type { InvoiceItem } from '../contract/invoices';
import { isDropped } from '../scheduling/status';
import { lineFor } from './lines';
import { amountBeforeDiscount } from './totals';

type Booking = Pick<Appointment, 'id' | 'kind' | 'status' | 'serviceId' | 'providerId'>;

/** By appointment id, what was booked when its line was last brought up to date. */
export type BilledAppointments = Record<string, Pick<Appointment, 'serviceId' | 'providerId'>>;

export interface VisitBill {
  items: InvoiceItem[];
  billed: BilledAppointments;
}

export function isBillable(appointment: Pick<Booking, 'kind' | 'status'>): boolean {
  return appointment.kind !== 'extra_time' && !isDropped(appointment);
}

function rebilled(line: InvoiceItem, fresh: InvoiceItem): InvoiceItem {
  const swapped = { ...line, ...fresh, id: line.id, qty: line.qty };
  return { ...swapped, discount: Math.min(line.discount, amountBeforeDiscount(swapped)) };
}

/**
 * The lines of a visit's invoice, after what has changed in the schedule since `bill` was made.
 * Only changes are carried over, so a price, a provider or a removal made at the till stands.
 */
export function billVisit(
  bill: VisitBill,
  visit: readonly Booking[],
  serviceOf: (id: string) => Pick<CatalogItem, 'id' | 'kind' | 'name' | 'price'>,
  newId: () => string,
): VisitBill {
  const bookings = visit.filter(isBillable);
  const billed: BilledAppointments = {};
  const items = bill.items.filter(
    ({ appointmentId }) => !appointmentId || bookings.some(({ id }) => id === appointmentId),
  );
  for (const { id, serviceId, providerId } of bookings) {
    billed[id] = { serviceId, providerId };
    const before = bill.billed[id];
    const index = items.findIndex(({ appointmentId }) => appointmentId === id);
    const line = items[index];
    if (before?.serviceId !== serviceId) {
      const fresh = lineFor(serviceOf(serviceId), { id: newId(), appointmentId: id, providerId });
      if (line) items[index] = rebilled(line, fresh);
      else items.push(fresh);
    } else if (line && before.providerId !== providerId) {
      items[index] = { ...line, providerId };
    }
  }
  return { items, billed };
}
