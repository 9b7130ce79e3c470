import type { invoiceRoutes } from '@salon/core/contract/invoices';
import type { paymentRoutes } from '@salon/core/contract/payments';
import { reading, writing, type Handlers } from '../http/handler';
import { addUpgrade } from './add-upgrade';
import { cancelPayment } from './cancel-payment';
import { closeInvoice, discardInvoice } from './close-invoice';
import { addLine, removeLine, updateInvoice, updateLine } from './edit-invoice';
import { getOwnInvoice } from './invoices';
import { openInvoice } from './open-invoice';
import { getOwnPayment } from './payments';
import { listPurchases, listQuickPicks } from './purchases';
import { listCheckoutQueue } from './queue';
import { takePayment } from './take-payment';
import { listInvoiceEvents } from './timeline';
import { previewVoid, voidPayment } from './void-payment';

export const invoiceHandlers: Handlers<typeof invoiceRoutes> = {
  listCheckoutQueue: reading(listCheckoutQueue),
  listQuickPicks: reading(listQuickPicks),
  listPurchases: reading(listPurchases),
  openInvoice: writing(openInvoice),
  getInvoice: reading((scope, { params }) => getOwnInvoice(scope, params.id)),
  updateInvoice: writing(updateInvoice),
  addLine: writing(addLine),
  updateLine: writing(updateLine),
  removeLine: writing(removeLine),
  addUpgrade: writing(addUpgrade),
  closeInvoice: writing(closeInvoice),
  discardInvoice: writing(discardInvoice),
  listInvoiceEvents: reading(listInvoiceEvents),
};

export const paymentHandlers: Omit<Handlers<typeof paymentRoutes>, 'settlePayment'> = {
  takePayment: writing(takePayment),
  getPayment: reading(async (scope, { params }) => (await getOwnPayment(scope, params.id)).payment),
  cancelPayment,
  previewVoid: reading(previewVoid),
  voidPayment: writing(voidPayment),
};
