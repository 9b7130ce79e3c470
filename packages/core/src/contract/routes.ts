import { appointmentRoutes } from './appointments';
import { authRoutes } from './auth';
import { availabilityRoutes } from './availability';
import { businessRoutes } from './business';
import { catalogRoutes } from './catalog';
import { demoRoutes } from './demo';
import { earningRoutes } from './earnings';
import { employeeRoutes } from './employees';
import { fileRoutes } from './files';
import { formRoutes } from './forms';
import { guestRoutes } from './guests';
import { invoiceRoutes } from './invoices';
import { membershipRoutes } from './memberships';
import { offlineRoutes } from './offline';
import { paymentRoutes } from './payments';
import { readerRoutes } from './readers';
import { rebookingRoutes } from './rebooking';
import { receiptRoutes } from './receipts';
import { signatureRoutes } from './signatures';
import { treatmentRoutes } from './treatments';

/** The whole API. Server validation, the OpenAPI document and the app's client all come from it. */
export const routes = {
  ...authRoutes,
  ...businessRoutes,
  ...employeeRoutes,
  ...catalogRoutes,
  ...guestRoutes,
  ...membershipRoutes,
  ...appointmentRoutes,
  ...availabilityRoutes,
  ...rebookingRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
  ...readerRoutes,
  ...receiptRoutes,
  ...signatureRoutes,
  ...earningRoutes,
  ...treatmentRoutes,
  ...formRoutes,
  ...fileRoutes,
  ...demoRoutes,
  ...offlineRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
