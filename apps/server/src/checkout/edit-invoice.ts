import { randomUUID } from 'node:crypto';
import {
  editInvoice,
  isCovered,
  lineOf,
  withLineAdded,
  withLineRemoved,
  withLineReplaced,
} from '@salon/core/checkout/edit-invoice';
import { assertInvoiceAllows } from '@salon/core/checkout/invoice-actions';
import { lineFor } from '@salon/core/checkout/lines';
import type { Invoice } from '@salon/core/contract/invoices';
import { changesOf } from '@salon/core/edits/edit';
import { fullName } from '@salon/core/guests/name';
import { brokenRule } from '@salon/core/refusal';
import { getOfferedItem } from '../catalog/catalog';
import { getGuest } from '../guests/guests';
import type { Args, WriteScope } from '../http/handler';
import { describeEdit } from './describe-edit';
import { lockOwnInvoice, type StoredInvoice } from './invoices';
import { assertSeller, likelyProvider, upgradingProvider } from './line-provider';
import { settleInvoice } from './settlement';
import { recordEvent, type TillScope } from './timeline';

/** Stores an edit of a locked invoice. One that lands exactly on what is paid settles it. */
export async function saveEdit(
  scope: TillScope,
  before: StoredInvoice,
  after: Invoice,
): Promise<StoredInvoice> {
  const sentences = await describeEdit(scope, before, after);
  const { items, guestId, subtotal, tax, tip, total } = after;
  await scope.db.change('invoices', before.id, { items, guestId, subtotal, tax, tip, total });
  for (const sentence of sentences) await recordEvent(scope, before, sentence);
  const saved = { ...before, ...after, payments: before.payments };
  return isCovered(saved) ? settleInvoice(scope, saved) : saved;
}

export async function updateInvoice(
  scope: WriteScope,
  { params, body }: Args<'updateInvoice'>,
): Promise<Invoice> {
  const invoice = await lockOwnInvoice(scope, params.id);
  const changes = changesOf(invoice, body);
  if (Object.keys(changes).length === 0) return invoice;
  const edited = editInvoice(invoice, changes);
  if (changes.guestId === undefined) return saveEdit(scope, invoice, edited);

  if (invoice.visitId) {
    throw brokenRule('guest_fixed', 'The invoice of a visit stays with the guest who booked it');
  }
  const guestName = changes.guestId && fullName(await getGuest(scope, changes.guestId));
  return saveEdit(scope, invoice, { ...edited, guestName });
}

export async function addLine(
  scope: WriteScope,
  { params, body }: Args<'addLine'>,
): Promise<Invoice> {
  const invoice = await lockOwnInvoice(scope, params.id);
  if (invoice.items.some(({ id }) => id === body.id)) return scope.repeated(invoice);
  assertInvoiceAllows('edit', invoice);

  const item = await getOfferedItem(scope, body.catalogItemId, invoice.centerId);
  if (body.providerId) await assertSeller(scope, invoice, item.kind, body.providerId);
  const atChair = body.addedAsUpgrade ? await upgradingProvider(scope, invoice, item.kind) : null;
  const providerId =
    body.providerId ??
    atChair ??
    (item.kind === 'service' ? await likelyProvider(scope, invoice) : null);
  const line = lineFor(item, { ...body, id: body.id ?? randomUUID(), providerId });
  return saveEdit(scope, invoice, withLineAdded(invoice, line));
}

export async function updateLine(
  scope: WriteScope,
  { params, body }: Args<'updateLine'>,
): Promise<Invoice> {
  const invoice = await lockOwnInvoice(scope, params.id);
  const line = lineOf(invoice, params.itemId);
  const changes = changesOf(line, body);
  if (Object.keys(changes).length === 0) return invoice;
  assertInvoiceAllows('edit', invoice);

  const changed = { ...line, ...changes };
  if (changes.catalogItemId) {
    const item = await getOfferedItem(scope, changes.catalogItemId, invoice.centerId);
    Object.assign(changed, lineFor(item, { ...changed, unitPrice: body.unitPrice }));
  }
  const { kind, providerId, addedAsUpgrade } = changed;
  if (providerId && (changes.providerId || kind !== line.kind))
    await assertSeller(scope, invoice, kind, providerId);
  if (addedAsUpgrade && (changes.addedAsUpgrade || changes.catalogItemId))
    await upgradingProvider(scope, invoice, kind);
  return saveEdit(scope, invoice, withLineReplaced(invoice, changed));
}

export async function removeLine(
  scope: WriteScope,
  { params }: Args<'removeLine'>,
): Promise<Invoice> {
  const invoice = await lockOwnInvoice(scope, params.id);
  return saveEdit(scope, invoice, withLineRemoved(invoice, params.itemId));
}
