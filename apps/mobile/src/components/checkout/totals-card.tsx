import type { ReactElement } from 'react';
import type { Invoice } from '@salon/core/contract/invoices';
import { Card, Divider } from '@/components/ui/card';
import { FigureRow } from '@/components/ui/figure-row';
import { useMoney } from '@/hooks/use-money';

export function TotalsCard({ invoice }: { invoice: Invoice }): ReactElement {
  const money = useMoney();
  const isPartPaid = invoice.status === 'open' && invoice.amountPaid > 0;
  return (
    <Card>
      <FigureRow label="Subtotal" value={money(invoice.subtotal)} />
      <FigureRow label={`Tax ${invoice.taxRate}%`} value={money(invoice.tax)} />
      {invoice.tip > 0 && <FigureRow label="Tip" value={money(invoice.tip)} />}
      <Divider />
      <FigureRow total={!isPartPaid} label="Total" value={money(invoice.total)} />
      {isPartPaid && (
        <>
          <FigureRow label="Paid" value={money(invoice.amountPaid)} />
          <FigureRow total label="Balance" value={money(invoice.balance)} />
        </>
      )}
    </Card>
  );
}
