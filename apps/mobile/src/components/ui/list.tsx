import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { listPadding } from '@/constants/theme';

const FROM_THE_TOP = { disabled: true };

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onEndReached?: () => void;
  /** The list goes back to its top when this changes: the search text, for one. */
  topKey?: string;
  /** The item to open at, instead of the first. */
  startIndex?: number;
}

function Gap(): ReactElement {
  return <View className="h-2" />;
}

/** A long list. It fills a `<Screen scroll={false}>` or a `<Sheet tall>`. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, keyOf, renderItem, header, footer, empty, onEndReached, topKey, startIndex } =
    props;
  const list = useRef<FlashListRef<Item>>(null);
  const lastTopKey = useRef(topKey);
  useEffect(() => {
    if (lastTopKey.current !== topKey) list.current?.scrollToOffset({ offset: 0 });
    lastTopKey.current = topKey;
  }, [topKey]);
  return (
    <FlashList
      ref={list}
      data={items}
      initialScrollIndex={startIndex}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListFooterComponent={footer && <View className="gap-3 pt-3">{footer}</View>}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listPadding}
    />
  );
}
