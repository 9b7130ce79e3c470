import type { AuditTables } from '../audit/tables';
import type { AuthTables } from '../auth/tables';
import type { BusinessTables } from '../business/tables';
import type { CatalogTables } from '../catalog/tables';
import type { CheckoutTables } from '../checkout/tables';
import type { EarningTables } from '../earnings/tables';
import type { EmployeeTables } from '../employees/tables';
import type { FileTables } from '../files/tables';
import type { FormTables } from '../forms/tables';
import type { GuestTables } from '../guests/tables';
import type { HttpTables } from '../http/tables';
import type { MembershipTables } from '../memberships/tables';
import type { MessagingTables } from '../messaging/tables';
import type { ReaderTables } from '../readers/tables';
import type { SchedulingTables } from '../scheduling/tables';
import type { SignatureTables } from '../signatures/tables';
import type { TreatmentTables } from '../treatments/tables';

/** A row that belongs to one business. */
export type Owned<Row> = Row & { businessId: string };

export type Tables = AuditTables &
  AuthTables &
  BusinessTables &
  CatalogTables &
  CheckoutTables &
  EarningTables &
  EmployeeTables &
  FileTables &
  TreatmentTables &
  FormTables &
  GuestTables &
  HttpTables &
  MembershipTables &
  MessagingTables &
  ReaderTables &
  SchedulingTables &
  SignatureTables;
