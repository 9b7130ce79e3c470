import { setImmediate } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import pg from 'pg';
import type { Server } from 'socket.io';
import type { Engine } from './engine';

/** With PostgreSQL, a change made through one server process reaches the devices of all. */
export async function shareAcrossProcesses(
  sockets: Server,
  engine: Engine,
  errorHandler: (error: Error) => void,
): Promise<void> {
  if (engine.kind !== 'postgres') return;
  // The adapter's own table, for messages too long for NOTIFY. It holds no lasting data.
  await engine.write(async (connection) => {
    await engine.lock(connection, 'migrations');
    await sql`create table if not exists socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(
      connection,
    );
  });

  // The adapter never gives a lost connection back, so it listens on one from outside the pool.
  let listener: Promise<pg.Client> | undefined;
  const connect = async (): Promise<pg.Client> => {
    const client = new pg.Client(engine.pool.options).on('error', errorHandler);
    await client.connect();
    return Object.assign(client, { release: () => client.end() });
  };
  const pool = {
    query: engine.pool.query.bind(engine.pool),
    connect: () => (listener = connect()),
  };
  sockets.adapter(createAdapter(pool as unknown as pg.Pool, { errorHandler }));
  // Answered once it is listening: closed before then, it would keep its connection open.
  await listener?.then((client) => setImmediate().then(() => client.query('select 1')));
}
