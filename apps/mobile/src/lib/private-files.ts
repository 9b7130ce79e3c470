import { Directory, File, Paths } from 'expo-file-system';
import type { PrivateFiles } from '@/offline/device';

// In the document folder, because the system may purge the cache folder at any time.
const folder = (): Directory => new Directory(Paths.document, 'waiting');
const fileNamed = (name: string): File => new File(folder(), name);

export const privateFiles: PrivateFiles = {
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map((entry) => entry.name)
      : [],
  read: async (name) => (fileNamed(name).exists ? fileNamed(name).bytes() : null),
  async write(name, bytes) {
    folder().create({ idempotent: true });
    fileNamed(name).write(bytes);
  },
  async remove(name) {
    if (fileNamed(name).exists) fileNamed(name).delete();
  },
};
