import type { Invoice, InvoiceEvent } from '@salon/core/contract/invoices';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { sql } from 'kysely';
import type { NewRow } from '../db/business-db';
import { statement } from '../db/business-queries';
import type { Writing } from '../db/database';
import type { Args, ReadScope } from '../http/handler';
import { getOwnInvoice } from './invoices';

/** A write by an employee, or by a worker, which has no actor. */
export type TillScope = Writing & { actor?: { id: string } };

const appendEvent = statement(
  (db, { invoiceId, at, employeeId, text }: Omit<NewRow<'invoiceEvents'>, 'position'>) => {
    const position = db
      .from('invoiceEvents')
      .select(sql<number>`count(*) + 1`.as('position'))
      .where('invoiceId', '=', invoiceId);
    return db.insertInto('invoiceEvents', { invoiceId, position, at, employeeId, text });
  },
);

/** Adds to the timeline of a locked invoice, and tells its center's devices of the change. */
export async function recordEvent(
  scope: TillScope,
  invoice: Pick<Invoice, 'id' | 'centerId'>,
  text: string,
): Promise<void> {
  const employeeId = scope.actor?.id ?? null;
  await scope.db.send(appendEvent, { invoiceId: invoice.id, at: scope.now, employeeId, text });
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
