import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { EMPTY_CATALOG_MESSAGE } from '@salon/core/checkout/lines';
import type { CatalogItem, CatalogKind } from '@salon/core/contract/catalog';
import { nameMatches } from '@salon/core/text/fold';
import { formatDuration } from '@salon/core/time/display';
import { Chip } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon, IconCircle } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { LoadState } from '@/components/ui/load-state';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useMoney } from '@/hooks/use-money';
import type { Read } from '@/hooks/use-read';
import type { Sellable } from '@/hooks/use-sellable-items';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { classNames } from '@/lib/class-names';
import { isTextLarge } from '@/lib/large-text';
import { kindLooks } from './catalog-kinds';
import { NameAndAmount } from './name-and-amount';

interface CatalogSheetProps {
  title: string;
  items: Read<Sellable[]>;
  kinds: readonly CatalogKind[];
  /** How many of an item are taken already. */
  countOf: (item: CatalogItem) => number;
  onPick: (item: CatalogItem) => void;
  onClose: () => void;
  /** Pinned under the list. */
  footer: ReactNode;
  /** Sheets that open over this one. */
  children?: ReactNode;
}

interface ItemRowProps {
  item: Sellable;
  count: number;
  onPress: () => void;
}

function ItemRow({ item, count, onPress }: ItemRowProps): ReactElement {
  const price = useMoney()(item.price);
  const duration = item.durationMinutes && formatDuration(item.durationMinutes);
  const detail = [item.pick, duration].filter(Boolean).join(' · ');
  return (
    <Touch
      label={[item.name, price, detail, count && `${count} added`].filter(Boolean).join(', ')}
      onPress={onPress}
      className={classNames(
        'min-h-[64px] flex-row items-center gap-3 rounded-card border-2 bg-card px-3 py-2',
        count > 0 ? 'border-accent' : 'border-card',
      )}
    >
      {!isTextLarge() && (
        <IconCircle name={kindLooks[item.kind].icon} tone={item.pick ? 'accent' : 'neutral'} />
      )}
      <View className="flex-1">
        <NameAndAmount name={item.name} amount={price} />
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {count > 0 ? (
        <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-deep px-1">
          <Text variant="caption" color="card">
            {count}
          </Text>
        </View>
      ) : (
        <Icon name="add-circle-outline" size={28} color="accent-deep" />
      )}
    </Touch>
  );
}

/** Catalog search. It runs on the device, so it answers each letter at once, offline too. */
export function CatalogSheet(props: CatalogSheetProps): ReactElement {
  const { title, items, kinds, countOf, onPick, onClose, footer, children } = props;
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<CatalogKind | null>(null);
  const hasKeyboard = useWideLayout();
  const matches = (items.data ?? []).filter(
    (item) =>
      (kind ? item.kind === kind : kinds.includes(item.kind)) && nameMatches(item.name, query),
  );

  function pickFirst(): void {
    if (query.trim() === '' || !matches[0]) return;
    onPick(matches[0]);
    setQuery('');
  }

  const header = (
    <>
      <SearchField
        label="Search the catalog"
        value={query}
        onChange={setQuery}
        onSubmit={hasKeyboard ? pickFirst : undefined}
        autoFocus={hasKeyboard}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View role="radiogroup" aria-label="Kind" className="flex-row gap-2">
          {[null, ...kinds].map((each) => (
            <Chip
              key={each}
              role="radio"
              label={each ? kindLooks[each].plural : 'All'}
              selected={each === kind}
              onPress={() => setKind(each)}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );

  return (
    <Sheet tall title={title} header={header} onClose={onClose}>
      <View className="flex-1">
        <LoadState
          read={items}
          empty={{ icon: 'pricetags-outline', message: EMPTY_CATALOG_MESSAGE }}
        >
          {() => (
            <List
              key={kind}
              items={matches}
              keyOf={({ id }) => id}
              renderItem={(item) => (
                <ItemRow item={item} count={countOf(item)} onPress={() => onPick(item)} />
              )}
              empty={
                <EmptyState icon="search" message="Nothing matches" hint="Try fewer letters." />
              }
            />
          )}
        </LoadState>
      </View>
      <SheetFooter>{footer}</SheetFooter>
      {children}
    </Sheet>
  );
}
