import type { Invoice, InvoiceEvent } from '@salon/core/contract/invoices';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import type { Writing } from '../db/database';
import type { Args, ReadScope } from '../http/handler';
import { getOwnInvoice } from './invoices';

/** A write by an employee, or by a worker, which has no actor. */
export type TillScope = Writing & { actor?: { id: string } };

/** Adds to the timeline of a locked invoice, and tells its center's devices of the change. */
export async function recordEvent(
  scope: TillScope,
  invoice: Pick<Invoice, 'id' | 'centerId'>,
  text: string,
): Promise<void> {
  const earlier = await scope.db.findBy('invoiceEvents', 'invoiceId', invoice.id);
  await scope.db.insert('invoiceEvents', {
    invoiceId: invoice.id,
    position: earlier.length + 1,
    at: scope.now,
    employeeId: scope.actor?.id ?? null,
    text,
  });
  scope.announce('invoice', invoice.id, invoice.centerId);
}

export async function listInvoiceEvents(
  scope: ReadScope,
  { params }: Args<'listInvoiceEvents'>,
): Promise<Page<InvoiceEvent>> {
  await getOwnInvoice(scope, params.id);
  const events = await scope.db
    .from('invoiceEvents')
    .leftJoin('employees', 'employees.id', 'invoiceEvents.employeeId')
    .select(['position', 'at', 'text', 'employees.name as employeeName'])
    .where('invoiceId', '=', params.id)
    .orderBy('position')
    .execute();
  return wholePage(events.map(({ position, ...event }) => ({ ...event, id: String(position) })));
}
