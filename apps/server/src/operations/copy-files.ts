import { constants, existsSync, statSync } from 'node:fs';
import { copyFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { writeWhole } from '../files/durable';
import { KEY_FILE } from '../secrets/vault';
import { FILES_FOLDER } from './data-folder';

export function copyWhole(source: string, target: string): Promise<void> {
  return writeWhole(target, (partial) => copyFile(source, partial, constants.COPYFILE_FICLONE));
}

export async function copyKey(from: string, to: string): Promise<void> {
  if (existsSync(path.join(from, KEY_FILE)))
    await copyWhole(path.join(from, KEY_FILE), path.join(to, KEY_FILE));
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
