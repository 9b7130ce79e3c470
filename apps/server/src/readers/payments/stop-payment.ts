import type { Payment } from '@salon/core/contract/payments';
import type { InvoicePayment } from '../../checkout/payments';
import { recordEvent } from '../../checkout/timeline';
import type { WriteScope } from '../../http/handler';
import { CANCELLED } from '../terminal';
import { conclude } from './conclude';
import { waitingRequestOf, type Dispatcher } from './requests';

/** Once a payment may have reached the terminal, only the terminal can say that it stopped. */
export async function stopPayment(
  scope: WriteScope,
  dispatcher: Dispatcher,
  locked: InvoicePayment,
): Promise<Payment> {
  const request = await waitingRequestOf(scope, locked.payment.id);
  if (request?.kind !== 'payment' || request.stopWanted) return locked.payment;
  await recordEvent(scope, locked.invoice, 'Asked to cancel the payment');
  if (!request.leaseHolder)
    return conclude(scope, locked, request, { kind: 'refused', reason: CANCELLED });
  await scope.db.change('terminalRequests', request.id, { stopWanted: true });
  scope.afterCommit(() => dispatcher.wake({ ...request, stopWanted: true }));
  return locked.payment;
}
