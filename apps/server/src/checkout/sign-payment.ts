import type { Payment } from '@salon/core/contract/payments';
import { conflict } from '@salon/core/refusal';
import type { Args, Call } from '../http/handler';
import { writeSigned } from '../signatures/signatures';
import { describePayment } from './payment-results';
import { changePayment, lockOwnPayment } from './payments';
import { recordEvent } from './timeline';

export function signPayment(call: Call, { params, body }: Args<'signPayment'>): Promise<Payment> {
  return writeSigned(call, body, async (scope, store) => {
    const paid = await lockOwnPayment(scope, params.id);
    const { payment, invoice } = paid;
    if (payment.signatureId === body.id) return scope.repeated(payment);
    if (payment.signatureId) throw conflict('already_signed', 'This payment is already signed for');
    if (payment.status !== 'succeeded')
      throw conflict('not_signable', 'Only a payment that succeeded can be signed for');

    const signed = await changePayment(scope, paid, { signatureId: (await store()).id });
    await recordEvent(scope, invoice, `${describePayment(signed)} was signed for`);
    return signed.payment;
  });
}
