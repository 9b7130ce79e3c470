import type { ReactElement } from 'react';
import { lineAmount } from '@salon/core/checkout/totals';
import type { Appointment } from '@salon/core/contract/appointments';
import type { InvoiceItem } from '@salon/core/contract/invoices';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { useMoney } from '@/hooks/use-money';
import { useRead } from '@/hooks/use-read';
import { useWaitingUpgrades } from '@/hooks/use-upgrades';
import { withRows } from '@/offline/effect';
import { kindLooks } from './catalog-kinds';

export function WaitingBadge({ refused }: { refused: boolean }): ReactElement {
  return refused ? (
    <Badge tone="bad" icon="alert-circle-outline" label="Needs review" />
  ) : (
    <Badge tone="warn" icon="cloud-upload-outline" label="Waiting to send" />
  );
}

/** For Appointment detail: the upgrades of its visit, sent or waiting. With none it shows nothing. */
export function VisitUpgrades({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { invoiceId, visitId } = appointment;
  const money = useMoney();
  const invoice = useRead('getInvoice', invoiceId ? { params: { id: invoiceId } } : null).data;
  const upgrades = withRows<InvoiceItem & { refused?: boolean }>(
    invoice?.items.filter(({ addedAsUpgrade }) => addedAsUpgrade) ?? [],
    useWaitingUpgrades(visitId),
  );
  if (upgrades.length === 0) return null;

  return (
    <>
      <SectionTitle title="Upgrades" />
      <RowGroup>
        {upgrades.map((line) => (
          <ListRow
            key={line.id}
            icon={kindLooks[line.kind].icon}
            title={line.qty > 1 ? `${line.qty} × ${line.name}` : line.name}
            value={money(lineAmount(line))}
          >
            {line.refused !== undefined && <WaitingBadge refused={line.refused} />}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
