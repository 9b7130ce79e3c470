import { hashKey, QueryObserver, type Query } from '@tanstack/react-query';
import type { Connection } from '@/services/connection';
import { hasStatus } from '@/services/errors';
import type { AnyInput, ReadName } from '@/services/route-types';
import type { Account } from './account';
import { keepUnchanged } from './keep-unchanged';
import { answerFrom, answerOfEffects, overlay, viewOf, type ReadRequest } from './overlay';
import type { Urgency } from './pace';
import { keyOf, requestOf } from './read-cache';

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

export interface Watcher {
  onChange(): void;
  /** Its screen lies under another. */
  isCovered(): boolean;
}

interface Subject extends ReadRequest {
  hash: string;
  /** False while the screen does not know its input yet. */
  asked: boolean;
  pollMs: number | false;
}

const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** What screens show of one request. It is worked out once, however many of them ask. */
export class ShownRead {
  readonly watchers = new Set<Watcher>();
  private read?: Read<unknown>;
  private sources: unknown[] = [];
  private observer?: QueryObserver;

  constructor(
    private readonly all: ShownReads,
    readonly subject: Subject,
  ) {}

  /** The same object for as long as nothing in it changes. */
  readonly current = (): Read<unknown> =>
    this.read && this.watchers.size > 0 ? this.read : (this.read = this.workOut());

  watch(watcher: Watcher): () => void {
    this.current();
    this.watchers.add(watcher);
    this.all.watched.add(this);
    // A first watcher's new observer does this by itself.
    if (this.observer?.getCurrentQuery().isStale()) {
      void this.observer.refetch({ cancelRefetch: false });
    }
    this.keepAsking();
    return () => {
      this.watchers.delete(watcher);
      if (this.watchers.size === 0) this.all.watched.delete(this);
      this.keepAsking();
    };
  }

  refresh(): void {
    const last = this.read;
    this.read = this.workOut();
    this.keepAsking();
    if (this.read !== last) for (const watcher of this.watchers) watcher.onChange();
  }

  private get isUnsent(): boolean {
    return this.all.account.outbox.isUnsent(this.subject.input.params?.id);
  }

  /** While a query has an observer, TanStack Query fetches it whenever it is stale. */
  private keepAsking(): void {
    const wanted = this.watchers.size > 0 && this.subject.asked && !this.isUnsent;
    if (wanted === (this.observer !== undefined)) return;
    this.observer?.destroy();
    const options = { queryKey: keyOf(this.subject), refetchInterval: this.subject.pollMs };
    this.observer = wanted
      ? new QueryObserver<unknown>(this.all.account.cache.client, options)
      : undefined;
    this.observer?.subscribe(() => undefined);
  }

  private readonly refetch = async (): Promise<void> => {
    if (this.all.isOnline) await this.observer?.refetch();
  };

  private workOut(): Read<unknown> {
    const { subject, isUnsent, refetch, read: last } = this;
    const { account, isOnline } = this.all;
    const { cache, disk, outbox, profile } = account;
    const { restoring } = disk.state.getState();
    const { data: heard, error = null } = cache.stateOf(subject.hash) ?? {};
    const view = viewOf(subject.name);

    // What this user may no longer read is not shown from the cache either.
    const refused = hasStatus(error, 403, 404) && !isUnsent;
    const answer = refused ? undefined : heard;
    const unanswered = answer === undefined;
    const borrows = view?.list
      ? view.list.answerOffline && (!isOnline || (unanswered && isUnsent)) && !restoring
      : !isOnline || (unanswered && !refused);
    const known = view && subject.asked && borrows ? cache.knownRows(view.entity) : null;
    const effects = outbox.state.getState().effects.filter(({ entity }) => entity === view?.entity);

    const unsentOnly = view?.list?.showsUnsent && unanswered && !isOnline && !restoring;

    let data = last?.data;
    const sources = [known, answer, unsentOnly, profile, ...effects];
    if (!sameItems(sources, this.sources)) {
      this.sources = sources;
      const base = (known && answerFrom(subject, known, profile)) ?? answer;
      const laid = unsentOnly
        ? answerOfEffects(subject, effects, profile)
        : overlay(subject, base, effects, profile);
      // A change comes back as a waiting one, a confirmed one and in a fresh answer, and is drawn once.
      data = keepUnchanged(data, laid);
    }
    const whyNone = !isOnline || isUnsent ? 'offline' : error ? 'failed' : 'loading';
    const read: Read<unknown> = {
      data,
      status: data !== undefined ? 'ready' : restoring ? 'loading' : whyNone,
      error,
      partial: unanswered && data !== undefined && view?.list !== undefined,
      refetch,
    };
    return last && sameItems(Object.values(last), Object.values(read)) ? last : read;
  }
}

/** The reads of an account's screens, kept in step with the cache, the outbox and the connection. */
export class ShownReads {
  readonly watched = new Set<ShownRead>();
  private readonly reads = new Map<string, ShownRead>();

  constructor(
    readonly account: Account,
    private readonly connection: Connection,
  ) {}

  get isOnline(): boolean {
    return this.connection.state.getState().online;
  }

  of(name: ReadName, input: AnyInput | null, pollMs: number | false = false): ShownRead {
    const hash = hashKey([name, input]);
    const key = `${hash}${pollMs}`;
    const read =
      this.reads.get(key) ??
      new ShownRead(this, { name, input: input ?? {}, hash, asked: input !== null, pollMs });
    this.reads.set(key, read);
    return read;
  }

  /** A screen with nothing to show goes first, then one that is out of date, then everything else. */
  urgencyOf(hash: string): Urgency {
    const inView = [...this.watched].find(
      ({ subject, watchers }) =>
        subject.hash === hash && [...watchers].some((watcher) => !watcher.isCovered()),
    );
    if (!inView) return 'later';
    return inView.current().data === undefined ? 'now' : 'soon';
  }

  /** Follows every source until the returned function is called. */
  follow(): () => void {
    const { cache, disk, outbox } = this.account;
    const refreshAll = (): void => this.watched.forEach((read) => read.refresh());
    const stops = [
      outbox.state.subscribe(refreshAll),
      disk.state.subscribe(refreshAll),
      this.connection.state.subscribe(refreshAll),
      cache.client.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'removed') this.reads.delete(`${query.queryHash}false`);
        if (type !== 'updated') return;
        const entity = viewOf(requestOf(query as Query).name)?.entity;
        for (const read of this.watched) {
          const { hash, name } = read.subject;
          // A read may borrow its records from any answer of the same kind.
          const mayBorrow = entity && viewOf(name)?.entity === entity;
          if (hash === query.queryHash || mayBorrow) read.refresh();
        }
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }
}
