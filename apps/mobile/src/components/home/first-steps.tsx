import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { useWorkplace } from '@/context/workplace';
import { useRead } from '@/hooks/use-read';
import { useAppNavigation } from '@/navigation/params';

/** Tells the manager of a center with nothing to sell where to begin. */
export function FirstSteps(): ReactElement | null {
  const navigation = useAppNavigation();
  const { center } = useWorkplace();
  const catalog = useRead('listCatalog', { params: { id: center.id }, query: {} });
  if (catalog.partial || catalog.data?.items.length !== 0) return null;
  return (
    <>
      <SectionTitle title="Get started" />
      <RowGroup>
        <ListRow
          icon="pricetags-outline"
          title="Add what you sell"
          subtitle="Bookings and invoices need at least one service."
          onPress={() => navigation.navigate('Catalog')}
        />
      </RowGroup>
    </>
  );
}
