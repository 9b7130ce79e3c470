import type { CatalogItem } from '../contract/catalog';
import type { InvoiceItem } from '../contract/invoices';
import { limits } from '../limits';
import { percentOf } from '../money/percent';
import { brokenRule } from '../refusal';
import { amountBeforeDiscount, type PricedLine } from './totals';

export type LineChanges = Partial<
  Pick<InvoiceItem, 'qty' | 'unitPrice' | 'discount' | 'providerId'>
>;

export const EMPTY_CATALOG_MESSAGE = 'Add services in Employees/Settings';

/** A line that sells a catalog item under its name and at its price of this moment. */
export function lineFor(
  item: Pick<CatalogItem, 'id' | 'kind' | 'name' | 'price'>,
  given: Pick<InvoiceItem, 'id'> &
    LineChanges &
    Partial<Pick<InvoiceItem, 'appointmentId' | 'addedAsUpgrade'>>,
): InvoiceItem {
  return {
    id: given.id,
    catalogItemId: item.id,
    appointmentId: given.appointmentId ?? null,
    kind: item.kind,
    name: item.name,
    qty: given.qty ?? 1,
    unitPrice: given.unitPrice ?? item.price,
    discount: given.discount ?? 0,
    providerId: given.providerId ?? null,
    addedAsUpgrade: given.addedAsUpgrade ?? false,
  };
}

/** Refuses a line that breaks a rule. `details.field` names the field to mend. */
export function assertLine(line: PricedLine & Pick<InvoiceItem, 'kind' | 'providerId'>): void {
  if (!Number.isInteger(line.qty) || line.qty < 1 || line.qty > limits.lineQuantity) {
    const message = `Quantity must be between 1 and ${limits.lineQuantity}`;
    throw brokenRule('invalid_quantity', message, { field: 'qty' });
  }
  if (amountBeforeDiscount(line) > limits.amountMinor) {
    throw brokenRule('amount_too_large', 'This amount is too large', { field: 'unitPrice' });
  }
  if (line.discount > amountBeforeDiscount(line)) {
    const message = 'The discount cannot be more than the amount of its line';
    throw brokenRule('discount_too_large', message, { field: 'discount' });
  }
  if (line.kind === 'service' && line.providerId === null) {
    throw brokenRule('provider_required', 'Choose who performs this service', {
      field: 'providerId',
    });
  }
}

/** The discount, in minor units, that takes `percent` off a whole line. */
export function discountByPercent(line: Omit<PricedLine, 'discount'>, percent: number): number {
  return percentOf(amountBeforeDiscount(line), percent);
}

/** The distinct providers of the service lines, in line order. */
export function serviceProviders(
  lines: readonly Pick<InvoiceItem, 'kind' | 'providerId'>[],
): string[] {
  const ids = lines.flatMap(({ kind, providerId }) =>
    kind === 'service' && providerId ? [providerId] : [],
  );
  return [...new Set(ids)];
}
