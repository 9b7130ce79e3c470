import { DAY_MS, MINUTE_MS, type Instant } from '@salon/core/time/calendar';
import { getInvoice, lockInvoice } from '../checkout/invoices';
import { recordEvent } from '../checkout/timeline';
import type { Database, Writing } from '../db/database';
import { after } from '../instants';
import type { Vault } from '../secrets/vault';
import { channelNames, channelsOf, courierOf } from './channels';
import { DeliveryError } from './delivery';
import { receiptContentOf } from './receipt-content';
import { receiptHtml, receiptText } from './receipt-template';
import type { ReceiptSendRow } from './tables';

/** Far longer than an attempt can take. If its process dies, another tries after this. */
const LEASE_MS = 5 * MINUTE_MS;
const RETRY_SECONDS = [2, 5, 15, 60, 300];
const LAST_RETRY_SECONDS = 900;
const GIVE_UP_AFTER_MS = DAY_MS;

export interface SenderParts {
  database: Database;
  vault: Vault;
}

type Outcome = 'sent' | 'queued' | DeliveryError;

/** Of several processes that saw the same row, one gets it. */
async function claim({ db, now }: Writing, send: ReceiptSendRow): Promise<boolean> {
  const { numUpdatedRows } = await db
    .update('receiptSends')
    .set({ attempts: send.attempts + 1, dueAt: after(now, LEASE_MS) })
    .where('id', '=', send.id)
    .where('attempts', '=', send.attempts)
    .where('status', '=', 'waiting')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function deliver({ database, vault }: SenderParts, send: ReceiptSendRow): Promise<Outcome> {
  const { content, courier } = await database.read(send.businessId, async (scope) => ({
    content: await receiptContentOf(scope, await getInvoice(scope, send.invoiceId)),
    courier: courierOf(await channelsOf(scope, vault), send.channel),
  }));
  if (!courier) return new DeliveryError(`No ${channelNames[send.channel]} is set up`, true);
  try {
    return await courier.deliver({
      id: send.id,
      recipient: send.recipient,
      sender: content.merchant,
      subject: `${content.title} from ${content.merchant}`,
      text: receiptText(content),
      html: receiptHtml(content),
    });
  } catch (error) {
    if (error instanceof DeliveryError) return error;
    throw error;
  }
}

function fieldsAfter(
  outcome: Outcome,
  send: ReceiptSendRow,
  now: Instant,
): Pick<ReceiptSendRow, 'status' | 'failureReason' | 'dueAt'> {
  if (outcome === 'sent') return { status: 'sent', failureReason: null, dueAt: null };
  const error = outcome === 'queued' ? null : outcome;
  if (error?.isFinal || now >= after(send.createdAt, GIVE_UP_AFTER_MS)) {
    const failureReason = error?.message ?? 'The text gateway never confirmed that it was sent';
    return { status: 'failed', failureReason, dueAt: null };
  }
  const seconds = RETRY_SECONDS[send.attempts] ?? LAST_RETRY_SECONDS;
  return {
    status: 'waiting',
    failureReason: error?.message ?? null,
    dueAt: after(now, seconds * 1000),
  };
}

async function record(scope: Writing, send: ReceiptSendRow, outcome: Outcome): Promise<void> {
  const invoice = await lockInvoice(scope, send.invoiceId);
  // An attempt that outlived its lease must not undo what a later one found.
  if ((await scope.db.find('receiptSends', send.id))?.status !== 'waiting') return;
  const fields = fieldsAfter(outcome, send, scope.now);
  await scope.db.change('receiptSends', send.id, fields);
  scope.announce('receipt', invoice.id, invoice.centerId);
  if (fields.status === 'waiting') return;
  const result = fields.status === 'sent' ? 'was sent' : `failed: ${fields.failureReason}`;
  await recordEvent(scope, invoice, `The receipt to ${send.recipient} ${result}`);
}

/** One try at a send that is due, unless another process gets to it first. */
export async function attemptSend(parts: SenderParts, send: ReceiptSendRow): Promise<void> {
  const { database } = parts;
  if (!(await database.write(send.businessId, (scope) => claim(scope, send)))) return;
  const outcome = await deliver(parts, send);
  await database.write(send.businessId, (scope) => record(scope, send, outcome));
}
