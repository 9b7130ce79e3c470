import type { invoiceRoutes } from '@salon/core/contract/invoices';
import { reading, writing, type Handlers } from '../http/handler';
import { addUpgrade } from './add-upgrade';
import { closeInvoice, discardInvoice } from './close-invoice';
import { addLine, removeLine, updateInvoice, updateLine } from './edit-invoice';
import { getOwnInvoice } from './invoices';
import { openInvoice } from './open-invoice';
import { listPurchases, listQuickPicks } from './purchases';
import { listCheckoutQueue } from './queue';
import { listInvoiceEvents } from './timeline';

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
