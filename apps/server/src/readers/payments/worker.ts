import { hostname } from 'node:os';
import { READER_NOT_CONNECTED } from '@salon/core/contract/readers';
import { lockPayment, type InvoicePayment } from '../../checkout/payments';
import { recordEvent } from '../../checkout/timeline';
import type { Database, Writing } from '../../db/database';
import type { Background } from '../../background';
import { after } from '../../instants';
import type { ReaderMonitor } from '../monitor';
import type { TerminalRequestRow as Request } from '../tables';
import type { Outcome, Terminal, Verdict } from '../terminal';
import type { Terminals } from '../terminals';
import type { Timings } from '../timings';
import { conclude } from './conclude';
import type { Dispatcher } from './requests';

const NEVER_ARRIVED: Verdict = { kind: 'refused', reason: 'The request never reached the reader' };
const UNREACHABLE: Verdict = { kind: 'refused', reason: READER_NOT_CONNECTED };

function isVerdict(outcome: Outcome): outcome is Verdict {
  return outcome.kind === 'approved' || outcome.kind === 'refused';
}

/**
 * Carries committed requests to terminals, and their results back. A request is sent once, by
 * whoever takes its lease. The lease is never given back or taken over: from then on every
 * process, this one included, only asks what became of it.
 */
export class TerminalWorker implements Dispatcher {
  readonly timings: Timings;

  /** Requests whose connection this process saw close, and since when they are "not found". */
  private readonly hungUp = new Map<string, { missingSince?: string }>();

  constructor(
    private readonly database: Database,
    private readonly terminals: Terminals,
    private readonly monitor: ReaderMonitor,
    private readonly background: Background,
  ) {
    this.timings = terminals.timings;
    background.every(this.timings.pollMs, 'waiting', () => this.sweep('waiting'));
    background.every(this.timings.followUpMs, 'following', () => this.sweep('following'));
  }

  wake(request: Request): void {
    const sending = `send:${request.id}`;
    if (!request.leaseHolder) return void this.background.run(sending, () => this.send(request));
    // An open connection will bring the result by itself.
    if (this.background.isRunning(sending) && !request.stopWanted) return;
    void this.background.run(`ask:${request.id}`, () => this.askAfter(request));
  }

  /** One round over the requests in a state. */
  async sweep(state: Request['state']): Promise<void> {
    const requests = await this.database.queryAcrossBusinesses((db) =>
      db.selectFrom('terminalRequests').selectAll().where('state', '=', state).execute(),
    );
    requests.forEach((request) => this.wake(request));
  }

  private async send(request: Request): Promise<void> {
    const terminal = await this.terminalFor(request);
    if (!(await this.takeLease(request))) return;
    const inTime = (): boolean => this.database.now() <= request.sendBy;
    if (!inTime()) return this.record(request, NEVER_ARRIVED);
    if (!terminal) return this.record(request, UNREACHABLE);

    const outcome = await this.monitor.during(
      request.readerId,
      request.transaction
        ? terminal.reverse(request, request.transaction, inTime)
        : terminal.pay(request, inTime),
    );
    if (isVerdict(outcome)) return this.record(request, outcome);
    this.hungUp.set(request.id, {});
    await this.whileOpen(request, (scope, { invoice }) =>
      recordEvent(scope, invoice, 'No result came back. Asking the reader what happened'),
    );
  }

  private async takeLease(request: Request): Promise<boolean> {
    const taken = await this.whileOpen(request, async ({ db }, _, { leaseHolder }) => {
      if (leaseHolder) return false;
      await db.change('terminalRequests', request.id, {
        leaseHolder: `${hostname()}:${process.pid}`,
      });
      return true;
    });
    return taken === true;
  }

  private async askAfter(request: Request): Promise<void> {
    const terminal = await this.terminalFor(request);
    // Repeated on every round, since an abort can overtake the payment that it is meant for.
    if (request.stopWanted) await terminal?.abort(request);
    // Both are noted before the question, because the answer may be old by the time it arrives.
    const askedAt = this.database.now();
    const hungUp = this.hungUp.get(request.id);
    const outcome = (await terminal?.askAfter(request)) ?? { kind: 'unknown' };
    if (isVerdict(outcome)) return this.record(request, outcome);

    const remembered = askedAt < after(request.createdAt, this.timings.memoryMs);
    if (!remembered) return this.stopFollowing(request);
    if (outcome.kind === 'in_progress') return this.markArrived(request);
    if (outcome.kind !== 'not_found') return;

    // The sender knows that its connection is closed, and needs only to hear it twice. Any other
    // process must wait until no sender could still be on its way.
    if (hungUp) hungUp.missingSince ??= askedAt;
    const believableAt = hungUp?.missingSince
      ? after(hungUp.missingSince, this.timings.confirmMs)
      : request.overAt;
    if (askedAt > believableAt) await this.recordMissing(request);
  }

  private async markArrived(request: Request): Promise<void> {
    if (request.arrived) return;
    await this.whileOpen(request, ({ db }) =>
      db.change('terminalRequests', request.id, { arrived: true }),
    );
  }

  /** A terminal that once knew the request has lost its memory, which proves nothing. */
  private async recordMissing(request: Request): Promise<void> {
    await this.whileOpen(request, async (scope, locked, current) => {
      if (!current.arrived) await conclude(scope, locked, current, NEVER_ARRIVED);
    });
    this.hungUp.delete(request.id);
  }

  private async record(request: Request, verdict: Verdict): Promise<void> {
    await this.whileOpen(request, (scope, locked, current) =>
      conclude(scope, locked, current, verdict),
    );
    this.hungUp.delete(request.id);
  }

  /** A pending payment is never given up on. One that a manager has settled is, in the end. */
  private async stopFollowing(request: Request): Promise<void> {
    if (request.state !== 'following') return;
    await this.whileOpen(request, async (scope, { invoice }) => {
      await scope.db.change('terminalRequests', request.id, { state: 'closed' });
      await recordEvent(scope, invoice, 'The reader never confirmed what was settled by hand');
    });
    this.hungUp.delete(request.id);
  }

  private async terminalFor({ businessId, readerId }: Request): Promise<Terminal | null> {
    const reader = await this.database.read(businessId, ({ db }) => db.find('readers', readerId));
    return reader ? this.terminals.of(reader) : null;
  }

  /** Works under the invoice's lock, unless someone else has closed the request meanwhile. */
  private whileOpen<T>(
    { id, businessId, paymentId }: Request,
    work: (scope: Writing, locked: InvoicePayment, current: Request) => Promise<T>,
  ): Promise<T | undefined> {
    return this.database.write(businessId, async (scope) => {
      const locked = await lockPayment(scope, paymentId);
      const current = await scope.db.find('terminalRequests', id);
      return current && current.state !== 'closed' ? work(scope, locked, current) : undefined;
    });
  }
}
