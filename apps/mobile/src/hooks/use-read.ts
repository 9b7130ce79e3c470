import { NavigationContext } from '@react-navigation/native';
import { use, useMemo, useState, useSyncExternalStore, type ContextType } from 'react';
import type { Page } from '@salon/core/contract/shapes';
import { useAccount } from '@/context/workplace';
import { nextLull } from '@/offline/pace';
import type { Read, ShownRead } from '@/offline/shown-reads';
import type { AnyInput, Input, Output, PagedName, ReadName } from '@/services/route-types';
import { useOnline } from './use-online';

export type { Read };

export interface ReadOptions {
  /** Keeps the last answer on screen while the next loads, for a search field. */
  keepPrevious?: boolean;
  pollMs?: number | false;
}

/** A screen that lies under another hears of a change in a lull, or when it comes back into view. */
function watcherOn(
  screen: ContextType<typeof NavigationContext>,
  shown: ShownRead,
): (redraw: () => void) => () => void {
  const isCovered = (): boolean => screen?.isFocused() === false;
  return (redraw) => {
    let stopWaiting: (() => void) | undefined;
    const catchUp = (): void => {
      stopWaiting?.();
      stopWaiting = undefined;
      redraw();
    };
    const onChange = (): void => {
      if (!isCovered()) return redraw();
      stopWaiting ??= screen?.addListener('focus', catchUp);
      void nextLull().then(catchUp);
    };
    return shown.watch({ onChange, isCovered });
  };
}

/** Reads a route. With a null input it waits. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name> | null,
  { keepPrevious = false, pollMs = false }: ReadOptions = {},
): Read<Output<Name>> {
  const shown = useAccount().shown.of(name, input as AnyInput | null, pollMs);
  const screen = use(NavigationContext);
  const watch = useMemo(() => watcherOn(screen, shown), [screen, shown]);
  const read = useSyncExternalStore(watch, shown.current) as Read<Output<Name>>;
  const [previous, setPrevious] = useState(read);
  if (!keepPrevious) return read;
  if (read.status !== 'loading' && read !== previous) setPrevious(read);
  return read.status === 'loading' && previous.data !== undefined ? previous : read;
}

export interface PagedRead<Data> extends Read<Data> {
  /** For a list's `onEndReached`. Does nothing at the end, offline or while a page loads. */
  loadMore(): void;
  loadingMore: boolean;
}

/** Reads a list page by page. `data.items` holds every page loaded so far. */
export function usePagedRead<Name extends PagedName>(
  name: Name,
  input: Input<Name> | null,
  options?: ReadOptions,
): PagedRead<Output<Name>> {
  const { cache } = useAccount();
  const online = useOnline();
  const read = useRead(name, input, options);
  const [loadingMore, setLoadingMore] = useState(false);
  const loadMore = (): void => {
    if (loadingMore || !online || !(read.data as Page<unknown> | undefined)?.nextCursor) return;
    setLoadingMore(true);
    void cache
      .loadMore({ name, input: input as AnyInput })
      // The refetch asks for the missing page too, with retries and a visible failure.
      .catch(read.refetch)
      .finally(() => setLoadingMore(false));
  };
  return { ...read, loadMore, loadingMore };
}
