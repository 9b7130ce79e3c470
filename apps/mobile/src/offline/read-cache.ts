import { hashKey, QueryClient, type Query, type QueryState } from '@tanstack/react-query';
import type { EntityKind } from '@salon/core/contract/route';
import { routes } from '@salon/core/contract/routes';
import type { Page } from '@salon/core/contract/shapes';
import { limits } from '@salon/core/limits';
import { isPassing } from '@/services/errors';
import type { AnyInput, ReadName } from '@/services/route-types';
import type { Call } from '@/services/transport';
import { isOnlyFetchedAhead } from './ahead-plan';
import type { Effect, Row, RowKind } from './effect';
import { keepUnchanged } from './keep-unchanged';
import { overlay, rowsIn, viewOf, type ReadRequest } from './overlay';
import { paced, type Urgency } from './pace';
import type { Profile } from './view';

/** Notices come in bursts: one payment changes an invoice, a visit and earnings. */
const COALESCE_MS = 60;
/** Notices keep answers fresh. This only bounds the harm of a missed one. */
const FRESH_MS = 30_000;
const READ_RETRIES = 2;

type ReadKey = readonly [ReadName, AnyInput];

export const keyOf = ({ name, input }: ReadRequest): ReadKey => [name, input];

export function requestOf(query: Query): ReadRequest {
  const [name, input] = query.queryKey as ReadKey;
  return { name, input };
}

/** The server's answers, as last heard. Waiting changes are never written into it. */
export class ReadCache {
  readonly client = new QueryClient({
    defaultOptions: {
      queries: {
        queryFn: ({ queryKey: [name, input] }) => this.load({ name, input } as ReadRequest),
        staleTime: FRESH_MS,
        gcTime: Infinity,
        structuralSharing: keepUnchanged,
        retry: (failures, error) => isPassing(error) && failures < READ_RETRIES,
      },
    },
  });
  /** For each read under way, what was confirmed since it was asked. */
  private readonly underWay = new Set<Effect[]>();
  private readonly pagesShown = new Map<string, number>();
  private readonly known = new Map<RowKind, Map<string, Row>>();
  private readonly stale = new Set<Query>();
  private ahead: string[] = [];
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly call: Call,
    private readonly profile: () => Profile,
    private readonly urgencyOf: (hash: string) => Urgency,
  ) {
    this.client.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      const entity = viewOf(requestOf(event.query).name)?.entity;
      if (entity && (hasNewData || event.type === 'removed')) this.known.delete(entity);
    });
  }

  readonly subscribe = (listener: () => void): (() => void) =>
    this.client.getQueryCache().subscribe((event) => event.type === 'updated' && listener());

  queries(): Query[] {
    return this.client.getQueryCache().getAll();
  }

  stateOf(hash: string): QueryState | undefined {
    return this.client.getQueryCache().get(hash)?.state;
  }

  put(request: ReadRequest, answer: unknown, updatedAt?: number): void {
    this.client.setQueryData(keyOf(request), answer, { updatedAt });
  }

  /** An answer from the disk shows at once, and is fetched again when it does. */
  restore(request: ReadRequest, answer: unknown, updatedAt: number): void {
    if (this.client.getQueryData(keyOf(request)) !== undefined) return;
    this.put(request, answer, updatedAt);
    this.client
      .getQueryCache()
      .get(hashKey(keyOf(request)))
      ?.invalidate();
  }

  /** Names the answers that are needed offline, most urgent first, and lets go of surplus others. */
  keepAhead(hashes: string[]): void {
    this.ahead = hashes;
    const spare = this.leastNeededFirst().filter(
      (query) => !hashes.includes(query.queryHash) && query.getObserversCount() === 0,
    );
    spare
      .filter(
        (query, index) =>
          index < spare.length - limits.deviceCacheAnswers || isOnlyFetchedAhead(requestOf(query)),
      )
      .forEach((query) => this.client.getQueryCache().remove(query));
  }

  /** The oldest answers that were merely looked at, then the least urgent of those fetched ahead. */
  leastNeededFirst(): Query[] {
    const urgency = new Map(this.ahead.map((hash, index) => [hash, this.ahead.length - index]));
    const of = (query: Query): number => urgency.get(query.queryHash) ?? 0;
    return this.queries().sort(
      (a, b) => of(a) - of(b) || a.state.dataUpdatedAt - b.state.dataUpdatedAt,
    );
  }

  /** Writes what the server has confirmed into every answer that it concerns. */
  confirm(effects: Effect[]): void {
    for (const late of this.underWay) late.push(...effects);
    for (const query of this.queries()) {
      const { data, dataUpdatedAt, isInvalidated } = query.state;
      const next = overlay(requestOf(query), data, effects, this.profile());
      if (next === data) continue;
      this.put(requestOf(query), next, dataUpdatedAt || undefined);
      if (isInvalidated) query.invalidate();
    }
  }

  /** Refetches what is on screen and depends on these kinds, or on any; the rest when next shown. */
  invalidate(kinds?: readonly EntityKind[]): void {
    for (const query of this.queries()) {
      const { entities } = routes[requestOf(query).name];
      if (entities.some((kind) => kinds?.includes(kind) ?? true)) this.stale.add(query);
    }
    this.timer ??= setTimeout(() => this.refetchStale(), COALESCE_MS);
  }

  /** Every record of a kind that the device holds, each from the newest answer that has it. */
  knownRows(entity: RowKind): ReadonlyMap<string, Row> {
    let rows = this.known.get(entity);
    if (rows) return rows;
    this.known.set(entity, (rows = new Map()));
    const oldestFirst = this.queries().sort(
      (a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt,
    );
    for (const query of oldestFirst) {
      const view = viewOf(requestOf(query).name);
      if (view?.entity !== entity || view.list?.abridged || !query.state.data) continue;
      for (const row of rowsIn(view, query.state.data)) rows.set(row.id, row);
    }
    return rows;
  }

  /** Adds the next page to a list. From then on a refetch loads as many pages. */
  async loadMore(request: ReadRequest): Promise<void> {
    const key = keyOf(request);
    const shown = this.client.getQueryData<Page<Row>>(key);
    if (!shown?.nextCursor) return;
    this.pagesShown.set(hashKey(key), (this.pagesShown.get(hashKey(key)) ?? 1) + 1);
    const longer = await this.withLateEffects(request, () => this.extend(request, shown));
    if (this.client.getQueryData(key) === shown) this.put(request, longer);
    else await this.client.refetchQueries({ queryKey: key, exact: true });
  }

  close(): void {
    clearTimeout(this.timer);
    this.stale.clear();
    this.client.clear();
  }

  private async load(request: ReadRequest): Promise<unknown> {
    const hash = hashKey(keyOf(request));
    await paced(() => this.urgencyOf(hash));
    // Its answer will hold whatever changed while it waited.
    this.stale.delete(this.client.getQueryCache().get(hash) as Query);
    return this.withLateEffects(request, async () => {
      let answer = await this.call(request.name, request.input);
      const pages = this.pagesShown.get(hash) ?? 1;
      for (let page = 1; page < pages && (answer as Page<Row>).nextCursor; page++) {
        answer = await this.extend(request, answer as Page<Row>);
      }
      return answer;
    });
  }

  private async extend({ name, input }: ReadRequest, list: Page<Row>): Promise<Page<Row>> {
    const query = { ...input.query, cursor: list.nextCursor };
    const next = (await this.call(name, { ...input, query })) as Page<Row>;
    const ids = new Set(next.items.map((row) => row.id));
    const earlier = list.items.filter((row) => !row.id || !ids.has(row.id));
    return { ...next, items: [...earlier, ...next.items] };
  }

  /** An answer can be older than a change that was confirmed while it travelled. */
  private async withLateEffects(
    request: ReadRequest,
    ask: () => Promise<unknown>,
  ): Promise<unknown> {
    const late: Effect[] = [];
    this.underWay.add(late);
    try {
      return overlay(request, await ask(), late, this.profile());
    } finally {
      this.underWay.delete(late);
    }
  }

  private refetchStale(): void {
    this.timer = undefined;
    // A read under way is left to finish, then asked again: cancelling could starve a busy screen.
    const idle = new Set([...this.stale].filter((query) => query.state.fetchStatus !== 'fetching'));
    for (const query of idle) this.stale.delete(query);
    if (idle.size > 0)
      void this.client.invalidateQueries({ predicate: (query) => idle.has(query) });
    if (this.stale.size > 0) this.invalidate([]);
  }
}
