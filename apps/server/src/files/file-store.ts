import { randomBytes } from 'node:crypto';
import { open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { notFound, Refusal } from '@salon/core/refusal';
import { diskFull } from '../db/failures';
import type { ServedFile } from '../http/handler';
import { writeNew } from './durable';

const contentTypes = { jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf' } as const;
export type FileKind = keyof typeof contentTypes;

const FILE_NAME = new RegExp(`^[0-9a-f]{32}\\.(${Object.keys(contentTypes).join('|')})$`);

export type SaveFile = (content: Uint8Array, kind: FileKind) => Promise<string>;

const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

/**
 * Photos, signatures and PDFs, in a folder for each business. A file never changes, and is on
 * the disk before its name is known, so a crash can leave a spare file but no row without one.
 */
export class FileStore {
  constructor(private readonly root: string) {}

  /** Gives the file's name, the value of a `…Path` field. Call it outside any transaction. */
  async save(businessId: string, content: Uint8Array, kind: FileKind): Promise<string> {
    const name = `${randomBytes(16).toString('hex')}.${kind}`;
    try {
      await writeNew(this.locate(businessId, name), content);
      return name;
    } catch (error) {
      if (codeOf(error) !== 'ENOSPC' && codeOf(error) !== 'EDQUOT') throw error;
      await this.remove(businessId, [name]);
      throw Object.assign(diskFull(), { cause: error });
    }
  }

  /**
   * Runs `work`, which saves files and then commits the rows that name them. If it is refused,
   * its files are removed. After any other failure the commit may have happened, so they stay.
   */
  async saving<T>(businessId: string, work: (save: SaveFile) => Promise<T>): Promise<T> {
    const saves: Promise<string>[] = [];
    try {
      return await work((content, kind) => {
        const saved = this.save(businessId, content, kind);
        saves.push(saved);
        return saved;
      });
    } catch (error) {
      if (error instanceof Refusal && error.status !== 503) {
        const settled = await Promise.allSettled(saves);
        const names = settled.flatMap((save) => (save.status === 'fulfilled' ? save.value : []));
        await this.remove(businessId, names);
      }
      throw error;
    }
  }

  read(businessId: string, name: string): Promise<Buffer> {
    return this.existing(() => readFile(this.locate(businessId, name)));
  }

  async serve(businessId: string, name: string): Promise<ServedFile> {
    const handle = await this.existing(() => open(this.locate(businessId, name), 'r'));
    const contentType = contentTypes[path.extname(name).slice(1) as FileKind];
    return { contentType, content: handle.createReadStream() };
  }

  /** For files that no row, backup or daily copy names. Any other goes by way of `markReplaced`. */
  async remove(businessId: string, names: readonly string[]): Promise<void> {
    await Promise.all(names.map((name) => rm(this.locate(businessId, name), { force: true })));
  }

  private locate(businessId: string, name: string): string {
    if (!FILE_NAME.test(name)) throw notFound('File');
    return path.join(this.root, businessId, name);
  }

  private async existing<T>(access: () => Promise<T>): Promise<T> {
    try {
      return await access();
    } catch (error) {
      throw codeOf(error) === 'ENOENT' ? notFound('File') : error;
    }
  }
}
