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
import { Turns } from './turns';
import type { Vault } from './vault';

const SET_ASIDE = {
  status: 503,
  code: 'set_aside',
  message: 'Set aside, because sending it kept failing',
};

export interface OutboxState {
  changes: readonly PendingChange[];
  effects: readonly Effect[];
}

/** One author's unsent changes, in order. Each step is on the disk before it shows. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ changes: [], effects: [] }));
  /** Changes known never to have left the device. After a restart, none is. */
  private readonly unattempted = new Set<string>();
  private readonly rewrites = new Map<string, Rewrite>();
  private readonly turns = new Turns();

  constructor(
    private readonly device: Device,
    readonly vault: Vault,
  ) {}

  get changes(): readonly PendingChange[] {
    return this.state.getState().changes;
  }

  load(): Promise<void> {
    return this.turns.take(async () => {
      const names = await this.vault.names('outbox');
      const stored = await Promise.all(
        names.map((name) => this.vault.get<PendingChange>('outbox', name)),
      );
      this.show(stored.filter((change) => change !== null));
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
      order: (this.changes.at(-1)?.order ?? 0) + 1,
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
    return this.vault.keepOnlyFiles(this.changes.flatMap(filePathsOf).map(fileIdOf));
  }

  private show(changes: PendingChange[]): void {
    changes.sort((a, b) => a.order - b.order);
    this.state.setState({ changes, effects: shownEffects(changes) });
  }
}
