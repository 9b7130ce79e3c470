import type { Views } from '../view';
import { appointmentViews } from './appointments';
import { catalogViews } from './catalog';
import { formViews } from './forms';
import { guestViews } from './guests';
import { invoiceViews } from './invoices';
import { treatmentViews } from './treatments';

export const views: Views = {
  ...formViews,
  ...guestViews,
  ...appointmentViews,
  ...catalogViews,
  ...invoiceViews,
  ...treatmentViews,
};
