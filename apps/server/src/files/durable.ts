import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

// Ways to put something on the disk so that it is still there after a power cut.

async function sync(entry: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(entry, flags);
  await handle.sync().finally(() => handle.close());
}

export async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  await sync(folder, 'r').catch((error: NodeJS.ErrnoException) => {
    // How a file system that has no such operation answers, as some network shares do.
    if (error.code !== 'EINVAL' && error.code !== 'ENOTSUP') throw error;
  });
}

/** Makes what is missing of a folder's path, for its owner alone. */
async function makeFolder(folder: string): Promise<void> {
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  for (let made = folder; firstMade && made.startsWith(firstMade); made = path.dirname(made))
    await syncFolder(path.dirname(made));
}

export async function writeNew(file: string, content: Uint8Array): Promise<void> {
  await makeFolder(path.dirname(file));
  const handle = await open(file, 'wx', 0o600);
  try {
    await handle.writeFile(content);
    await handle.sync();
  } finally {
    await handle.close();
  }
  await syncFolder(path.dirname(file));
}

/** `make` writes to the path that it is given. The file then appears whole, or not at all. */
export async function writeWhole(
  file: string,
  make: (partial: string) => Promise<void>,
): Promise<void> {
  const partial = `${file}.partial`;
  await makeFolder(path.dirname(file));
  await rm(partial, { force: true });
  try {
    await make(partial);
    await sync(partial, 'r+');
    await rename(partial, file);
    await syncFolder(path.dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}
