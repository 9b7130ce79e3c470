import type { Invoice, InvoiceItem } from '../contract/invoices';
import { limits } from '../limits';
import { brokenRule, notFound } from '../refusal';
import { assertInvoiceAllows } from './invoice-actions';
import { assertLine, type LineChanges } from './lines';
import { canTip } from './tips';
import { totalsOf } from './totals';

// Each edit returns the invoice as it would be, or throws the refusal that the server would give.
// The status is left alone: when `isCovered` holds afterwards, the server marks the invoice paid.

export type InvoiceChanges = Partial<Pick<Invoice, 'items' | 'tip' | 'guestId'>>;

export function editInvoice(invoice: Invoice, changes: InvoiceChanges): Invoice {
  assertInvoiceAllows('edit', invoice);
  const { items = invoice.items, guestId = invoice.guestId } = changes;
  if (items.length > limits.invoiceLines) {
    throw brokenRule('too_many_lines', `An invoice holds at most ${limits.invoiceLines} lines`);
  }
  items.forEach(assertLine);
  if (guestId === null && items.some(({ kind }) => kind === 'membership')) {
    throw brokenRule('guest_required', 'A membership needs a named guest');
  }
  if (changes.tip && !canTip(items)) {
    throw brokenRule('tip_without_service', 'A tip needs a service on the invoice');
  }
  // The tip leaves with the last service, as there is nobody left to give it to.
  const totals = totalsOf(items, invoice.taxRate, canTip(items) ? (changes.tip ?? invoice.tip) : 0);
  if (totals.total > limits.amountMinor) {
    throw brokenRule('amount_too_large', 'This would make the total too large');
  }
  if (totals.total < invoice.amountPaid) {
    throw brokenRule('below_amount_paid', 'The total cannot go below what is already paid');
  }
  return { ...invoice, ...totals, items, guestId, balance: totals.total - invoice.amountPaid };
}

export function lineOf(invoice: Pick<Invoice, 'items'>, lineId: string): InvoiceItem {
  const line = invoice.items.find(({ id }) => id === lineId);
  if (!line) throw notFound('Line');
  return line;
}

export function withLineAdded(invoice: Invoice, line: InvoiceItem): Invoice {
  return editInvoice(invoice, { items: [...invoice.items, line] });
}

export function withLineReplaced(invoice: Invoice, line: InvoiceItem): Invoice {
  return editInvoice(invoice, {
    items: invoice.items.map((item) => (item.id === line.id ? line : item)),
  });
}

export function withLineChanged(invoice: Invoice, lineId: string, changes: LineChanges): Invoice {
  const line = lineOf(invoice, lineId);
  const { qty = line.qty, unitPrice = line.unitPrice, discount = line.discount } = changes;
  const { providerId = line.providerId } = changes;
  return withLineReplaced(invoice, { ...line, qty, unitPrice, discount, providerId });
}

export function withLineRemoved(invoice: Invoice, lineId: string): Invoice {
  const line = lineOf(invoice, lineId);
  return editInvoice(invoice, { items: invoice.items.filter((item) => item !== line) });
}

export function withTip(invoice: Invoice, tip: number): Invoice {
  return editInvoice(invoice, { tip });
}

/** Payments have met the total. A zero total is not covered: it is closed on purpose. */
export function isCovered(invoice: Pick<Invoice, 'amountPaid' | 'total'>): boolean {
  return invoice.amountPaid > 0 && invoice.amountPaid >= invoice.total;
}
