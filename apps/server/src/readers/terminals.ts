import { setMaxListeners } from 'node:events';
import type { Vault } from '../secrets/vault';
import { adyenDialect } from './adyen/dialect';
import { NexoTerminal } from './nexo/driver';
import type { ReaderRow } from './tables';
import type { Terminal } from './terminal';
import type { Timings } from './timings';

/** Gives each paired reader its driver, and hangs up on them all when the server stops. */
export class Terminals {
  private readonly stopping = new AbortController();

  constructor(
    private readonly vault: Vault,
    readonly timings: Timings,
  ) {
    setMaxListeners(0, this.stopping.signal);
  }

  /** Null if the reader is unpaired, or its passphrase was sealed with another server's key. */
  of(reader: ReaderRow): Terminal | null {
    const passphrase = reader.sealedPassphrase && this.vault.open(reader.sealedPassphrase);
    if (!passphrase) return null;
    const dialect = adyenDialect({ ...reader, passphrase });
    return new NexoTerminal(reader.poiId, dialect, this.timings, this.stopping.signal);
  }

  hangUp(): void {
    this.stopping.abort();
  }
}
