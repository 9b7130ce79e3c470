import { createStore } from 'zustand/vanilla';
import type { Route } from '@salon/core/contract/route';
import { routes } from '@salon/core/contract/routes';
import { toInstant } from '@salon/core/time/calendar';
import type { AnyInput } from '@/services/route-types';
import type { Device } from './device';
import { merged, rebased, rewritesOf, targetOf, type Rewrite } from './edit-chain';
import { isCreation, type Effect } from './effect';
import {
  fileIdOf,
  filePathsOf,
  orphansOf,
  sendable,
  shownEffects,
  type LocalFile,
  type NewChange,
  type PendingChange,
} from './pending-change';
import { readShelf } from './read-shelf';
import { Turns } from './turns';
import type { Vault } from './vault';

const SET_ASIDE = {
  status: 503,
  code: 'set_aside',
  message: 'Set aside, because sending it kept failing',
};

const fileIdsOf = (changes: readonly PendingChange[]): string[] =>
  changes.flatMap(filePathsOf).map(fileIdOf);

export interface OutboxState {
  changes: readonly PendingChange[];
  effects: readonly Effect[];
  /** The places in the queue whose changes could not be read. */
  unreadable: readonly string[];
}

/** One author's unsent changes, in order. Each step is on the disk before it shows. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ changes: [], effects: [], unreadable: [] }));
  /** Changes known never to have left the device. After a restart, none is. */
  private readonly unattempted = new Set<string>();
  private readonly rewrites = new Map<string, Rewrite>();
  private readonly turns = new Turns();
  /** Files that no readable change names, and an unreadable one may. */
  private spared: string[] = [];

  constructor(
    private readonly device: Device,
    readonly vault: Vault,
  ) {}

  get changes(): readonly PendingChange[] {
    return this.state.getState().changes;
  }

  get unreadable(): readonly string[] {
    return this.state.getState().unreadable;
  }

  /** Whether a record exists on this device alone, so that the server would answer 404 about it. */
  isUnsent(id: string | null | undefined): boolean {
    return this.state.getState().effects.some((effect) => effect.id === id && isCreation(effect));
  }

  load(): Promise<void> {
    return this.turns.take(async () => this.read(await this.vault.names('outbox')));
  }

  /** Each unreadable change that can be read now goes back to its place in the queue. */
  readAgain(): Promise<void> {
    return this.turns.take(() => this.read(this.unreadable));
  }

  /** Drops, with their files, the changes that one more try cannot read. */
  discardUnreadable(): Promise<void> {
    return this.turns.take(async () => {
      await this.read(this.unreadable);
      await this.vault.remove('outbox', this.unreadable);
      this.state.setState({ unreadable: [] });
      this.spared = [];
      await this.sweepFiles();
    });
  }

  add(change: NewChange, author: PendingChange['author']): Promise<PendingChange> {
    return this.turns.take(async () => {
      const fresh = this.pendingOf(change, author);
      const previous = this.changes.findLast(({ effects }) =>
        effects.some(({ id }) => id === change.effects[0].id),
      );
      const joins =
        change.merge &&
        previous &&
        this.unattempted.has(previous.id) &&
        targetOf(previous) === targetOf(fresh);
      const pending = joins ? merged(previous, fresh) : rebased(fresh, this.rewrites.values());
      try {
        for (const file of Object.values((change.input as AnyInput<LocalFile>).files ?? {})) {
          if (file) await this.vault.writeFile(fileIdOf(file.path), file.bytes);
        }
        await this.store(pending);
      } catch (error) {
        await this.sweepFiles();
        throw error;
      }
      if (change.merge) this.unattempted.add(pending.id);
      return pending;
    });
  }

  /** The next change to send. From now on its request stays exactly as it is. */
  takeNext(): Promise<PendingChange | undefined> {
    return this.turns.take(async () => {
      const [next] = sendable(this.changes);
      if (next) this.unattempted.delete(next.id);
      return next;
    });
  }

  recordAttempt(change: PendingChange, refusal?: PendingChange['refusal']): Promise<void> {
    return this.amend(change, (held) => ({
      ...held,
      attempts: held.attempts + 1,
      refusal: refusal ?? held.refusal,
    }));
  }

  /** Sends a change that keeps failing to review, so that those behind it can go. */
  setAside(change: PendingChange): Promise<void> {
    return this.amend(change, (held) => ({ ...held, refusal: SET_ASIDE }));
  }

  confirm(change: PendingChange, answer: unknown): Promise<void> {
    return this.turns.take(async () => {
      const rewrites = rewritesOf(change, answer);
      for (const rewrite of rewrites) this.rewrites.set(`${rewrite.id}/${rewrite.field}`, rewrite);
      for (const later of this.changes.filter(({ order }) => order > change.order)) {
        const next = rebased(later, rewrites);
        if (next !== later) await this.store(next);
      }
      await this.remove([change]);
    });
  }

  /** Queues a refused change again, in its old place. */
  retry(change: PendingChange): Promise<void> {
    // A revised request needs a new key. One that was set aside may have arrived, and keeps its own.
    const id = change.refusal?.code === SET_ASIDE.code ? change.id : this.device.newId();
    return this.amend(change, () => ({ ...change, id, attempts: 0, refusal: undefined }));
  }

  /** Drops a refused change, and those that name what it would have made. */
  discard(change: PendingChange): Promise<void> {
    return this.turns.take(() => this.remove([change, ...orphansOf(change, this.changes)]));
  }

  private async read(names: readonly string[]): Promise<void> {
    const { values, unreadable } = await readShelf<PendingChange>(this.vault, 'outbox', names);
    const changes = [
      ...this.changes.filter(({ order }) => !names.includes(String(order))),
      ...Object.values(values),
    ];
    const named = fileIdsOf(changes);
    const stored = unreadable.length > 0 ? await this.vault.fileIds() : [];
    this.spared = stored.filter((id) => !named.includes(id));
    this.state.setState({ unreadable });
    this.show(changes);
    await this.sweepFiles();
  }

  private pendingOf(change: NewChange, author: PendingChange['author']): PendingChange {
    const route: Route = routes[change.route];
    const { files, ...request } = change.input as AnyInput<LocalFile>;
    const [subject] = change.effects;
    const attached = Object.entries(files ?? {}).map(([name, file]) => [
      name,
      file && { path: file.path, type: file.type },
    ]);
    return {
      id: this.device.newId(),
      entity: subject.entity,
      op:
        route.method === 'DELETE'
          ? 'delete'
          : route.creates || isCreation(subject)
            ? 'create'
            : 'update',
      payload: files ? { ...request, files: Object.fromEntries(attached) } : request,
      createdAt: toInstant(this.device.now()),
      attempts: 0,
      order: Math.max(this.changes.at(-1)?.order ?? 0, ...this.unreadable.map(Number)) + 1,
      route: change.route,
      label: change.label,
      author,
      effects: change.effects,
    };
  }

  /** Does nothing to a change that has been confirmed, discarded or replaced meanwhile. */
  private amend(
    { id }: PendingChange,
    revise: (held: PendingChange) => PendingChange,
  ): Promise<void> {
    return this.turns.take(async () => {
      const held = this.changes.find((change) => change.id === id);
      if (held) await this.store(revise(held));
    });
  }

  /** Stored under its place in the queue, so that replacing a change is a single write. */
  private async store(change: PendingChange): Promise<void> {
    await this.vault.set('outbox', String(change.order), change);
    this.show([...this.changes.filter(({ order }) => order !== change.order), change]);
  }

  private async remove(changes: PendingChange[]): Promise<void> {
    const held = this.changes.filter(({ id }) => changes.some((change) => change.id === id));
    const orders = held.map(({ order }) => order);
    await this.vault.remove('outbox', orders.map(String));
    this.show(this.changes.filter(({ order }) => !orders.includes(order)));
    if (changes.some((change) => change.payload.files)) await this.sweepFiles();
  }

  private sweepFiles(): Promise<void> {
    return this.vault.keepOnlyFiles([...fileIdsOf(this.changes), ...this.spared]);
  }

  private show(changes: PendingChange[]): void {
    changes.sort((a, b) => a.order - b.order);
    this.state.setState({ changes, effects: shownEffects(changes) });
  }
}
