import { assertInvoiceAllows } from '@salon/core/checkout/invoice-actions';
import type { Payment } from '@salon/core/contract/payments';
import { earningTotals } from '@salon/core/earnings/invoice-earnings';
import { conflict } from '@salon/core/refusal';
import { putOnRecord } from '../audit/put-on-record';
import { earningsOfSettlement } from '../earnings/record-earnings';
import type { Answer, Args, ReadScope, WriteScope } from '../http/handler';
import { soldMemberships } from '../memberships/memberships';
import { paymentVoided } from './payment-results';
import { getOwnPayment, lockOwnPayment, type InvoicePayment } from './payments';

/** Has a reader reverse a card or wallet payment, which is voided once the terminal accepts. */
export type ReverseCardPayment = (scope: WriteScope, paid: InvoicePayment) => Promise<Payment>;

export async function voidPayment(
  scope: WriteScope,
  { params, body }: Args<'voidPayment'>,
  reverseCard: ReverseCardPayment,
): Promise<Payment> {
  const paid = await lockOwnPayment(scope, params.id);
  const { invoice, payment } = paid;
  if (payment.status === 'voided' || payment.reversal === 'pending') return payment;
  if (payment.status !== 'succeeded') {
    throw conflict('not_voidable', 'Only a payment that succeeded can be voided');
  }
  assertInvoiceAllows('voidPayment', invoice);
  await putOnRecord(scope, {
    employeeId: scope.actor.id,
    action: 'void_payment',
    subjectId: payment.id,
    detail: body.reason,
  });
  if (payment.method === 'cash') return paymentVoided(scope, paid, { voidReason: body.reason });
  return reverseCard(scope, paid);
}

export async function previewVoid(
  scope: ReadScope,
  { params }: Args<'previewVoid'>,
): Promise<Answer<'previewVoid'>> {
  const { invoice, payment } = await getOwnPayment(scope, params.id);
  const { settlementId } = invoice;
  if (!settlementId || payment.status !== 'succeeded') return { earnings: [], memberships: [] };

  const lines = await earningsOfSettlement(scope, settlementId);
  const employees = await scope.db.findAll('employees', [
    ...new Set(lines.map(({ employeeId }) => employeeId)),
  ]);
  const earnings = employees.map(({ id, name }) => ({
    employeeId: id,
    employeeName: name,
    amount: -earningTotals(lines.filter(({ employeeId }) => employeeId === id)).total,
  }));
  return {
    earnings: earnings.filter(({ amount }) => amount !== 0),
    memberships: (await soldMemberships(scope, settlementId)).map(({ name }) => name),
  };
}
