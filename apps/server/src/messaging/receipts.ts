import { randomUUID } from 'node:crypto';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Receipt, ReceiptChannel, ReceiptSend } from '@salon/core/contract/receipts';
import { dialable } from '@salon/core/guests/phone';
import { brokenRule, conflict } from '@salon/core/refusal';
import { getOwnInvoice, lockInvoice } from '../checkout/invoices';
import { recordEvent } from '../checkout/timeline';
import type { Reading } from '../db/database';
import type { Args, ReadScope, WriteScope } from '../http/handler';
import type { Services } from '../services';
import { channelNames, channelsOf } from './channels';
import { paymentsShown, receiptContentOf } from './receipt-content';
import { receiptHtml, receiptText } from './receipt-template';
import type { ReceiptSendRow } from './tables';

const contactNames: Record<ReceiptChannel, string> = {
  email: 'e-mail address',
  text: 'phone number',
};

async function contactsOf(
  { db }: Reading,
  { guestId }: Invoice,
): Promise<Record<ReceiptChannel, string | null>> {
  const guest = await db.find('guests', guestId);
  return { email: guest?.email ?? null, text: guest && dialable(guest.phone) ? guest.phone : null };
}

function sendsOf({ db }: Reading, invoiceId: string): Promise<ReceiptSendRow[]> {
  return db
    .from('receiptSends')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .orderBy('createdAt')
    .execute();
}

export async function getReceipt(
  scope: ReadScope,
  { params }: Args<'getReceipt'>,
  { vault }: Services,
): Promise<Receipt> {
  const invoice = await getOwnInvoice(scope, params.id);
  const content = await receiptContentOf(scope, invoice);
  const contacts = await contactsOf(scope, invoice);
  const channels = await channelsOf(scope, vault);
  return {
    html: receiptHtml(content),
    text: receiptText(content),
    email: contacts.email,
    phone: contacts.text,
    canEmail: channels.email !== null,
    canText: channels.text !== null,
    sends: await sendsOf(scope, invoice.id),
  };
}

/** Only stores the wish. The sender takes it up once that is committed. */
export async function sendReceipt(
  scope: WriteScope,
  { params, body: { id = randomUUID(), channel } }: Args<'sendReceipt'>,
  { vault, receipts }: Services,
): Promise<ReceiptSend> {
  await lockInvoice(scope, params.id);
  const invoice = await getOwnInvoice(scope, params.id);
  const recipient = (await contactsOf(scope, invoice))[channel];
  // A second tap while the first still waits would only send the guest two.
  const isSame = (send: ReceiptSend): boolean =>
    send.id === id ||
    (send.status === 'waiting' && send.channel === channel && send.recipient === recipient);
  const earlier = (await sendsOf(scope, invoice.id)).find(isSame);
  if (earlier) return scope.repeated(earlier);

  if (invoice.status !== 'paid' && paymentsShown(invoice).length === 0)
    throw conflict('nothing_paid', 'There is no receipt to send until something is paid');
  if (!(await channelsOf(scope, vault))[channel]) {
    const message = `No ${channelNames[channel]} is set up. A manager can add one in Settings`;
    throw conflict('channel_missing', message);
  }
  if (!recipient) throw brokenRule('no_contact', `There is no ${contactNames[channel]} on file`);

  const send = {
    id,
    invoiceId: invoice.id,
    channel,
    recipient,
    status: 'waiting',
    failureReason: null,
    createdAt: scope.now,
  } as const;
  await scope.db.insert('receiptSends', { ...send, attempts: 0, dueAt: scope.now });
  await recordEvent(scope, invoice, `Asked to send the receipt to ${recipient}`);
  scope.announce('receipt', invoice.id, invoice.centerId);
  scope.afterCommit(() => receipts.wake());
  return send;
}
