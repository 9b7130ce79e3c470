import type { BilledAppointments } from '@salon/core/checkout/visit-lines';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Payment, PaymentMethod } from '@salon/core/contract/payments';
import type { Owned } from '../db/tables';

type Derived = 'guestName' | 'amountPaid' | 'balance' | 'payments' | 'signatureMissing';

/** The lines are a column of their invoice, as they are only ever read and saved with it. */
export type InvoiceRow = Owned<
  Omit<Invoice, Derived> & {
    currency: string;
    billed: BilledAppointments;
    /** While it is paid: marks the earnings and memberships that a void would take back. */
    settlementId: string | null;
  }
>;

export type PaymentRow = Owned<
  Omit<Payment, 'overdue'> & {
    centerId: string;
    /** Its place among the payments of its invoice. */
    position: number;
    /** Differs from `amount` when a terminal approves less. */
    askedAmount: number;
    /** What else the card schemes want on a receipt: merchant id, AID, PIN statement. */
    receiptLines: { label: string; value: string }[];
    signatureRequired: boolean;
    /** From when a payment or reversal that is still unanswered may be settled by hand. */
    overdueAt: string | null;
  }
>;

/**
 * Money that moved on a local date: a payment by its method, or a `sale` when an invoice became
 * paid. A void appends negative entries on its own date, so no row ever changes.
 */
export type DayBookRow = Owned<{
  id: string;
  centerId: string;
  date: string;
  invoiceId: string;
  kind: PaymentMethod | 'sale';
  amount: number;
  tax: number;
  tip: number;
}>;

export interface CheckoutTables {
  invoices: InvoiceRow;
  invoiceEvents: Owned<{
    invoiceId: string;
    position: number;
    at: string;
    employeeId: string | null;
    text: string;
  }>;
  payments: PaymentRow;
  /** Ids that a device gave up on before their request arrived. */
  withdrawnPayments: Owned<{ id: string }>;
  dayBook: DayBookRow;
}
