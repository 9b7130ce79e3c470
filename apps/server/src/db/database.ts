import type { ChangeNotice, EntityKind } from '@salon/core/contract/route';
import type { Instant } from '@salon/core/time/calendar';
import { BusinessDb } from './business-db';
import type { Connection, Engine } from './engine';
import { refusalFor } from './failures';
import type { Statement } from './statement';

/**
 * Locks are taken in this order, so that two writes do not wait for each other. Only a center's first
 * invoice takes `business` last; if that ever deadlocks, the write runs again.
 */
export type LockKind =
  | 'request'
  | 'business'
  | 'visit'
  | 'provider'
  | 'invoice'
  | 'reader'
  | 'center'
  | 'guest'
  | 'record';

export interface Announcement extends ChangeNotice {
  businessId: string;
  /** Null when every center of the business should hear. */
  centerId: string | null;
}

export interface Reading {
  db: BusinessDb;
  now: Instant;
}

export interface Writing extends Reading {
  /** Take the lock, then check, then write. It is held until the transaction ends. */
  lock(kind: LockKind, ...ids: string[]): Promise<void>;
  /** Tells signed-in devices of a change, once it is committed. */
  announce(entity: EntityKind, id: string, centerId?: string): void;
  /** For what must wait until the rows are durable, such as waking a worker. */
  afterCommit(action: () => void): void;
}

/** Racing writes on PostgreSQL can collide. Run again, the loser sees the winner's rows. */
const WRITE_ATTEMPTS = 3;

/**
 * The only way to open a transaction. Inside one, never wait on a terminal, a mail server,
 * password hashing or image work, and never open another: SQLite has a single connection.
 */
export class Database {
  private readonly listeners = new Set<(announcements: Announcement[]) => void>();

  constructor(
    readonly engine: Engine,
    readonly now: () => Instant,
  ) {}

  read<T>(businessId: string, work: (scope: Reading) => Promise<T>): Promise<T> {
    return this.explained(() =>
      this.engine.read((connection) =>
        work({ db: this.businessDb(connection, businessId), now: this.now() }),
      ),
    );
  }

  /** `work` may run more than once, so it must change nothing outside the database. */
  async write<T>(businessId: string, work: (scope: Writing) => Promise<T>): Promise<T> {
    const { result, announcements, actions } = await this.writeAcrossBusinesses(
      async (connection) => {
        const announcements = new Map<string, Announcement>();
        const actions: (() => void)[] = [];
        const result = await work({
          db: this.businessDb(connection, businessId),
          now: this.now(),
          lock: async (kind, ...ids) => {
            for (const id of [...new Set(ids)].sort())
              await this.engine.lock(connection, `${kind}:${id}`);
          },
          announce: (entity, id, centerId) => {
            announcements.set(`${entity}:${id}:${centerId}`, {
              entity,
              id,
              businessId,
              centerId: centerId ?? null,
            });
          },
          afterCommit: (action) => actions.push(action),
        });
        return { result, announcements: [...announcements.values()], actions };
      },
    );
    if (announcements.length > 0) this.listeners.forEach((listener) => listener(announcements));
    actions.forEach((action) => action());
    return result;
  }

  /** One query over every business: for signing in, workers and the admin command. */
  queryAcrossBusinesses<T>(query: (connection: Connection) => Promise<T>): Promise<T> {
    return this.explained(() => query(this.engine.root));
  }

  async rowsAcrossBusinesses<Values extends object, Row>(
    query: Statement<Values, Row>,
    values: Values,
  ): Promise<Row[]> {
    const filled = query.filledWith(values, this.engine);
    return (await this.queryAcrossBusinesses((db) => db.executeQuery(filled))).rows;
  }

  writeAcrossBusinesses<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
    return this.explained(async () => {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await this.engine.write(work);
        } catch (error) {
          const failure = this.engine.failureOf(error);
          const collided = failure === 'duplicate' || failure === 'deadlock';
          if (!collided || attempt === WRITE_ATTEMPTS) throw error;
        }
      }
    });
  }

  businessDb(connection: Connection, businessId: string): BusinessDb {
    return new BusinessDb(this.engine, connection, businessId);
  }

  onCommit(listener: (announcements: Announcement[]) => void): void {
    this.listeners.add(listener);
  }

  close(): Promise<void> {
    return this.engine.close();
  }

  private async explained<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      const failure = this.engine.failureOf(error);
      throw failure ? Object.assign(refusalFor[failure](), { cause: error }) : error;
    }
  }
}
