import { get, set } from 'idb-keyval';
import type { Cipher } from '@/offline/device';

const KEY_NAME = 'vault-key';
const IV_BYTES = 12;
let key: CryptoKey | undefined;

function loadedKey(): CryptoKey {
  if (!key) throw new Error('The key is not loaded');
  return key;
}

/** AES-256-GCM, with a key in IndexedDB that can be used but not exported. */
export const cipher: Cipher = {
  async loadKey() {
    key = await get<CryptoKey>(KEY_NAME);
    return key !== undefined;
  },
  async makeKey() {
    const made = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    await set(KEY_NAME, made);
    key = made;
  },
  async seal(plain) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
    const body = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      loadedKey(),
      plain as BufferSource,
    );
    const sealed = new Uint8Array(IV_BYTES + body.byteLength);
    sealed.set(iv);
    sealed.set(new Uint8Array(body), IV_BYTES);
    return sealed;
  },
  async open(sealed) {
    const algorithm = { name: 'AES-GCM', iv: sealed.slice(0, IV_BYTES) };
    return new Uint8Array(
      await crypto.subtle.decrypt(algorithm, loadedKey(), sealed.slice(IV_BYTES)),
    );
  },
};
