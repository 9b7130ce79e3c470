import type { MailServer, ReceiptChannel, TextGateway } from '@salon/core/contract/receipts';
import { brokenRule } from '@salon/core/refusal';
import { putOnRecord } from '../audit/put-on-record';
import type { Reading } from '../db/database';
import type { Call } from '../http/handler';
import type { Vault } from '../secrets/vault';
import { DeliveryError, type Courier } from './delivery';
import { mailCourier } from './mail';
import { textCourier } from './text-gateway';

// Each business has its own, since a server can hold several and a receipt must come from the
// salon that the guest visited.

export interface Channels {
  email: MailServer | null;
  text: TextGateway | null;
}

export const channelNames: Record<ReceiptChannel, string> = {
  email: 'mail server',
  text: 'text gateway',
};

/** One that this server's key cannot open counts as not set up. */
export async function channelsOf({ db }: Reading, vault: Vault): Promise<Channels> {
  const rows = await db.from('receiptChannels').selectAll().execute();
  const opened = rows.map(({ channel, sealed }) => [
    channel,
    JSON.parse(vault.open(sealed) ?? 'null') as unknown,
  ]);
  return { email: null, text: null, ...Object.fromEntries(opened) } as Channels;
}

export function courierOf(
  { email, text }: Partial<Channels>,
  channel: ReceiptChannel,
): Courier | null {
  if (channel === 'email') return email ? mailCourier(email) : null;
  return text ? textCourier(text) : null;
}

/** A mistyped setting is found out here, and not with a guest at the desk. */
async function assertAnswers(courier: Courier | null): Promise<void> {
  try {
    await courier?.check();
  } catch (error) {
    throw error instanceof DeliveryError ? brokenRule('channel_failed', error.message) : error;
  }
}

/** Replaces a channel whole, so a stored password never goes to a new address. Null removes it. */
export async function setChannel<Channel extends ReceiptChannel>(
  { services: { vault }, write }: Call,
  channel: Channel,
  settings: Channels[Channel],
): Promise<void> {
  await assertAnswers(courierOf({ [channel]: settings }, channel));
  // It answers with nothing, as what a write returns is stored beside its Idempotency-Key.
  await write(async (scope) => {
    const { db, actor } = scope;
    await scope.lock('business', db.businessId);
    await db
      .delete('receiptChannels')
      .where('channel', '=', channel as ReceiptChannel)
      .execute();
    if (settings)
      await db.insert('receiptChannels', { channel, sealed: vault.seal(JSON.stringify(settings)) });
    await putOnRecord(scope, {
      employeeId: actor.id,
      action: settings ? 'set_receipt_channel' : 'remove_receipt_channel',
      subjectId: db.businessId,
      detail: channel,
    });
    scope.announce('receipt', db.businessId);
  });
}
