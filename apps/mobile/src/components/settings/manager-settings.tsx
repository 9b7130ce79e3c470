import { useState, type ReactElement } from 'react';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { useWorkplace } from '@/context/workplace';
import { useAppNavigation } from '@/navigation/params';
import { BusinessSheet } from './business-sheet';
import { CenterPreferences } from './center-preferences';
import { CenterSheet } from './center-sheet';
import { ReceiptSettings } from './receipt-settings';

export function ManagerSettings(): ReactElement {
  const navigation = useAppNavigation();
  const { business, center } = useWorkplace();
  const [sheet, setSheet] = useState<'center' | 'newCenter' | 'business' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <SectionTitle title={center.name} />
      <CenterPreferences center={center} />
      <RowGroup>
        <ListRow
          icon="pricetags-outline"
          title="Catalog"
          subtitle="Services, products and memberships"
          onPress={() => navigation.navigate('Catalog')}
        />
        <ListRow
          icon="card-outline"
          title="Card readers"
          onPress={() => navigation.navigate('Readers')}
        />
        <ListRow
          icon="storefront-outline"
          title="Center details"
          subtitle={`Time zone: ${center.timezone.replaceAll('_', ' ')}`}
          onPress={() => setSheet('center')}
        />
      </RowGroup>
      <SectionTitle title={business.name} />
      <RowGroup>
        <ListRow
          icon="business-outline"
          title="Business and tax"
          subtitle={`Tax rate ${business.taxRate}% · ${business.currency}`}
          onPress={() => setSheet('business')}
        />
        <ListRow
          icon="clipboard-outline"
          title="Forms"
          subtitle="Intake and consent templates"
          onPress={() => navigation.navigate('FormTemplates')}
        />
        <ListRow icon="add" title="Add a center" onPress={() => setSheet('newCenter')} />
      </RowGroup>
      <ReceiptSettings />
      {sheet === 'center' && <CenterSheet center={center} onClose={close} />}
      {sheet === 'newCenter' && <CenterSheet onClose={close} />}
      {sheet === 'business' && <BusinessSheet onClose={close} />}
    </>
  );
}
