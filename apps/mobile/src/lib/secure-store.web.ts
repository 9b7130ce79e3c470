import { del, get, set } from 'idb-keyval';
import type { SecureStore } from '@/offline/device';
import { cipher } from './cipher';

/** A browser has no keychain: values are sealed with the key that scripts cannot read out. */
export const secureStore: SecureStore = {
  async get(key) {
    const sealed = await get<Uint8Array>(`secure/${key}`);
    if (!sealed || !(await cipher.loadKey())) return null;
    return new TextDecoder().decode(await cipher.open(sealed));
  },
  async set(key, value) {
    await set(`secure/${key}`, await cipher.seal(new TextEncoder().encode(value)));
  },
  remove: (key) => del(`secure/${key}`),
};
