import type { Payment } from '@salon/core/contract/payments';
import { READER_NOT_CONNECTED } from '@salon/core/contract/readers';
import { brokenRule, conflict } from '@salon/core/refusal';
import { getOwnInvoice } from '../../checkout/invoices';
import { describePayment } from '../../checkout/payment-results';
import { takePayment } from '../../checkout/take-payment';
import { recordEvent } from '../../checkout/timeline';
import type { Args, Call, WriteScope } from '../../http/handler';
import { getReader, pairedReaders } from '../readers';
import type { ReaderRow } from '../tables';
import { queueRequest } from './requests';

/** Asked before the transaction, which must not wait on a terminal. */
async function connectedReaderIds(
  call: Call,
  { params, body }: Args<'takePayment'>,
): Promise<string[]> {
  const candidates = await call.read(async (scope) => {
    // A repeat is answered from the record, whatever has become of the reader.
    if (await scope.db.find('payments', body.id)) return [];
    const { centerId } = await getOwnInvoice(scope, params.id);
    const chosen = body.readerId && (await getReader(scope, body.readerId));
    const paired = await pairedReaders(scope, [centerId]);
    return paired.filter(({ id }) => !chosen || id === chosen.id);
  });
  const { monitor } = call.services.readers;
  const answers = await Promise.all(candidates.map((reader) => monitor.confirm(reader)));
  return candidates.filter((_, index) => answers[index]?.connected).map(({ id }) => id);
}

async function lockOnlyReader(scope: WriteScope, ids: string[]): Promise<ReaderRow> {
  if (ids.length > 1) throw brokenRule('reader_required', 'Choose which reader to use');
  await scope.lock('reader', ...ids);
  const reader = await scope.db.find('readers', ids[0]);
  if (!reader?.sealedPassphrase) throw conflict('reader_not_connected', READER_NOT_CONNECTED);
  return reader;
}

/** Takes cash at once, or commits a card or wallet payment for the worker to send. */
export async function startPayment(call: Call, args: Args<'takePayment'>): Promise<Payment> {
  const readerIds = args.body.method === 'cash' ? [] : await connectedReaderIds(call, args);
  return call.write((scope) =>
    takePayment(scope, args, async (_, pending) => {
      const reader = await lockOnlyReader(scope, readerIds);
      const queued = await queueRequest(scope, call.services.readers.worker, pending, reader, {
        kind: 'payment',
        transaction: null,
      });
      await recordEvent(
        scope,
        queued.invoice,
        `${describePayment(queued)} started on ${reader.name}`,
      );
      return queued.payment;
    }),
  );
}
