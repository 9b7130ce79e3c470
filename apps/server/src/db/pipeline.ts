import type { PoolClient, QueryResult } from 'pg';
import { encodeJson } from './engine';

// Each name costs memory in every connection for as long as that lives.
const MOST_NAMES = 500;
const MOST_PARAMETERS = 200;
const names = new Map<string, string>();

/** Runs a query under a name, so that each connection parses it once and may keep its plan. */
export function runPrepared(
  client: PoolClient,
  text: string,
  parameters: readonly unknown[],
): Promise<QueryResult> {
  const isWorthIt = parameters.length > 0 && parameters.length <= MOST_PARAMETERS;
  if (isWorthIt && names.size < MOST_NAMES && !names.has(text)) names.set(text, `q${names.size}`);
  // `pg` would send a list as a PostgreSQL array.
  return client.query({ name: names.get(text), text, values: parameters.map(encodeJson) });
}

const MOST_UNAWAITED = 32;

/**
 * The statements of one PostgreSQL transaction. Each is sent at once, without waiting for the
 * answers before it, and the server runs them in order. Once one has failed, the server refuses the
 * rest and turns a commit into a rollback; here all of those fail with that first error.
 */
export class Pipeline {
  private readonly begun: Promise<unknown>;
  private answered: Promise<unknown> = Promise.resolve();
  private sentUnawaited = 0;
  private isClosed = false;

  constructor(
    private readonly client: PoolClient,
    begin: string,
  ) {
    this.begun = this.enqueue(begin);
  }

  async query(text: string, parameters: readonly unknown[]): Promise<QueryResult> {
    await this.readyFor(text);
    return this.enqueue(text, parameters);
  }

  /** Resolves once the statement is on its way. */
  async send(text: string, parameters: readonly unknown[]): Promise<void> {
    await this.readyFor(text);
    const answer = this.enqueue(text, parameters);
    // A long run of changes would otherwise pile up in memory.
    if (++this.sentUnawaited % MOST_UNAWAITED === 0) await answer;
  }

  /** Waits for every answer, and throws the first failure. */
  async drain(): Promise<void> {
    await this.answered;
  }

  async commit(): Promise<void> {
    const committed = this.enqueue('commit');
    this.isClosed = true;
    await committed;
    this.client.release();
  }

  /** A connection that cannot roll back is broken, so the pool is told to replace it. */
  rollBack(): Promise<void> {
    this.isClosed = true;
    return this.client.query('rollback').then(
      () => this.client.release(),
      (error: Error) => this.client.release(error),
    );
  }

  /** If the begin failed, a change sent behind it would be committed on its own. */
  private readyFor(text: string): Promise<unknown> | undefined {
    return text.startsWith('select') ? undefined : this.begun;
  }

  /** Statements that are sent in one go leave in one packet, and wake the server once. */
  private holdForCompany(): void {
    const { stream } = this.client.connection;
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  private enqueue(text: string, parameters: readonly unknown[] = []): Promise<QueryResult> {
    // By now the connection may be serving another request.
    if (this.isClosed) throw new Error('The transaction is over');
    this.holdForCompany();
    const own = runPrepared(this.client, text, parameters);
    const answer = this.answered.then(() => own);
    // Nobody may be waiting yet. Every later statement fails with the error, and so does `drain`.
    void Promise.allSettled([own, answer]);
    return (this.answered = answer);
  }
}
