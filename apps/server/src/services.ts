import path from 'node:path';
import type { Instant } from '@salon/core/time/calendar';
import type { FastifyBaseLogger } from 'fastify';
import { GuessGuard } from './auth/guess-guard';
import type { Config } from './config';
import type { Database } from './db/database';
import { openDatabase } from './db/open';
import { startReceiptSender, type ReceiptSender } from './messaging/receipt-sender';
import { startReaderService, type ReaderService } from './readers/reader-service';
import type { Timings } from './readers/timings';
import { openVault, type Vault } from './secrets/vault';
import { FileStore } from './files/file-store';
import { FILES_FOLDER } from './operations/data-folder';

/** The outside world, as handlers and workers reach it. */
export interface Services {
  config: Config;
  log: FastifyBaseLogger;
  database: Database;
  files: FileStore;
  guesses: GuessGuard;
  vault: Vault;
  readers: ReaderService;
  receipts: ReceiptSender;
  close(): Promise<void>;
}

export interface ServiceOptions {
  /** The clock, for tests and for writing the sample salon's past. */
  now?: () => Instant;
  readerTimings?: Partial<Timings>;
}

export async function openServices(
  config: Config,
  log: FastifyBaseLogger,
  options: ServiceOptions,
): Promise<Services> {
  const database = await openDatabase(config, {
    now: options.now,
    onConnectionLost: (error) => log.warn({ reason: error.message }, 'database connection lost'),
  });
  const vault = openVault(config.DATA_DIR);
  const readers = startReaderService({ database, vault, log }, options.readerTimings);
  const receipts = startReceiptSender({ database, vault }, log);
  return {
    config,
    log,
    database,
    files: new FileStore(path.join(config.DATA_DIR, FILES_FOLDER)),
    guesses: new GuessGuard(),
    vault,
    readers,
    receipts,
    close: async () => {
      await readers.close();
      await receipts.close();
      await database.close();
    },
  };
}
