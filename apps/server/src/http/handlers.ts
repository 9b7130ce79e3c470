import type { demoRoutes } from '@salon/core/contract/demo';
import type { Routes } from '@salon/core/contract/routes';
import { authHandlers } from '../auth/routes';
import { businessHandlers } from '../business/routes';
import { catalogHandlers } from '../catalog/routes';
import { invoiceHandlers } from '../checkout/routes';
import { earningHandlers } from '../earnings/routes';
import { employeeHandlers } from '../employees/routes';
import { fileHandlers } from '../files/routes';
import { formHandlers } from '../forms/routes';
import { guestHandlers } from '../guests/routes';
import { membershipHandlers } from '../memberships/routes';
import { receiptHandlers } from '../messaging/routes';
import { offlineHandlers } from '../offline/routes';
import { treatmentHandlers } from '../treatments/routes';
import { schedulingHandlers } from '../scheduling/routes';
import { signatureHandlers } from '../signatures/routes';
import { paymentHandlers } from '../readers/payments/routes';
import { readerHandlers } from '../readers/routes';
import type { Handlers } from './handler';

export const handlers: Handlers<Omit<Routes, keyof typeof demoRoutes>> = {
  ...authHandlers,
  ...businessHandlers,
  ...catalogHandlers,
  ...earningHandlers,
  ...employeeHandlers,
  ...fileHandlers,
  ...formHandlers,
  ...guestHandlers,
  ...invoiceHandlers,
  ...membershipHandlers,
  ...paymentHandlers,
  ...receiptHandlers,
  ...signatureHandlers,
  ...readerHandlers,
  ...offlineHandlers,
  ...treatmentHandlers,
  ...schedulingHandlers,
};
