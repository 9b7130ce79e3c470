import { constants, statSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { FILES_FOLDER } from './data-folder';

/** The copy appears whole and durable, or not at all. */
export async function copyWhole(source: string, target: string): Promise<void> {
  const partial = `${target}.partial`;
  await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
  try {
    await copyFile(source, partial, constants.COPYFILE_FICLONE);
    const copy = await open(partial, 'r+');
    await copy.sync().finally(() => copy.close());
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
}

/** -1 for a file that is not there. */
function sizeOf(file: string): number {
  return statSync(file, { throwIfNoEntry: false })?.size ?? -1;
}

/**
 * Copies the stored files that one data folder has and another lacks. A stored file never changes
 * once it is written, so a copy is out of date only if it is shorter: taken while it was written.
 */
export async function copyStoredFiles(from: string, to: string): Promise<void> {
  const root = path.join(from, FILES_FOLDER);
  if (sizeOf(root) < 0) return;
  for (const entry of await readdir(root, { recursive: true, withFileTypes: true })) {
    const source = path.join(entry.parentPath, entry.name);
    const target = path.join(to, path.relative(from, source));
    if (!entry.isFile() || sizeOf(target) >= sizeOf(source)) continue;
    await copyWhole(source, target).catch((error: unknown) => {
      // The running server removes spare files, which the snapshot does not name.
      if (sizeOf(source) >= 0) throw error;
    });
  }
}
