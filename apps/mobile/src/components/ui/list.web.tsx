import {
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { ListProps } from './list';
import { listPadding } from '@/constants/theme';

/** Enough to fill a phone's screen. */
const BATCH = 10;

/**
 * A phone's list measures its rows in several passes before it shows any. A browser needs none of
 * that: this one draws a screenful at once, and more whenever its end is within a screen of view.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, keyOf, renderItem, header, footer, empty, onEndReached, topKey } = props;
  const [startIndex] = useState(Math.max(0, props.startIndex ?? 0));
  const keys = items.slice(0, BATCH).map(keyOf).join();
  const [drawn, setDrawn] = useState({ topKey, keys, count: startIndex + BATCH });
  // The results of the last search stay as they are until those of the new one come.
  if (keys !== drawn.keys)
    setDrawn({ topKey, keys, count: topKey === drawn.topKey ? drawn.count : BATCH });
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);

  const lastTopKey = useRef(topKey);
  useLayoutEffect(() => {
    if (lastTopKey.current !== topKey) scroller.current?.scrollTo({ top: 0 });
    lastTopKey.current = topKey;
  }, [topKey]);
  useLayoutEffect(() => {
    const first = startIndex > 0 && (rows.current?.children[startIndex] as HTMLElement | undefined);
    if (first) scroller.current?.scrollTo({ top: first.offsetTop });
  }, [startIndex]);

  const extend = useEffectEvent(() => {
    if (drawn.count >= items.length) return onEndReached?.();
    startTransition(() => setDrawn((last) => ({ ...last, count: last.count + BATCH })));
  });
  // A new observer always reports, so the list keeps growing while its end stays near.
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.at(-1)?.isIntersecting && extend(),
      { root: scroller.current, rootMargin: '100% 0px' },
    );
    if (end.current) observer.observe(end.current);
    return () => observer.disconnect();
  }, [drawn, items.length]);

  return (
    <div ref={scroller} className="relative min-h-0 flex-1 overflow-y-auto overflow-x-hidden">
      <View style={listPadding}>
        {header && <View className="gap-3 pb-3">{header}</View>}
        <div ref={rows} className="flex flex-col gap-2">
          {items.slice(0, drawn.count).map((item) => (
            <View key={keyOf(item)}>{renderItem(item)}</View>
          ))}
        </div>
        {items.length === 0 && empty}
        <div ref={end} />
        {footer && <View className="gap-3 pt-3">{footer}</View>}
      </View>
    </div>
  );
}
