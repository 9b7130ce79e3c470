import { one, type Views } from '../view';

export const invoiceViews: Views = {
  getInvoice: one('invoice'),
};
