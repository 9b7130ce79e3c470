import { useState, type ReactElement } from 'react';
import { catalogKinds, type CatalogItem } from '@salon/core/contract/catalog';
import { nameMatches } from '@salon/core/text/fold';
import { formatDuration } from '@salon/core/time/display';
import { AddButton } from '@/components/ui/add-button';
import { Badge } from '@/components/ui/badge';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { kindLooks } from '@/components/checkout/catalog-kinds';
import { useWorkplace } from '@/context/workplace';
import { useWholeCatalog } from '@/hooks/use-catalog-form';
import { useMoney } from '@/hooks/use-money';
import { plural } from '@/lib/plural';
import type { ScreenProps } from '@/navigation/params';

function describe({ kind, durationMinutes, termMonths }: CatalogItem): string {
  const length = durationMinutes && formatDuration(durationMinutes);
  const term = termMonths && `${termMonths} ${plural(termMonths, 'month')}`;
  return [kindLooks[kind].label, length, term].filter(Boolean).join(' · ');
}

/** Each kind stays together, and what is archived comes last. */
function placeOf({ kind, active }: CatalogItem): number {
  return active ? catalogKinds.indexOf(kind) : catalogKinds.length;
}

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>): ReactElement {
  const { center } = useWorkplace();
  const money = useMoney();
  const catalog = useWholeCatalog();
  const [search, setSearch] = useState('');
  const found = catalog.data?.items
    .filter(({ name }) => nameMatches(name, search))
    .sort((a, b) => placeOf(a) - placeOf(b));

  return (
    <Screen
      title="Catalog"
      subtitle={center.name}
      scroll={false}
      header={
        <SearchField
          label="Search the catalog"
          placeholder="Search"
          value={search}
          onChange={setSearch}
        />
      }
      floating={
        <AddButton label="New item" onPress={() => navigation.navigate('CatalogItemForm')} />
      }
    >
      <LoadState
        read={{ ...catalog, data: found }}
        empty={
          search
            ? { icon: 'search', message: 'Nothing matches' }
            : {
                icon: 'pricetags-outline',
                message: 'Add your first service',
                hint: 'Retail products and memberships go here too.',
              }
        }
      >
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            topKey={search}
            renderItem={(item) => (
              <ListRow
                icon={kindLooks[item.kind].icon}
                title={item.name}
                subtitle={describe(item)}
                badge={!item.active && <Badge label="Archived" icon="archive" />}
                value={money(item.price)}
                onPress={() => navigation.navigate('CatalogItemForm', { itemId: item.id })}
              />
            )}
          />
        )}
      </LoadState>
    </Screen>
  );
}
