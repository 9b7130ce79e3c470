import { randomUUID } from 'node:crypto';
import { isBookableAt } from '@salon/core/access/providers';
import {
  editInvoice,
  isCovered,
  lineOf,
  withLineAdded,
  withLineChanged,
  withLineRemoved,
} from '@salon/core/checkout/edit-invoice';
import { assertInvoiceAllows } from '@salon/core/checkout/invoice-actions';
import { lineFor, serviceProviders } from '@salon/core/checkout/lines';
import { assertUpgrade, canUpgrade } from '@salon/core/checkout/upgrades';
import type { CatalogKind } from '@salon/core/contract/catalog';
import type { Invoice } from '@salon/core/contract/invoices';
import { changesOf } from '@salon/core/edits/edit';
import { fullName } from '@salon/core/guests/name';
import { brokenRule } from '@salon/core/refusal';
import { getCenter } from '../business/centers';
import { getOfferedItem } from '../catalog/catalog';
import { getEmployee, getProvider } from '../employees/employees';
import { getGuest } from '../guests/guests';
import type { Args, WriteScope } from '../http/handler';
import { appointmentsOfVisit } from '../scheduling/visits';
import { describeEdit } from './describe-edit';
import { lockOwnInvoice, type StoredInvoice } from './invoices';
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

/** A service needs someone who takes bookings here. Anyone may be credited with a product. */
async function assertSeller(
  scope: WriteScope,
  { centerId }: Invoice,
  kind: CatalogKind,
  employeeId: string,
): Promise<void> {
  await (kind === 'service'
    ? getProvider(scope, employeeId, centerId)
    : getEmployee(scope, employeeId));
}

/** Who performs a service that was added without a provider. */
async function likelyProvider(scope: WriteScope, invoice: Invoice): Promise<string | null> {
  const { actor, db } = scope;
  const { defaultProviderId } = await getCenter(scope, invoice.centerId);
  const candidates = await db.findAll('employees', [
    ...(actor.role === 'provider' ? [actor.id] : []),
    ...serviceProviders(invoice.items),
    ...(defaultProviderId ? [defaultProviderId] : []),
    actor.id,
  ]);
  return candidates.find((employee) => isBookableAt(employee, invoice.centerId))?.id ?? null;
}

/** The provider of the chair that the guest is in. Refuses when they are in none. */
async function upgradingProvider(
  scope: WriteScope,
  { visitId }: Invoice,
  kind: CatalogKind,
): Promise<string> {
  const visit = visitId ? await appointmentsOfVisit(scope, visitId) : [];
  const current = visit.find(({ status }) => canUpgrade(status)) ?? visit[0];
  if (!current) throw brokenRule('invalid_upgrade', 'An upgrade needs an appointment');
  assertUpgrade(current.status, kind);
  return current.providerId;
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
  if (changes.providerId) await assertSeller(scope, invoice, line.kind, changes.providerId);
  return saveEdit(scope, invoice, withLineChanged(invoice, line.id, changes));
}

export async function removeLine(
  scope: WriteScope,
  { params }: Args<'removeLine'>,
): Promise<Invoice> {
  const invoice = await lockOwnInvoice(scope, params.id);
  return saveEdit(scope, invoice, withLineRemoved(invoice, params.itemId));
}
