import { tipShares } from '../checkout/tips';
import { lineAmount } from '../checkout/totals';
import type { EarningLine } from '../contract/earnings';
import type { Invoice } from '../contract/invoices';
import { percentOf } from '../money/percent';
import { sum } from '../money/shares';

export type Earning = Pick<
  EarningLine,
  'employeeId' | 'invoiceItemId' | 'kind' | 'amount' | 'serviceName' | 'soldFor' | 'commissionRate'
>;

export interface EarningTotals {
  commission: number;
  tips: number;
  total: number;
}

/** What paying an invoice earns: a commission for each service line, then the shares of the tip. */
export function earningsOf(
  invoice: Pick<Invoice, 'items' | 'tip'>,
  rateOf: (employeeId: string) => number,
): Earning[] {
  const commissions = invoice.items.flatMap((line): Earning[] => {
    if (line.kind !== 'service' || line.providerId === null) return [];
    const soldFor = lineAmount(line);
    const commissionRate = rateOf(line.providerId);
    return [
      {
        employeeId: line.providerId,
        invoiceItemId: line.id,
        kind: 'commission',
        amount: percentOf(soldFor, commissionRate),
        serviceName: line.name,
        soldFor,
        commissionRate,
      },
    ];
  });
  const tips = tipShares(invoice.items, invoice.tip)
    .filter(({ amount }) => amount > 0)
    .map(({ providerId, amount }): Earning => ({
      employeeId: providerId,
      invoiceItemId: null,
      kind: 'tip',
      amount,
      serviceName: null,
      soldFor: null,
      commissionRate: null,
    }));
  return [...commissions, ...tips];
}

export function earningTotals(lines: readonly Pick<Earning, 'kind' | 'amount'>[]): EarningTotals {
  const totalOf = (kind: Earning['kind']): number =>
    sum(lines.filter((line) => line.kind === kind).map(({ amount }) => amount));
  const commission = totalOf('commission');
  const tips = totalOf('tip');
  return { commission, tips, total: commission + tips };
}
