import { can } from '@salon/core/access/permissions';
import { invoiceOwners, paymentInFlight } from '@salon/core/checkout/invoice-actions';
import { serviceProviders } from '@salon/core/checkout/lines';
import { totalsOf } from '@salon/core/checkout/totals';
import { isBillable } from '@salon/core/checkout/visit-lines';
import type { Center } from '@salon/core/contract/business';
import type { Invoice, QueueEntry } from '@salon/core/contract/invoices';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { fullName, type Named } from '@salon/core/guests/name';
import { daySpan, localDateOf } from '@salon/core/time/zone';
import { getOwnCenter } from '../business/centers';
import type { Args, ReadScope } from '../http/handler';
import { during, windowOf } from '../scheduling/diary';
import type { AppointmentRow } from '../scheduling/tables';
import { openInvoicesAt } from './invoices';

type Booked = AppointmentRow & Named & { serviceName: string; price: number };
type Visit = [Booked, ...Booked[]];

/** The visits that have an open invoice or whose guest has arrived today, by visit id. */
async function visitsAtTill(
  { db, now }: ReadScope,
  center: Center,
  invoices: readonly Invoice[],
): Promise<Map<string, Visit>> {
  const today = daySpan(localDateOf(now, center.timezone), center.timezone);
  const arrived = await during(db.from('appointments'), windowOf(today))
    .select('visitId')
    .where('centerId', '=', center.id)
    .where('status', 'in', ['checked_in', 'in_service'])
    .execute();
  const visitIds = [...arrived, ...invoices].flatMap(({ visitId }) => visitId ?? []);
  const visits = new Map<string, Visit>();
  if (visitIds.length === 0) return visits;
  const rows = await db
    .from('appointments')
    .innerJoin('guests', 'guests.id', 'appointments.guestId')
    .innerJoin('catalogItems', 'catalogItems.id', 'appointments.serviceId')
    .selectAll('appointments')
    .select(['firstName', 'lastName', 'catalogItems.name as serviceName', 'price'])
    .where('visitId', 'in', [...new Set(visitIds)])
    .orderBy('start')
    .execute();
  for (const row of rows.filter(isBillable)) {
    const earlier = visits.get(row.visitId);
    visits.set(row.visitId, earlier ? [...earlier, row] : [row]);
  }
  return visits;
}

function visitStage(visit: readonly Booked[]): QueueEntry['stage'] {
  const stages = ['in_service', 'checked_in'] as const;
  return stages.find((stage) => visit.some(({ status }) => status === stage)) ?? 'open';
}

function invoiceEntry(invoice: Invoice, visit: readonly Booked[]): QueueEntry {
  const unpaidStage = invoice.amountPaid > 0 ? 'part_paid' : visitStage(visit);
  return {
    id: invoice.visitId ?? invoice.id,
    invoiceId: invoice.id,
    appointmentId: invoice.appointmentId,
    guestId: invoice.guestId,
    guestName: invoice.guestName,
    itemNames: invoice.items.map(({ name }) => name),
    providerIds: serviceProviders(invoice.items),
    stage: paymentInFlight(invoice) ? 'paying' : unpaidStage,
    balance: invoice.balance,
    since: visit[0]?.checkedInAt ?? invoice.createdAt,
  };
}

/** A visit that has no invoice yet, at the balance that its invoice would open with. */
function arrivalEntry(visit: Visit, taxRate: number): QueueEntry {
  const [first] = visit;
  const lines = visit.map(({ price }) => ({ qty: 1, unitPrice: price, discount: 0 }));
  return {
    id: first.visitId,
    invoiceId: null,
    appointmentId: first.id,
    guestId: first.guestId,
    guestName: fullName(first),
    itemNames: visit.map(({ serviceName }) => serviceName),
    providerIds: [...new Set(visit.map(({ providerId }) => providerId))],
    stage: visitStage(visit),
    balance: totalsOf(lines, taxRate).total,
    since: first.checkedInAt ?? first.start,
  };
}

/** Longest waiting first. */
export async function listCheckoutQueue(
  scope: ReadScope,
  { params }: Args<'listCheckoutQueue'>,
): Promise<Page<QueueEntry>> {
  const center = await getOwnCenter(scope, params.id);
  const { taxRate } = await scope.db.business();
  const invoices = await openInvoicesAt(scope, center.id);
  const visits = await visitsAtTill(scope, center, invoices);
  const reaches = (visit: readonly Booked[], owners: (string | null)[] = []): boolean =>
    can(scope.actor, 'invoices', [...owners, ...visit.map(({ providerId }) => providerId)]);

  const billed = invoices.flatMap((invoice) => {
    const visit = visits.get(invoice.visitId ?? '') ?? [];
    return reaches(visit, invoiceOwners(invoice)) ? invoiceEntry(invoice, visit) : [];
  });
  const arrivals = [...visits.values()]
    .filter((visit) => visit[0].invoiceId === null && reaches(visit))
    .map((visit) => arrivalEntry(visit, taxRate));
  return wholePage([...billed, ...arrivals].sort((a, b) => a.since.localeCompare(b.since)));
}
