import type { InvoiceItem } from '../contract/invoices';
import { percentOf } from '../money/percent';
import { equalShares, sum } from '../money/shares';
import { serviceProviders } from './lines';
import { lineAmount, type PricedLine } from './totals';

export const TIP_PERCENTS = [15, 18, 20, 25] as const;

type TippedLine = PricedLine & Pick<InvoiceItem, 'kind' | 'providerId'>;

export interface TipPreset {
  percent: number;
  amount: number;
}

export interface TipShare {
  providerId: string;
  amount: number;
}

export function canTip(lines: readonly TippedLine[]): boolean {
  return serviceProviders(lines).length > 0;
}

/** Percentages of the services, after discounts and before tax. None when the services are free. */
export function tipPresets(lines: readonly TippedLine[]): TipPreset[] {
  const services = sum(lines.filter(({ kind }) => kind === 'service').map(lineAmount));
  if (services === 0) return [];
  return TIP_PERCENTS.map((percent) => ({ percent, amount: percentOf(services, percent) }));
}

/** Equal shares for the providers of the services. The first gets the whole remainder. */
export function tipShares(lines: readonly TippedLine[], tip: number): TipShare[] {
  const providerIds = serviceProviders(lines);
  const shares = equalShares(tip, providerIds.length);
  return providerIds.map((providerId, index) => ({ providerId, amount: shares[index] ?? 0 }));
}
