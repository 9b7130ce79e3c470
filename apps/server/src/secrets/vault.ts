import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { StartupError } from '../config';

export const KEY_FILE = 'secret.key';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts the credentials that the server must read back, so a stolen database lacks them. */
export class Vault {
  constructor(private readonly key: Buffer) {}

  seal(secret: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, nonce);
    const encrypted = Buffer.concat([cipher.update(secret, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString('base64');
  }

  /** Null if another key sealed it, as when a database is restored without its data folder. */
  open(sealed: string): string | null {
    const bytes = Buffer.from(sealed, 'base64');
    const headLength = NONCE_BYTES + TAG_BYTES;
    try {
      const decipher = createDecipheriv(CIPHER, this.key, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      }).setAuthTag(bytes.subarray(NONCE_BYTES, headLength));
      const secret = [decipher.update(bytes.subarray(headLength)), decipher.final()];
      return Buffer.concat(secret).toString('utf8');
    } catch {
      return null;
    }
  }
}

/** A link appears whole and never replaces a file, so servers that start together agree. */
function createKey(file: string): void {
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, randomBytes(KEY_BYTES), { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}

/** The vault of a data folder. Its key is made on first use, readable by its owner alone. */
export function openVault(dataDir: string): Vault {
  const file = path.join(dataDir, KEY_FILE);
  if (!existsSync(file)) createKey(file);
  const key = readFileSync(file);
  if (key.length !== KEY_BYTES)
    throw new StartupError(`${file} is damaged. Restore it from a backup`);
  return new Vault(key);
}
