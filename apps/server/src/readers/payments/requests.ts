import { randomUUID } from 'node:crypto';
import { conflict } from '@salon/core/refusal';
import { changePayment, type InvoicePayment } from '../../checkout/payments';
import type { Reading, Writing } from '../../db/database';
import { after } from '../../instants';
import { newServiceId } from '../nexo/driver';
import type { ReaderRow, TerminalRequestRow } from '../tables';
import type { Timings } from '../timings';

// A request is changed only under the lock of its payment's invoice.

/** What a use case needs of the worker. */
export interface Dispatcher {
  timings: Timings;
  wake(request: TerminalRequestRow): void;
}

export function requestsOf({ db }: Reading, paymentId: string): Promise<TerminalRequestRow[]> {
  return db.from('terminalRequests').selectAll().where('paymentId', '=', paymentId).execute();
}

export async function waitingRequestOf(
  scope: Reading,
  paymentId: string,
): Promise<TerminalRequestRow | undefined> {
  return (await requestsOf(scope, paymentId)).find(({ state }) => state === 'waiting');
}

/** The number of the invoice that each occupied reader is working on. */
export async function occupiedReaders({ db }: Reading): Promise<Map<string, number>> {
  const waiting = await db
    .from('terminalRequests')
    .select(['readerId', 'invoiceNumber'])
    .where('state', '=', 'waiting')
    .execute();
  return new Map(waiting.map(({ readerId, invoiceNumber }) => [readerId, invoiceNumber]));
}

/** The caller holds the reader's lock. */
export async function assertReaderFree(scope: Reading, reader: ReaderRow): Promise<void> {
  const number = (await occupiedReaders(scope)).get(reader.id);
  if (number !== undefined)
    throw conflict('reader_busy', `${reader.name} is still working on invoice ${number}`);
}

/** Commits the intent to move money. Nothing is sent until the row is durable. */
export async function queueRequest(
  scope: Writing,
  dispatcher: Dispatcher,
  locked: InvoicePayment,
  reader: ReaderRow,
  what: Pick<TerminalRequestRow, 'kind' | 'transaction'>,
): Promise<InvoicePayment> {
  await assertReaderFree(scope, reader);
  const { invoice, payment } = locked;
  const sendBy = after(scope.now, dispatcher.timings.sendWithinMs);
  const request: TerminalRequestRow = {
    ...what,
    id: randomUUID(),
    businessId: invoice.businessId,
    paymentId: payment.id,
    invoiceNumber: invoice.number,
    readerId: reader.id,
    serviceId: newServiceId(),
    amount: payment.amount,
    currency: invoice.currency,
    state: 'waiting',
    leaseHolder: null,
    arrived: false,
    stopWanted: false,
    handOutcome: null,
    createdAt: scope.now,
    sendBy,
    overAt: after(sendBy, dispatcher.timings.paymentMs),
  };
  await scope.db.insert('terminalRequests', request);
  scope.announce('reader', reader.id, reader.centerId);
  scope.afterCommit(() => dispatcher.wake(request));
  return changePayment(scope, locked, { readerId: reader.id, overdueAt: request.overAt });
}
