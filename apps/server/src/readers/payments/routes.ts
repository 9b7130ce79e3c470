import type { paymentRoutes } from '@salon/core/contract/payments';
import { cancelPayment } from '../../checkout/cancel-payment';
import { getOwnPayment } from '../../checkout/payments';
import { previewVoid, voidPayment } from '../../checkout/void-payment';
import { reading, type Handlers } from '../../http/handler';
import { reversePayment } from './reverse-payment';
import { settleByHand } from './settle-by-hand';
import { startPayment } from './start-payment';
import { stopPayment } from './stop-payment';

// The checkout's use cases, each given its card branch. The checkout itself knows of no reader.
export const paymentHandlers: Handlers<typeof paymentRoutes> = {
  takePayment: startPayment,
  getPayment: reading(async (scope, { params }) => (await getOwnPayment(scope, params.id)).payment),
  cancelPayment: (call, args) =>
    cancelPayment(call, args, (scope, locked) =>
      stopPayment(scope, call.services.readers.worker, locked),
    ),
  settlePayment: (call, args) =>
    call.write((scope) => settleByHand(scope, call.services.readers.worker, args)),
  previewVoid: reading(previewVoid),
  voidPayment: (call, args) =>
    call.write((scope) =>
      voidPayment(scope, args, (_, paid) =>
        reversePayment(scope, call.services.readers.worker, paid, args.body),
      ),
    ),
};
