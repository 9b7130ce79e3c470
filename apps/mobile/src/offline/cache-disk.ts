import { hashKey, type Query } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Route } from '@salon/core/contract/route';
import { routes } from '@salon/core/contract/routes';
import { limits } from '@salon/core/limits';
import type { AnyInput, ReadName } from '@/services/route-types';
import type { ReadRequest } from './overlay';
import { paced, type Urgency } from './pace';
import { keyOf, requestOf, type ReadCache } from './read-cache';
import { Turns } from './turns';
import type { Vault } from './vault';

const WRITE_DELAY_MS = 500;

interface Entry {
  answer: unknown;
  updatedAt: number;
}

/** Searches are answered from the records themselves, and a reader's last state would mislead. */
function isWorthKeeping({ name, input }: ReadRequest): boolean {
  const { entities, response }: Route = routes[name];
  const isMomentary =
    name === 'getPayment' || name === 'getWorkplace' || entities.includes('reader');
  return response !== 'bytes' && entities.length > 0 && !isMomentary && !input.query?.q;
}

/** Keeps the read cache on the disk, an answer to a key, within a size that leaves the outbox room. */
export class CacheDisk {
  readonly state = createStore(() => ({ restoring: true }));
  private readonly unread = new Set<string>();
  private readonly unwritten = new Set<Query>();
  private readonly stored = new Map<string, Entry & { size: number }>();
  private readonly turns = new Turns();
  private restored?: Promise<void>;
  private urgency: Urgency = 'soon';
  private closed = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly cache: ReadCache,
    private readonly vault: Vault,
  ) {}

  /** Restores the `first` answers. Any other is restored as soon as a screen asks for it. */
  async open(first: readonly ReadRequest[]): Promise<void> {
    for (const name of await this.vault.names('cache')) this.unread.add(name);
    await Promise.all(first.map((request) => this.restore(hashKey(keyOf(request)))));
    this.cache.client.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      if (this.closed) return;
      if (event.type === 'added') void this.restore(query.queryHash);
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if ((hasNewData || event.type === 'removed') && isWorthKeeping(requestOf(query))) {
        this.unwritten.add(query);
        this.timer ??= setTimeout(() => void this.writeInLulls(), WRITE_DELAY_MS);
      }
    });
  }

  /** The other answers wait for the first call of this, so that they do not delay the first screen. */
  whenRestored(urgency?: 'now'): Promise<void> {
    this.urgency = urgency ?? this.urgency;
    return (this.restored ??= this.restoreAll());
  }

  /** Writes now whatever is unwritten. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.turns.take(async () => {
      for (const query of [...this.unwritten]) await this.tryWriting(query);
    });
  }

  /** Resolves when nothing more will be written. */
  close(): Promise<void> {
    this.closed = true;
    return this.flush();
  }

  private async restoreAll(): Promise<void> {
    for (const name of this.unread) {
      await paced(() => this.urgency);
      await this.restore(name, (route) => route in routes);
    }
    this.state.setState({ restoring: false });
  }

  private async writeInLulls(): Promise<void> {
    this.timer = undefined;
    for (const query of [...this.unwritten]) {
      await paced('later');
      await this.turns.take(() => this.tryWriting(query));
    }
  }

  /** Never rejects: an answer that cannot be stored is fetched again. */
  private async tryWriting(query: Query): Promise<void> {
    if (this.closed || !this.unwritten.delete(query)) return;
    await this.write(query.queryHash).catch((error: unknown) =>
      console.warn('An answer was not cached', error),
    );
  }

  /** `exists` tells an answer of this release from one of a route that has since gone. */
  private async restore(name: string, exists?: (route: string) => boolean): Promise<void> {
    if (this.closed || !this.unread.delete(name)) return;
    try {
      const [route, input] = JSON.parse(name) as [ReadName, AnyInput];
      const entry = await this.vault.getSized<Entry>('cache', name);
      if (!entry || this.closed) return;
      if (exists?.(route) === false) return await this.forget(name);
      this.stored.set(name, { ...entry.value, size: entry.size });
      this.cache.restore({ name: route, input }, entry.value.answer, entry.value.updatedAt);
    } catch (error) {
      console.warn('A cached answer could not be read', error);
    }
  }

  private async write(name: string): Promise<void> {
    const { data, dataUpdatedAt = 0 } = this.cache.stateOf(name) ?? {};
    if (data === undefined) return this.forget(name);
    if (data === this.stored.get(name)?.answer) return;
    const entry = { answer: data, updatedAt: dataUpdatedAt };
    try {
      const size = await this.vault.set('cache', name, entry);
      this.stored.set(name, { ...entry, size });
    } catch (error) {
      // What the disk still holds is out of date.
      await this.forget(name);
      throw error;
    }
    await this.keepWithinBudget();
  }

  private async keepWithinBudget(): Promise<void> {
    let size = [...this.stored.values()].reduce((sum, entry) => sum + entry.size, 0);
    if (size <= limits.deviceCacheBytes) return;
    for (const { queryHash } of this.cache.leastNeededFirst()) {
      if (size <= limits.deviceCacheBytes) return;
      size -= this.stored.get(queryHash)?.size ?? 0;
      await this.forget(queryHash);
    }
  }

  private async forget(name: string): Promise<void> {
    this.stored.delete(name);
    await this.vault.remove('cache', [name]);
  }
}
