import type { Payment } from '@salon/core/contract/payments';
import { conflict } from '@salon/core/refusal';
import { describePayment, paymentVoided } from '../../checkout/payment-results';
import { changePayment, type InvoicePayment } from '../../checkout/payments';
import { recordEvent } from '../../checkout/timeline';
import type { Args, WriteScope } from '../../http/handler';
import { reversalRefused } from './conclude';
import { queueRequest, requestsOf, type Dispatcher } from './requests';

async function recordOutsideRefund(
  scope: WriteScope,
  paid: InvoicePayment,
  voidReason: string,
): Promise<Payment> {
  if (paid.payment.reversal !== 'refused')
    throw conflict('reversal_not_tried', 'Try the reversal at the reader first');
  await recordEvent(scope, paid.invoice, 'Refunded outside the app');
  return paymentVoided(scope, paid, { reversal: 'outside', voidReason });
}

/** Whatever stops a reversal counts as a refusal, which opens the way to refunding outside. */
export async function reversePayment(
  scope: WriteScope,
  dispatcher: Dispatcher,
  paid: InvoicePayment,
  { reason, refundedOutside }: Args<'voidPayment'>['body'],
): Promise<Payment> {
  if (refundedOutside) return recordOutsideRefund(scope, paid, reason);
  await recordEvent(scope, paid.invoice, `${describePayment(paid)} is to be reversed: ${reason}`);

  const charge = (await requestsOf(scope, paid.payment.id)).find(({ kind }) => kind === 'payment');
  if (!charge?.transaction)
    return reversalRefused(scope, paid, 'No reader has confirmed this payment');
  await scope.lock('reader', charge.readerId);
  const reader = await scope.db.find('readers', charge.readerId);
  if (!reader?.sealedPassphrase)
    return reversalRefused(scope, paid, 'The reader that took this payment is no longer paired');

  const reversing = await changePayment(scope, paid, {
    reversal: 'pending',
    reversalFailure: null,
    voidReason: reason,
  });
  const what = { kind: 'reversal', transaction: charge.transaction } as const;
  return (await queueRequest(scope, dispatcher, reversing, reader, what)).payment;
}
