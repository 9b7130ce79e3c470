import type { Payment } from '@salon/core/contract/payments';
import { Refusal } from '@salon/core/refusal';
import type { Args, Call, WriteScope } from '../http/handler';
import { lockOwnPayment, type InvoicePayment } from './payments';
import { lockPaymentId, PAYMENT_CANCELLED } from './take-payment';

/** Has a reader stop a payment, if it is still pending. */
type StopPayment = (scope: WriteScope, locked: InvoicePayment) => Promise<Payment>;

/** The payment as it stands, or null when its id is unknown and is now refused for good. */
async function cancelOrWithdraw(
  scope: WriteScope,
  id: string,
  stop: StopPayment,
): Promise<Payment | null> {
  const { db } = scope;
  await lockPaymentId(scope, id);
  if (await db.find('payments', id)) return stop(scope, await lockOwnPayment(scope, id));
  if (!(await db.find('withdrawnPayments', id))) await db.insert('withdrawnPayments', { id });
  return null;
}

export async function cancelPayment(
  call: Call,
  { params }: Args<'cancelPayment'>,
  stop: StopPayment,
): Promise<Payment> {
  const payment = await call.write((scope) => cancelOrWithdraw(scope, params.id, stop));
  // Thrown after the commit, since a refusal inside it would take the withdrawal back.
  if (!payment) throw new Refusal(404, PAYMENT_CANCELLED, 'Cancelled. Nothing was charged');
  return payment;
}
