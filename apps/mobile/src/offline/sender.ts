import { createStore } from 'zustand/vanilla';
import { brokenRule, Refusal } from '@salon/core/refusal';
import { STEP_PASSED } from '@salon/core/scheduling/status';
import { hasStatus, isPassing } from '@/services/errors';
import type { AnyInput, FileBytes } from '@/services/route-types';
import type { Call } from '@/services/transport';
import type { Outbox } from './outbox';
import { dependentsOf, fileIdOf, type PendingChange } from './pending-change';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

export function retryDelayMs(attempts: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
}

export interface SenderOptions {
  outbox: Outbox;
  call: Call;
  isOnline(): boolean;
  /** Runs before the change leaves the outbox, so that its effects are never missing. */
  onConfirmed?(change: PendingChange, answer: unknown): Promise<void>;
  onRefused?(change: PendingChange): void;
}

/** Sends an outbox's changes singly and in order. */
export class Sender {
  readonly upload = createStore<{ changeId?: string; share: number }>(() => ({ share: 0 }));
  /** Screens that are waiting to hear about a change: null when it is not refused. */
  private readonly listeners = new Map<string, (refusal: Refusal | null) => void>();
  private running?: Promise<void>;
  private runAgain = false;
  private stopped = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SenderOptions) {}

  /** Sends now. Resolves when nothing more can go for the moment. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.runAgain = true;
    return (this.running ??= this.run());
  }

  flushWithin(patienceMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, patienceMs);
      void this.flush().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  /** Sends later, in place of any send that was planned. */
  flushAfter(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.flush(), delayMs);
  }

  /** Sends, and waits briefly. A refusal in that time withdraws the change and is returned. */
  verdictOn(change: PendingChange, patienceMs: number): Promise<Refusal | null> {
    return new Promise((resolve) => {
      this.listeners.set(change.id, resolve);
      void this.flushWithin(patienceMs).then(() => {
        // A listener that is gone is about to be told of a withdrawal.
        if (this.listeners.delete(change.id)) resolve(null);
      });
    });
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    const { outbox, isOnline } = this.options;
    let change: PendingChange | undefined;
    try {
      await Promise.resolve();
      while (this.runAgain && !this.stopped && isOnline()) {
        this.runAgain = false;
        change = await outbox.takeNext();
        if (!change) continue;
        await this.deliver(change);
        this.runAgain = true;
      }
    } catch (error) {
      const isExpected = this.stopped || isPassing(error) || hasStatus(error, 401);
      if (!isExpected) console.error('Sending failed', error);
      this.flushAfter(retryDelayMs((change?.attempts ?? 0) + 1));
    } finally {
      this.running = undefined;
    }
  }

  /** Rejects when the change has to be tried again. */
  private async deliver(change: PendingChange): Promise<void> {
    const { outbox, onConfirmed } = this.options;
    let answer: unknown;
    try {
      answer = await this.send(change);
    } catch (error) {
      // With the session over, the change waits untouched for its author.
      if (this.stopped || hasStatus(error, 401)) throw error;
      if (error instanceof Refusal && !isPassing(error)) return this.refuse(change, error);
      await outbox.recordAttempt(change);
      throw error;
    }
    // Another outbox may own the stored change by now. It repeats it, and gets the same answer.
    if (this.stopped) return;
    await onConfirmed?.(change, answer);
    await outbox.confirm(change, answer);
    this.listeners.get(change.id)?.(null);
  }

  private async send(change: PendingChange): Promise<unknown> {
    try {
      return await this.options.call(change.route, await this.inputOf(change), {
        headers: { 'Idempotency-Key': change.id },
        onProgress: (share) => this.upload.setState({ changeId: change.id, share }),
      });
    } catch (error) {
      // A check-in that the desk has overtaken meanwhile has nothing left to do.
      if (error instanceof Refusal && error.code === STEP_PASSED) return error.details?.current;
      throw error;
    } finally {
      if (change.payload.files) this.upload.setState({ changeId: undefined, share: 0 });
    }
  }

  private async inputOf({ payload }: PendingChange): Promise<AnyInput> {
    const files: Record<string, FileBytes> = {};
    for (const [name, file] of Object.entries(payload.files ?? {})) {
      if (!file) continue;
      const bytes = await this.options.outbox.vault.readFile(fileIdOf(file.path));
      if (!bytes) throw brokenRule('file_missing', 'Its file is no longer on this device');
      files[name] = { bytes, type: file.type };
    }
    return { ...payload, files };
  }

  private async refuse(change: PendingChange, refusal: Refusal): Promise<void> {
    const { outbox, onRefused } = this.options;
    const tell = this.listeners.get(change.id);
    onRefused?.(change);
    if (tell && dependentsOf(change, outbox.changes).length === 0) {
      this.listeners.delete(change.id);
      await outbox.discard(change).finally(() => tell(refusal));
    } else {
      const { status, code, message, details } = refusal;
      await outbox.recordAttempt(change, { status, code, message, details });
    }
  }
}
