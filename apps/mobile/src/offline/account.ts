import type { Route } from '@salon/core/contract/route';
import { routes } from '@salon/core/contract/routes';
import { malformed } from '@salon/core/refusal';
import type { Connection } from '@/services/connection';
import type { AnyInput, Input, Output, WriteName } from '@/services/route-types';
import type { Call, CallOptions } from '@/services/transport';
import { firstReads } from './ahead-plan';
import { CacheDisk } from './cache-disk';
import type { Device } from './device';
import { FetchAhead } from './fetch-ahead';
import { KeptValues } from './kept-values';
import { Outbox } from './outbox';
import { confirmedEffects, effectsOfAnswer } from './overlay';
import type { NewChange } from './pending-change';
import { ReadCache } from './read-cache';
import { Sender } from './sender';
import { ShownReads } from './shown-reads';
import { Vault } from './vault';
import type { Profile } from './view';

/** How long a screen waits for the server's verdict before it treats a change as queued. */
export const VERDICT_MS = 4_000;

export interface SaveOptions {
  /** When online, wait briefly: a refusal then withdraws the change and is thrown to the screen. */
  awaitVerdict?: boolean;
  /** For autosave: stores now, and sends once no further save has come for this long. */
  sendAfterMs?: number;
}

/** The signed-in user's data on this device: what they have read, and what they have changed. */
export class Account {
  readonly vault: Vault;
  readonly kept: KeptValues;
  readonly cache: ReadCache;
  readonly disk: CacheDisk;
  readonly shown: ShownReads;
  readonly ahead: FetchAhead;
  readonly outbox: Outbox;
  readonly sender: Sender;
  /** Aborted when the user's session ends. */
  readonly closing = new AbortController();
  private stops: (() => void)[] = [];

  constructor(
    readonly device: Device,
    readonly call: Call,
    private readonly connection: Connection,
    public profile: Profile,
  ) {
    this.vault = new Vault(device, profile.employee.id);
    this.kept = new KeptValues(this.vault);
    this.shown = new ShownReads(this, connection);
    this.cache = new ReadCache(
      call,
      () => this.profile,
      (hash) => this.shown.urgencyOf(hash),
    );
    this.disk = new CacheDisk(this.cache, this.vault);
    this.ahead = new FetchAhead(this.cache);
    this.outbox = new Outbox(device, this.vault);
    this.sender = new Sender({
      outbox: this.outbox,
      call,
      isOnline: () => connection.state.getState().online,
      onConfirmed: async ({ route, effects }, answer) => {
        await this.disk.whenRestored('now');
        this.cache.confirm(confirmedEffects(route, effects, answer));
        this.cache.invalidate(routes[route].entities);
        await this.disk.flush();
      },
      onRefused: ({ route }) => this.cache.invalidate(routes[route].entities),
    });
  }

  async open(centerId: string | null): Promise<void> {
    const center = this.profile.centers.find(({ id }) => id === centerId);
    const first = center ? firstReads(center) : [];
    await Promise.all([this.outbox.load(), this.kept.load(), this.disk.open(first)]);
    this.stops = [
      this.shown.follow(),
      this.connection.state.subscribe(({ online }) => {
        if (online) void this.sender.flush();
      }),
    ];
    void this.sender.flush();
  }

  /** The one path for edits that may happen offline. Resolves once the change is on the disk. */
  readonly save = async <Name extends WriteName>(
    change: NewChange<Name>,
    { awaitVerdict = false, sendAfterMs }: SaveOptions = {},
  ): Promise<void> => {
    assertValid(routes[change.route], change.input as AnyInput);
    const { id, name } = this.profile.employee;
    const pending = await this.outbox.add(change as unknown as NewChange, { id, name });
    if (sendAfterMs) return this.sender.flushAfter(sendAfterMs);
    if (!awaitVerdict) return void this.sender.flush();
    const refusal = await this.sender.verdictOn(pending, VERDICT_MS);
    if (refusal) throw refusal;
  };

  /** For work that needs the server at once: the till and administration. */
  readonly write = async <Name extends WriteName>(
    name: Name,
    input: Input<Name>,
    options?: CallOptions,
  ): Promise<Output<Name>> => {
    // A sale for a guest who was added a moment ago must not overtake that guest.
    const request = JSON.stringify({ ...(input as AnyInput), files: undefined });
    const { effects } = this.outbox.state.getState();
    if (effects.some(({ id }) => request.includes(id))) await this.sender.flushWithin(VERDICT_MS);
    try {
      const answer = await this.call(name, input as AnyInput, options);
      this.cache.confirm(effectsOfAnswer(name, answer));
      return answer as Output<Name>;
    } finally {
      // After a failure too: a refusal often means that the screen was out of date.
      this.cache.invalidate(routes[name].entities);
    }
  };

  /** Resolves when nothing more will be written to the cache. */
  async close(): Promise<void> {
    this.closing.abort();
    for (const stop of this.stops) stop();
    this.sender.stop();
    const written = this.disk.close();
    this.cache.close();
    await written;
  }
}

/** What the server would call malformed is refused now, while the form is still open. */
function assertValid(route: Route, { body }: AnyInput): void {
  const issue = route.files ? undefined : route.body?.safeParse(body).error?.issues[0];
  if (issue) throw malformed(issue.message, { field: issue.path.join('.') });
}
