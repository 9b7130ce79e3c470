import type { Payment } from '@salon/core/contract/payments';
import { conflict } from '@salon/core/refusal';
import { putOnRecord } from '../../audit/put-on-record';
import { paymentFailed, paymentSucceeded } from '../../checkout/payment-results';
import { changePayment, lockOwnPayment } from '../../checkout/payments';
import { recordEvent } from '../../checkout/timeline';
import type { Args, WriteScope } from '../../http/handler';
import { reversalAccepted, reversalRefused } from './conclude';
import { requestsOf, type Dispatcher } from './requests';

/** A manager's word for a payment or a reversal that the terminal never answered. */
export async function settleByHand(
  scope: WriteScope,
  dispatcher: Dispatcher,
  { params, body: { outcome, reason } }: Args<'settlePayment'>,
): Promise<Payment> {
  const locked = await lockOwnPayment(scope, params.id);
  const requests = await requestsOf(scope, params.id);
  const request = requests.find(({ state }) => state === 'waiting');
  if (!request) {
    if (requests.some(({ handOutcome }) => handOutcome === outcome)) return locked.payment;
    throw conflict('already_settled', 'This payment already has its result');
  }
  if (!locked.payment.overdue)
    throw conflict('not_overdue', 'The reader may still answer. Wait for its result');

  const succeeded = outcome === 'succeeded';
  const followed = {
    state: 'following',
    handOutcome: outcome,
    // The guest is about to pay another way, so the terminal must not take a card for this one.
    stopWanted: request.kind === 'payment' && !succeeded,
  } as const;
  await scope.db.change('terminalRequests', request.id, followed);
  scope.afterCommit(() => dispatcher.wake({ ...request, ...followed }));
  scope.announce('reader', request.readerId, locked.invoice.centerId);
  await putOnRecord(scope, {
    employeeId: scope.actor.id,
    action: `settle_${request.kind}_as_${outcome}`,
    subjectId: params.id,
    detail: reason,
  });
  await recordEvent(
    scope,
    locked.invoice,
    `Settled by hand, as the reader gave no result: ${reason}`,
  );

  const settled = await changePayment(scope, locked, { settledByHand: true });
  if (request.kind === 'reversal')
    return succeeded ? reversalAccepted(scope, settled) : reversalRefused(scope, settled, reason);
  return succeeded
    ? paymentSucceeded(scope, settled)
    : paymentFailed(scope, settled, { failureReason: reason });
}
