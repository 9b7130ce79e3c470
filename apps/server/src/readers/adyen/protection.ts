import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  pbkdf2Sync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Pairing } from '../terminal';

// Message protection as Adyen's terminals define it. None of these choices is ours.

export type SharedKey = Pick<Pairing, 'keyIdentifier' | 'keyVersion' | 'passphrase'>;

export interface ProtectedMessage {
  MessageHeader: object;
  NexoBlob: string;
  SecurityTrailer: {
    AdyenCryptoVersion: 1;
    KeyIdentifier: string;
    KeyVersion: number;
    Nonce: string;
    Hmac: string;
  };
}

const CIPHER = 'aes-256-cbc';
const NONCE_BYTES = 16;

const derivedKeys = new LRUCache<string, Record<'hmacKey' | 'cipherKey' | 'iv', Buffer>>({
  max: 1_000,
  memoMethod: (passphrase) => {
    const bytes = pbkdf2Sync(passphrase, 'AdyenNexoV1Salt', 4_000, 80, 'sha1');
    return {
      hmacKey: bytes.subarray(0, 32),
      cipherKey: bytes.subarray(32, 64),
      iv: bytes.subarray(64),
    };
  },
});

const base64 = z.string().transform((text) => Buffer.from(text, 'base64'));
const received = z.object({
  NexoBlob: base64,
  SecurityTrailer: z.object({ Nonce: base64, Hmac: base64 }),
});

function mixed(iv: Buffer, nonce: Buffer): Uint8Array {
  return iv.map((byte, index) => byte ^ nonce.readUInt8(index));
}

export function protect(header: object, plaintext: string, key: SharedKey): ProtectedMessage {
  const { hmacKey, cipherKey, iv } = derivedKeys.memo(key.passphrase);
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, cipherKey, mixed(iv, nonce));
  return {
    MessageHeader: header,
    NexoBlob: Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]).toString('base64'),
    SecurityTrailer: {
      AdyenCryptoVersion: 1,
      KeyIdentifier: key.keyIdentifier,
      KeyVersion: key.keyVersion,
      Nonce: nonce.toString('base64'),
      Hmac: createHmac('sha256', hmacKey).update(plaintext).digest('base64'),
    },
  };
}

/** The plaintext, or null for anything that this key did not protect. */
export function unprotect(message: unknown, key: SharedKey): string | null {
  const { hmacKey, cipherKey, iv } = derivedKeys.memo(key.passphrase);
  try {
    const { NexoBlob, SecurityTrailer } = received.parse(message);
    const decipher = createDecipheriv(CIPHER, cipherKey, mixed(iv, SecurityTrailer.Nonce));
    const plaintext = Buffer.concat([decipher.update(NexoBlob), decipher.final()]);
    const hmac = createHmac('sha256', hmacKey).update(plaintext).digest();
    return timingSafeEqual(hmac, SecurityTrailer.Hmac) ? plaintext.toString('utf8') : null;
  } catch {
    return null;
  }
}
