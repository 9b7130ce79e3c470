import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { limits } from '@salon/core/limits';
import { Refusal } from '@salon/core/refusal';
import { afterPaint } from '@/lib/after-paint';
import type { Device } from './device';

/** A shelf's name carries the version of its format. */
export const shelves = { cache: 'cache1', outbox: 'outbox1', kept: 'kept1' } as const;
export type Shelf = keyof typeof shelves;

const PREFIX = 'vault/';

export interface VaultKey {
  key: string;
  userId: string;
  shelf: string;
}

/** Everything encrypted on this device, whoever it belongs to. */
export async function vaultKeys({ storage }: Device): Promise<VaultKey[]> {
  return (await storage.keys())
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => {
      const [, userId = '', shelf = ''] = key.split('/');
      return { key, userId, shelf };
    });
}

/** Removes every user's cached reads, of any version but `spared`. */
export async function wipeCaches(device: Device, spared?: string): Promise<void> {
  const cached = (await vaultKeys(device)).filter(
    ({ shelf }) => shelf.startsWith('cache') && shelf !== spared,
  );
  await device.storage.remove(cached.map(({ key }) => key));
}

function namesUnder(prefix: string, keys: readonly string[]): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** One user's encrypted values and files. */
export class Vault {
  constructor(
    private readonly device: Device,
    readonly userId: string,
  ) {}

  async names(shelf: Shelf): Promise<string[]> {
    return namesUnder(this.keyOf(shelf, ''), await this.device.storage.keys());
  }

  async get<Value>(shelf: Shelf, name: string): Promise<Value | null> {
    return (await this.getSized<Value>(shelf, name))?.value ?? null;
  }

  async getSized<Value>(
    shelf: Shelf,
    name: string,
  ): Promise<{ value: Value; size: number } | null> {
    const stored = await this.device.storage.get(this.keyOf(shelf, name));
    if (stored === null) return null;
    const packed = await this.device.cipher.open(toByteArray(stored));
    return { value: JSON.parse(strFromU8(inflateSync(packed))) as Value, size: stored.length };
  }

  /** Resolves with the stored size. When the device is full, the cache gives way first. */
  async set(shelf: Shelf, name: string, value: unknown): Promise<number> {
    if (shelf !== 'cache') await afterPaint();
    const packed = deflateSync(strToU8(JSON.stringify(value)), { level: 1 });
    const stored = fromByteArray(await this.device.cipher.seal(packed));
    // Android would store a larger value, and then fail to read it back.
    if (stored.length > limits.deviceValueBytes) {
      throw new Refusal(413, 'too_large', 'Not saved: this is too large to keep on the device');
    }
    const write = (): Promise<void> => this.device.storage.set(this.keyOf(shelf, name), stored);
    await (shelf === 'cache' ? write() : this.withRoom(write));
    return stored.length;
  }

  remove(shelf: Shelf, names: readonly string[]): Promise<void> {
    return this.device.storage.remove(names.map((name) => this.keyOf(shelf, name)));
  }

  async readFile(id: string): Promise<Uint8Array | null> {
    const sealed = await this.device.privateFiles.read(this.fileNameOf(id));
    return sealed && this.device.cipher.open(sealed);
  }

  async writeFile(id: string, bytes: Uint8Array): Promise<void> {
    const sealed = await this.device.cipher.seal(bytes);
    await this.withRoom(() => this.device.privateFiles.write(this.fileNameOf(id), sealed));
  }

  async fileIds(): Promise<string[]> {
    return namesUnder(this.fileNameOf(''), await this.device.privateFiles.names());
  }

  /** Deletes each of this user's files that is not named. */
  async keepOnlyFiles(ids: readonly string[]): Promise<void> {
    for (const id of await this.fileIds()) {
      if (!ids.includes(id)) await this.device.privateFiles.remove(this.fileNameOf(id));
    }
  }

  private fileNameOf(id: string): string {
    return `${this.userId}.${id}`;
  }

  private keyOf(shelf: Shelf, name: string): string {
    return `${PREFIX}${this.userId}/${shelves[shelf]}/${name}`;
  }

  private async withRoom(write: () => Promise<void>): Promise<void> {
    try {
      await write().catch(() => wipeCaches(this.device).then(write));
    } catch (cause) {
      const message = 'Not saved: this device is out of space. Free some and try again.';
      throw new Refusal(507, 'storage_full', message, { cause: String(cause) });
    }
  }
}
