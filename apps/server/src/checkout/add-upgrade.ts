import { randomUUID } from 'node:crypto';
import { withLineAdded } from '@salon/core/checkout/edit-invoice';
import { lineFor } from '@salon/core/checkout/lines';
import { assertUpgrade } from '@salon/core/checkout/upgrades';
import type { Invoice } from '@salon/core/contract/invoices';
import { getOfferedItem } from '../catalog/catalog';
import type { Args, WriteScope } from '../http/handler';
import { saveEdit } from './edit-invoice';
import { createVisitInvoice, lockOwnVisit } from './open-invoice';

/** Goes by appointment, so that it can be queued offline before the visit has an invoice. */
export async function addUpgrade(
  scope: WriteScope,
  { params, body }: Args<'addUpgrade'>,
): Promise<Invoice> {
  const visit = await lockOwnVisit(scope, params.id);
  if (visit.invoice?.items.some(({ id }) => id === body.id)) return scope.repeated(visit.invoice);

  const { centerId, providerId, status } = visit.appointment;
  const item = await getOfferedItem(scope, body.catalogItemId, centerId);
  assertUpgrade(status, item.kind);
  const invoice = visit.invoice ?? (await createVisitInvoice(scope, visit));
  const id = body.id ?? randomUUID();
  const line = lineFor(item, { id, qty: body.qty, providerId, addedAsUpgrade: true });
  return saveEdit(scope, invoice, withLineAdded(invoice, line));
}
