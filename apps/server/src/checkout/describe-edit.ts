import { lineAmount } from '@salon/core/checkout/totals';
import type { Invoice, InvoiceItem } from '@salon/core/contract/invoices';
import { formatMoney } from '@salon/core/money/currency';
import type { Reading } from '../db/database';
import { getEmployee } from '../employees/employees';
import type { StoredInvoice } from './invoices';

type Money = (minor: number) => string;

export function describeLine(line: InvoiceItem, currency: string): string {
  const quantity = line.qty > 1 ? `${line.qty} × ` : '';
  const discount = line.discount > 0 ? ` after ${formatMoney(line.discount, currency)} off` : '';
  return `${quantity}${line.name} for ${formatMoney(lineAmount(line), currency)}${discount}`;
}

async function describeChange(
  scope: Reading,
  [from, to]: [InvoiceItem, InvoiceItem],
  money: Money,
): Promise<string | false> {
  const provider =
    from.providerId !== to.providerId &&
    (to.providerId ? (await getEmployee(scope, to.providerId)).name : 'nobody');
  const parts = [
    from.name !== to.name && `${to.kind} to ${to.name}`,
    from.qty !== to.qty && `quantity from ${from.qty} to ${to.qty}`,
    from.unitPrice !== to.unitPrice &&
      `price from ${money(from.unitPrice)} to ${money(to.unitPrice)}`,
    from.discount !== to.discount &&
      `discount from ${money(from.discount)} to ${money(to.discount)}`,
    from.addedAsUpgrade !== to.addedAsUpgrade &&
      (to.addedAsUpgrade ? 'marked as an upgrade' : 'no longer an upgrade'),
    provider && `provider to ${provider}`,
  ].filter(Boolean);
  return parts.length > 0 && `Changed ${from.name}: ${parts.join(', ')}`;
}

/** An edit as the timeline tells it, a sentence for each change. */
export async function describeEdit(
  scope: Reading,
  before: StoredInvoice,
  after: Invoice,
): Promise<string[]> {
  const money: Money = (minor) => formatMoney(minor, before.currency);
  const sentences: (string | false)[] = before.items
    .filter((line) => !after.items.some(({ id }) => id === line.id))
    .map((line) => `Removed ${describeLine(line, before.currency)}`);
  for (const line of after.items) {
    const earlier = before.items.find(({ id }) => id === line.id);
    const added = line.addedAsUpgrade ? 'Added the upgrade' : 'Added';
    sentences.push(
      earlier
        ? await describeChange(scope, [earlier, line], money)
        : `${added} ${describeLine(line, before.currency)}`,
    );
  }
  sentences.push(
    before.tip !== after.tip &&
      (after.tip > 0 ? `Set the tip to ${money(after.tip)}` : 'Removed the tip'),
    before.guestId !== after.guestId &&
      (after.guestName ? `Named the guest: ${after.guestName}` : 'Removed the guest'),
  );
  return sentences.filter((sentence) => sentence !== false);
}
