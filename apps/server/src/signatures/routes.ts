import type { signatureRoutes } from '@salon/core/contract/signatures';
import { signPayment } from '../checkout/sign-payment';
import { reading, type Handlers } from '../http/handler';
import { getSignature } from './signatures';

export const signatureHandlers: Handlers<typeof signatureRoutes> = {
  signPayment,
  getSignature: reading((scope, { params }) => getSignature(scope, params.id)),
};
