import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';
import type { Vault } from '../secrets/vault';
import { Background } from '../background';
import { ReaderMonitor } from './monitor';
import { TerminalWorker } from './payments/worker';
import { Terminals } from './terminals';
import { defaultTimings, type Timings } from './timings';

export interface ReaderService {
  monitor: ReaderMonitor;
  worker: TerminalWorker;
  close(): Promise<void>;
}

export function startReaderService(
  { database, vault, log }: { database: Database; vault: Vault; log: FastifyBaseLogger },
  timings: Partial<Timings> = {},
): ReaderService {
  const terminals = new Terminals(vault, { ...defaultTimings, ...timings });
  const background = new Background(log);
  const monitor = new ReaderMonitor(database, terminals, background);
  return {
    monitor,
    worker: new TerminalWorker(database, terminals, monitor, background),
    close: async () => {
      const stopped = background.stop();
      terminals.hangUp();
      await stopped;
    },
  };
}
