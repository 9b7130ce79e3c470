import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../db/database';
import type { Background } from '../background';
import type { ReaderRow } from './tables';
import type { Health } from './terminal';
import type { Terminals } from './terminals';

const down = (problem: string): Health => ({ connected: false, busy: false, problem });
const NOT_HEARD = down('The reader has not answered yet');
const IN_CONTACT: Health = { connected: true, busy: false, problem: null };
const KEY_LOST = down("This server cannot read the reader's passphrase. Pair the reader again");

interface Watch {
  reader: ReaderRow;
  health: Health;
  checkedAt: number;
  wantedAt: number;
}

/** Knows whether readers answer, and tells devices when that changes. */
export class ReaderMonitor {
  private readonly watches = new Map<string, Watch>();
  private readonly openCalls = new Set<{ readerId: string }>();

  constructor(
    private readonly database: Database,
    private readonly terminals: Terminals,
    private readonly background: Background,
  ) {
    background.every(terminals.timings.pollMs, 'watch', () => this.checkWatched());
  }

  /** For showing. A silent reader does not hold up the answer: its news is announced later. */
  async glance(reader: ReaderRow): Promise<Health> {
    const watch = this.watch(reader);
    if (this.isStale(watch)) {
      const patience = delay(this.terminals.timings.statusWaitMs, undefined, { ref: false });
      await Promise.race([this.check(watch), patience]);
    }
    return watch.health;
  }

  /** For deciding. Only fresh good news is reused, so a reader that just came back can be used. */
  async confirm(reader: ReaderRow): Promise<Health> {
    const watch = this.watch(reader);
    if (this.isStale(watch) || !watch.health.connected) await this.check(watch);
    return watch.health;
  }

  /** A reader that holds a payment's connection open is connected, and is not bothered. */
  during<T>(readerId: string, exchange: Promise<T>): Promise<T> {
    const call = { readerId };
    this.openCalls.add(call);
    return exchange.finally(() => this.openCalls.delete(call));
  }

  private async diagnose(reader: ReaderRow): Promise<Health> {
    if ([...this.openCalls].some(({ readerId }) => readerId === reader.id)) return IN_CONTACT;
    return (await this.terminals.of(reader)?.diagnose()) ?? KEY_LOST;
  }

  private watch(reader: ReaderRow): Watch {
    const known = this.watches.get(reader.id);
    // Every pairing seals anew, so what was learnt under older settings is dropped.
    const watch =
      known?.reader.sealedPassphrase === reader.sealedPassphrase
        ? known
        : { reader, health: NOT_HEARD, checkedAt: -Infinity, wantedAt: 0 };
    watch.wantedAt = performance.now();
    this.watches.set(reader.id, watch);
    return watch;
  }

  private isStale({ checkedAt }: Watch): boolean {
    return performance.now() - checkedAt >= this.terminals.timings.statusFreshMs;
  }

  private check(watch: Watch): Promise<void> {
    const { id, businessId, centerId, sealedPassphrase } = watch.reader;
    const pairing = sealedPassphrase?.slice(0, 8);
    return this.background.run(`diagnose:${id}:${pairing}`, async () => {
      const before = watch.health;
      watch.health = await this.diagnose(watch.reader);
      watch.checkedAt = performance.now();
      if (isDeepStrictEqual(before, watch.health)) return;
      await this.database.write(businessId, async (scope) =>
        scope.announce('reader', id, centerId),
      );
    });
  }

  private async checkWatched(): Promise<void> {
    for (const [id, watch] of this.watches) {
      if (performance.now() - watch.wantedAt > this.terminals.timings.watchMs) this.forget(id);
      else if (this.isStale(watch)) void this.check(watch);
    }
  }

  forget(readerId: string): void {
    this.watches.delete(readerId);
  }
}
