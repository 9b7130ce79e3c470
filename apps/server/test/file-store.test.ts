import { mkdtemp, open, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { FileStore } from '../src/files/file-store';
import { expectRefusal } from './harness';

async function scratchStore() {
  const root = await mkdtemp(path.join(tmpdir(), 'salon-files-'));
  onTestFinished(() => rm(root, { recursive: true }));
  return { root, files: new FileStore(root), names: () => readdir(path.join(root, 'salon')) };
}

it('says that the disk is full, and leaves no half-written file', async () => {
  const { root, files, names } = await scratchStore();
  const handle = await open(path.join(root, 'probe'), 'w');
  await handle.close();
  vi.spyOn(Object.getPrototypeOf(handle), 'writeFile').mockRejectedValueOnce({ code: 'ENOSPC' });
  await expectRefusal(files.save('salon', Buffer.from('x'), 'pdf'), 507, 'disk_full');
  expect(await names()).toEqual([]);
});

it('keeps a file whose row may have been committed', async () => {
  const { files, names } = await scratchStore();
  const saving = files.saving('salon', async (save) => {
    await save(Buffer.from('x'), 'pdf');
    throw new Error('Connection lost during COMMIT');
  });
  await expect(saving).rejects.toThrow('COMMIT');
  expect(await names()).toHaveLength(1);
});
