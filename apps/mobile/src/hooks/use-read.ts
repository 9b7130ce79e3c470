import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Page } from '@salon/core/contract/shapes';
import { useAccount, useProfile } from '@/context/workplace';
import { isCreation } from '@/offline/effect';
import { answerFrom, overlay, viewOf, type ReadRequest } from '@/offline/overlay';
import { keyOf } from '@/offline/read-cache';
import { hasStatus } from '@/services/errors';
import type { AnyInput, Input, Output, PagedName, ReadName } from '@/services/route-types';
import { useLaterIfHidden } from './use-later-if-hidden';
import { useOnline } from './use-online';

export interface Read<Data> {
  /** The server's answer, with this device's waiting changes laid over it. */
  data: Data | undefined;
  /** `ready` whenever there is data; otherwise why there is none. */
  status: 'loading' | 'ready' | 'failed' | 'offline';
  error: Error | null;
  /** The data was put together from what the device holds, and may lack records. */
  partial: boolean;
  refetch(): Promise<void>;
}

export interface ReadOptions {
  /** Keeps the last answer on screen while the next loads, for a search field. */
  keepPrevious?: boolean;
  pollMs?: number | false;
}

/** Reads a route. With a null input it waits. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name> | null,
  { keepPrevious = false, pollMs = false }: ReadOptions = {},
): Read<Output<Name>> {
  const { cache, disk, outbox } = useAccount();
  const profile = useProfile();
  const restoring = useStore(disk.state, (state) => state.restoring);
  const online = useOnline();
  const view = viewOf(name);
  // Callers write their input inline, so only its content tells whether it has changed.
  const inputText = hashKey([input ?? {}]);
  const request = useMemo<ReadRequest>(
    () => ({ name, input: (JSON.parse(inputText) as [AnyInput])[0] }),
    [name, inputText],
  );
  const id = request.input.params?.id;

  const effects = useStore(
    outbox.state,
    useShallow((state) => state.effects.filter(({ entity }) => entity === view?.entity)),
  );
  // The server would answer 404 about a record whose creation is still waiting.
  const unsent = useStore(outbox.state, (state) =>
    state.effects.some((effect) => effect.id === id && isCreation(effect)),
  );
  // Only these are watched, so a refetch that changes nothing renders nothing.
  const {
    data: heard,
    error,
    refetch,
  } = useQuery(
    {
      queryKey: keyOf(request),
      enabled: input !== null && !unsent,
      refetchInterval: pollMs,
      placeholderData: keepPrevious && online ? keepPreviousData : undefined,
    },
    cache.client,
  );

  // What this user may no longer read is not shown from the cache either.
  const refused = hasStatus(error, 403, 404) && !unsent;
  const answer = refused ? undefined : heard;
  const unanswered = answer === undefined;
  const borrows =
    input !== null &&
    (view?.list
      ? view.list.answerOffline && (!online || (unanswered && unsent)) && !restoring
      : !online || (unanswered && !refused));
  const known = useSyncExternalStore(cache.subscribe, () =>
    view && borrows ? cache.knownRows(view.entity) : null,
  );
  const data = useMemo(
    () =>
      overlay(request, (known && answerFrom(request, known, profile)) ?? answer, effects, profile),
    [request, known, answer, effects, profile],
  ) as Output<Name> | undefined;

  const whyNone = !online || unsent ? 'offline' : error ? 'failed' : 'loading';
  return useLaterIfHidden<Read<Output<Name>>>({
    data,
    status: data !== undefined ? 'ready' : restoring ? 'loading' : whyNone,
    error,
    partial: unanswered && data !== undefined && view?.list !== undefined,
    refetch: async () => {
      if (online && input !== null) await refetch();
    },
  });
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
