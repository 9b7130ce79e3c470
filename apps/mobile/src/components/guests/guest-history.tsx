import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { invoiceOwners } from '@salon/core/checkout/invoice-actions';
import type { Invoice } from '@salon/core/contract/invoices';
import { formatDate } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { ListRow } from '@/components/ui/list-row';
import { RowSection } from '@/components/ui/row-section';
import { useWorkplace } from '@/context/workplace';
import { useHistoryRead } from '@/hooks/use-appointments';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useMoney } from '@/hooks/use-money';
import { usePagedRead } from '@/hooks/use-read';
import { useAppNavigation } from '@/navigation/params';
import { AppointmentRow } from './appointment-row';

export function GuestVisits({ guestId }: { guestId: string }): ReactElement {
  const visits = useHistoryRead(guestId);
  return (
    <RowSection
      title="Visits"
      read={visits}
      empty="No visits yet"
      renderRow={(visit) => (
        <AppointmentRow key={visit.id} appointment={visit} withName={visit.providerName} />
      )}
    />
  );
}

function PurchaseRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { id, number, centerId, items, total, createdAt, closedAt } = invoice;
  const navigation = useAppNavigation();
  const { employee } = useWorkplace();
  const money = useMoney();
  const zone = useCenterZone(centerId);
  const opens =
    can(employee, 'invoices', invoiceOwners(invoice)) && employee.centerIds.includes(centerId);
  return (
    <ListRow
      title={items.map(({ name, qty }) => (qty > 1 ? `${qty} × ${name}` : name)).join(', ')}
      subtitle={`${formatDate(localDateOf(closedAt ?? createdAt, zone))} · Invoice ${number}`}
      value={money(total)}
      onPress={opens ? () => navigation.navigate('Invoice', { invoiceId: id }) : undefined}
    />
  );
}

export function GuestPurchases({ guestId }: { guestId: string }): ReactElement {
  const purchases = usePagedRead('listPurchases', { params: { id: guestId }, query: {} });
  return (
    <RowSection
      title="Purchases"
      read={purchases}
      empty="No purchases yet"
      renderRow={(invoice) => <PurchaseRow key={invoice.id} invoice={invoice} />}
    />
  );
}
