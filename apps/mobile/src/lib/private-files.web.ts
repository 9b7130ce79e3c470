import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PrivateFiles } from '@/offline/device';

const store = createStore('waiting-files', 'files');

export const privateFiles: PrivateFiles = {
  names: () => keys<string>(store),
  read: async (name) => (await get<Uint8Array>(name, store)) ?? null,
  write: (name, bytes) => set(name, bytes, store),
  remove: (name) => del(name, store),
};
