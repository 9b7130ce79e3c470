import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from '@/offline/device';
import { secureStore } from './secure-store';

const KEY_NAME = 'vault-key';
let key: AESEncryptionKey | undefined;

function loadedKey(): AESEncryptionKey {
  if (!key) throw new Error('The key is not loaded');
  return key;
}

/** AES-256-GCM, with its key in the secure store. */
export const cipher: Cipher = {
  async loadKey() {
    const stored = await secureStore.get(KEY_NAME);
    if (stored) key = await AESEncryptionKey.import(stored, 'hex');
    return stored !== null;
  },
  async makeKey() {
    const made = await AESEncryptionKey.generate();
    await secureStore.set(KEY_NAME, await made.encoded('hex'));
    key = made;
  },
  seal: async (plain) => (await aesEncryptAsync(plain, loadedKey())).combined(),
  open: async (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), loadedKey()),
};
