import { paymentLabel } from '@salon/core/checkout/payment-label';
import { lineAmount } from '@salon/core/checkout/totals';
import type { InvoiceItem } from '@salon/core/contract/invoices';
import { formatMoney } from '@salon/core/money/currency';
import { formatDateTime } from '@salon/core/time/display';
import { getCenter } from '../business/centers';
import type { StoredInvoice, StoredPayment } from '../checkout/invoices';
import type { Reading } from '../db/database';

export interface ReceiptRow {
  label: string;
  amount: string;
  notes?: string[];
  strong?: boolean;
}

/** What a receipt says. The HTML and the text only lay it out. */
export interface ReceiptContent {
  merchant: string;
  title: string;
  heading: string[];
  sections: ReceiptRow[][];
}

interface Formats {
  money(minor: number): string;
  time(instant: string): string;
}

const present = (notes: (string | false | null | undefined)[]): string[] =>
  notes.filter((note): note is string => Boolean(note));

function lineRow(
  line: InvoiceItem,
  providerName: string | undefined,
  { money }: Formats,
): ReceiptRow {
  return {
    label: line.name,
    amount: money(lineAmount(line)),
    notes: present([
      (line.qty > 1 || line.discount > 0) && `${line.qty} x ${money(line.unitPrice)}`,
      line.discount > 0 && `Discount ${money(line.discount)}`,
      line.kind === 'service' && providerName && `With ${providerName}`,
    ]),
  };
}

function totalRows(invoice: StoredInvoice, { money }: Formats): ReceiptRow[] {
  return [
    { label: 'Subtotal', amount: money(invoice.subtotal) },
    { label: `Tax (${invoice.taxRate}%)`, amount: money(invoice.tax) },
    ...(invoice.tip > 0 ? [{ label: 'Tip', amount: money(invoice.tip) }] : []),
    { label: `Total (${invoice.currency})`, amount: money(invoice.total), strong: true },
  ];
}

function paymentRows(payment: StoredPayment, { money, time }: Formats): ReceiptRow[] {
  const { tendered, change, entryMode, approvalCode } = payment;
  const sale = {
    label: paymentLabel(payment),
    amount: money(payment.amount),
    notes: present([
      `Sale, ${time(payment.settledAt ?? payment.createdAt)}`,
      tendered && change ? `Tendered ${money(tendered)}, change ${money(change)}` : null,
      entryMode && `Entry: ${entryMode}`,
      approvalCode && `Approval code: ${approvalCode}`,
      ...payment.receiptLines.map(({ label, value }) => `${label}: ${value}`),
      payment.signatureId && 'Signature on file',
    ]),
  };
  if (payment.status !== 'voided') return [sale];
  const notes = present([payment.reversal === 'requested' && 'Reversal requested']);
  return [sale, { label: `Void of ${sale.label}`, amount: money(-payment.amount), notes }];
}

/** Payments that moved money. A declined attempt belongs to the timeline, not to the guest. */
export function paymentsShown({ payments }: StoredInvoice): StoredPayment[] {
  return payments.filter(({ status }) => status === 'succeeded' || status === 'voided');
}

const titles = { paid: 'Receipt', open: 'Open invoice', voided: 'Voided invoice' };

export async function receiptContentOf(
  scope: Reading,
  invoice: StoredInvoice,
): Promise<ReceiptContent> {
  const business = await scope.db.business();
  const center = await getCenter(scope, invoice.centerId);
  const providerIds = invoice.items.flatMap(({ providerId }) => providerId ?? []);
  const providers = await scope.db.findAll('employees', providerIds);
  const names = new Map(providers.map(({ id, name }) => [id, name]));
  const formats: Formats = {
    money: (minor) => formatMoney(minor, invoice.currency),
    time: (instant) => formatDateTime(instant, center.timezone),
  };
  const due = { label: 'Balance due', amount: formats.money(invoice.balance), strong: true };
  const sections = [
    invoice.items.map((line) => lineRow(line, names.get(line.providerId ?? ''), formats)),
    totalRows(invoice, formats),
    paymentsShown(invoice).flatMap((payment) => paymentRows(payment, formats)),
    invoice.status === 'open' ? [due] : [],
  ];
  return {
    merchant: business.name,
    title: `${titles[invoice.status]} #${invoice.number}`,
    heading: present([
      center.name !== business.name && center.name,
      center.address,
      formats.time(invoice.closedAt ?? invoice.createdAt),
      invoice.guestName && `For ${invoice.guestName}`,
    ]),
    sections: sections.filter((rows) => rows.length > 0),
  };
}
