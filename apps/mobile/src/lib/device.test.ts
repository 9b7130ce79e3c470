import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { unlock } from '@/offline/unlock';
import { Vault } from '@/offline/vault';
import { session } from '@/services/app-session';
import { newId } from './ids';
import { watchNetwork } from './network';

const { device } = session;
const vault = new Vault(device, newId());

beforeAll(() => unlock(device));

test('the key stays on this device, in the secure store', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'vault-key',
    expect.stringMatching(/^[\da-f]{64}$/),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('a value is stored encrypted, and opens after the key is loaded again', async () => {
  await vault.set('outbox', '1', { notes: 'Allergic to PPD – Zoë' });
  const [key] = await AsyncStorage.getAllKeys();
  expect(atob(await AsyncStorage.getItem(key))).not.toContain('Allergic');

  await unlock(device);
  expect(await vault.get('outbox', '1')).toEqual({ notes: 'Allergic to PPD – Zoë' });
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);
});

test('a secure store that fails for a while never causes a new key', async () => {
  await vault.set('outbox', '1', 'waiting');
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain busy'));
  await expect(unlock(device)).rejects.toThrow('Keychain busy');
  SecureStore.getItemAsync.mockResolvedValueOnce(null);
  await expect(unlock(device)).rejects.toMatchObject({ code: 'key_missing' });

  await unlock(device);
  expect(await vault.get('outbox', '1')).toBe('waiting');
});

test('a waiting file is encrypted in the document folder, and gone once released', async () => {
  const photo = Uint8Array.from({ length: 64 }, () => 7);
  const folder = new Directory(Paths.document, 'waiting');
  await vault.writeFile('photo', photo);

  const [stored] = folder.list();
  expect((await new File(stored.uri).bytes()).join()).not.toContain('7,7,7,7,7,7');
  expect(await vault.readFile('photo')).toEqual(photo);
  await new Vault(device, newId()).keepOnlyFiles([]);
  expect(folder.list()).toHaveLength(1);

  await vault.keepOnlyFiles([]);
  expect(folder.list()).toEqual([]);
  expect(await vault.readFile('photo')).toBeNull();
});

test('a salon network without the internet counts as a network', async () => {
  const report = jest.fn();
  const stop = watchNetwork(report);
  await Promise.resolve();
  const [tell] = Network.addNetworkStateListener.mock.lastCall;
  tell({ isConnected: false });
  tell({ isConnected: true, isInternetReachable: false });
  stop();

  expect(report.mock.calls.flat()).toEqual([true, false, true]);
  expect(Network.addNetworkStateListener.mock.results[0].value.remove).toHaveBeenCalled();
});
