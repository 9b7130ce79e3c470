import { conflict } from '@salon/core/refusal';
import type { Device } from './device';
import { vaultKeys } from './vault';

export const KEY_MISSING = 'key_missing';

/**
 * Loads the device's key, or makes one. A secure store can fail for a while, so a new key is never
 * made while unsent changes depend on the old one.
 */
export async function unlock(device: Device): Promise<void> {
  if (await device.cipher.loadKey()) return;
  if ((await vaultKeys(device)).some(({ shelf }) => shelf.startsWith('outbox'))) {
    throw conflict(
      KEY_MISSING,
      'Unsent changes on this device cannot be unlocked. Restart the device and try again.',
    );
  }
  await startAfresh(device);
}

/** Erases everything that the old key protected, and makes a new one. */
export async function startAfresh(device: Device): Promise<void> {
  await device.storage.remove((await vaultKeys(device)).map(({ key }) => key));
  for (const name of await device.privateFiles.names()) await device.privateFiles.remove(name);
  await device.cipher.makeKey();
}
