import { can, type Permission, type Person } from '../access/permissions';
import type { Invoice } from '../contract/invoices';
import type { Payment } from '../contract/payments';
import { brokenRule, conflict, type Refusal } from '../refusal';

// What may be done to an invoice, and by whom. The server decides by these tables, and the app
// shows its buttons by them.

/** A payment, or the reversal of one, that a terminal has not answered yet. */
export function isInFlight(payment: Pick<Payment, 'status' | 'reversal'>): boolean {
  return payment.status === 'pending' || payment.reversal === 'pending';
}

export function paymentInFlight(invoice: Pick<Invoice, 'payments'>): Payment | undefined {
  return invoice.payments.find(isInFlight);
}

/** A provider reaches the sales that they started and those that have a line of theirs. */
export function invoiceOwners(invoice: Pick<Invoice, 'createdBy' | 'items'>): (string | null)[] {
  return [invoice.createdBy, ...invoice.items.map(({ providerId }) => providerId)];
}

/** Card, wallet and cash payments alike are signed for, once. */
export function awaitsSignature(payment: Pick<Payment, 'status' | 'signatureId'>): boolean {
  return payment.status === 'succeeded' && payment.signatureId === null;
}

type Condition = (invoice: Invoice) => Refusal | false;

const isOpen: Condition = ({ status }) =>
  status !== 'open' &&
  conflict(
    'invoice_closed',
    status === 'paid'
      ? 'This invoice is already paid. Anything more is a new sale'
      : 'This invoice was discarded. Start a new sale',
  );

const isAtRest: Condition = (invoice) =>
  paymentInFlight(invoice) !== undefined &&
  conflict('payment_pending', 'The card reader is working on this invoice. Wait for its result');

const hasLines: Condition = ({ items }) =>
  items.length === 0 && brokenRule('invoice_empty', 'Add an item first');

const hasBalance: Condition = ({ balance }) =>
  balance <= 0 && brokenRule('nothing_due', 'Nothing is due on this invoice');

const isFree: Condition = ({ total }) =>
  total > 0 && brokenRule('balance_due', 'This invoice still has a balance to pay');

const isUnpaid: Condition = ({ amountPaid }) =>
  amountPaid > 0 && conflict('invoice_has_payments', 'Void the payments of this invoice first');

const rules = {
  edit: { permission: 'invoices', conditions: [isOpen, isAtRest] },
  pay: { permission: 'invoices', conditions: [isOpen, isAtRest, hasLines, hasBalance] },
  close: { permission: 'invoices', conditions: [isOpen, isAtRest, hasLines, isFree] },
  discard: { permission: 'manage', conditions: [isOpen, isAtRest, isUnpaid] },
  voidPayment: { permission: 'manage', conditions: [isAtRest] },
} satisfies Record<string, { permission: Permission; conditions: Condition[] }>;

export type InvoiceAction = keyof typeof rules;

/** Why the state of an invoice rules an action out, or null when it does not. */
export function obstacleTo(action: InvoiceAction, invoice: Invoice): Refusal | null {
  for (const condition of rules[action].conditions) {
    const refusal = condition(invoice);
    if (refusal) return refusal;
  }
  return null;
}

export function assertInvoiceAllows(action: InvoiceAction, invoice: Invoice): void {
  const refusal = obstacleTo(action, invoice);
  if (refusal) throw refusal;
}

/** Whether to offer an action on an invoice that this person can already see. */
export function canOnInvoice(person: Person, action: InvoiceAction, invoice: Invoice): boolean {
  return can(person, rules[action].permission) && obstacleTo(action, invoice) === null;
}

export function canVoid(person: Person, invoice: Invoice, payment: Payment): boolean {
  return payment.status === 'succeeded' && canOnInvoice(person, 'voidPayment', invoice);
}
