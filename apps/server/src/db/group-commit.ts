import type Sqlite from 'better-sqlite3';
import type { Connection, Engine } from './engine';

interface Write {
  work: (connection: Connection) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * Writes that arrive together share one commit, and so one wait for the disk. Each is undone
 * alone if it fails, and none hears its outcome before that commit is durable.
 */
export function groupCommits(root: Connection, file: Sqlite.Database): Engine['write'] {
  const mark = file.prepare('savepoint write');
  const undo = file.prepare('rollback to write');
  const release = file.prepare('release write');
  let waiting: Write[] = [];

  async function attempt(
    connection: Connection,
    { work, resolve, reject }: Write,
  ): Promise<() => void> {
    mark.run();
    try {
      const result = await work(connection);
      release.run();
      return () => resolve(result);
    } catch (error) {
      // A full disk can end the whole transaction, which fails every write in it.
      if (!file.inTransaction) throw error;
      undo.run();
      release.run();
      return () => reject(error);
    }
  }

  async function commitWaiting(): Promise<void> {
    const group = waiting;
    waiting = [];
    const outcomes: (() => void)[] = [];
    try {
      await root.transaction().execute(async (connection) => {
        for (const write of group) outcomes.push(await attempt(connection, write));
      });
    } catch (error) {
      return group.forEach(({ reject }) => reject(error));
    }
    outcomes.forEach((tell) => tell());
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve: resolve as Write['resolve'], reject }) === 1)
        setImmediate(commitWaiting);
    });
}
