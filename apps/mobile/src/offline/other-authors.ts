import type { Account } from './account';
import type { Device } from './device';
import { Outbox } from './outbox';
import type { PendingChange } from './pending-change';
import { readShelf } from './read-shelf';
import { Sender } from './sender';
import { shelves, Vault, vaultKeys } from './vault';

/** Someone's changes that wait on this device. What they contain stays hidden. */
export interface LeftBehind {
  author: PendingChange['author'];
  count: number;
  /** How many of them could not be read. */
  unreadable: number;
}

export async function changesLeftBehind(device: Device): Promise<LeftBehind[]> {
  const stored = (await vaultKeys(device)).filter(({ shelf }) => shelf === shelves.outbox);
  if (stored.length === 0 || !(await device.cipher.loadKey())) return [];
  const found: LeftBehind[] = [];
  for (const userId of new Set(stored.map((key) => key.userId))) {
    const vault = new Vault(device, userId);
    const names = await vault.names('outbox');
    const { values, unreadable } = await readShelf<PendingChange>(vault, 'outbox', names);
    const author = Object.values(values)[0]?.author ?? { id: userId, name: 'A colleague' };
    if (names.length > 0)
      found.push({ author, count: names.length, unreadable: unreadable.length });
  }
  return found;
}

async function outboxOf(device: Device, authorId: string): Promise<Outbox> {
  const outbox = new Outbox(device, new Vault(device, authorId));
  await outbox.load();
  return outbox;
}

/** A manager sends an author's changes, and the server records both. Resolves with those that remain. */
export async function sendOnBehalf(
  { device, call, closing }: Account,
  authorId: string,
): Promise<readonly PendingChange[]> {
  const outbox = await outboxOf(device, authorId);
  const sender = new Sender({
    outbox,
    call: (name, input, options) =>
      call(name, input, {
        ...options,
        headers: {
          ...options?.headers,
          'On-Behalf-Of': authorId,
        },
      }),
    isOnline: () => true,
  });
  // The author may sign in next. A late reply must not remove what they have queued by then.
  const stop = (): void => sender.stop();
  closing.signal.addEventListener('abort', stop);
  await sender.flush();
  closing.signal.removeEventListener('abort', stop);
  stop();
  return outbox.changes;
}

/** For a manager, when the author is not coming back to review what was refused. */
export async function discardRefusedOf(device: Device, authorId: string): Promise<void> {
  const outbox = await outboxOf(device, authorId);
  for (const change of outbox.changes.filter(({ refusal }) => refusal))
    await outbox.discard(change);
}

/** For a manager, when the author is not coming back to decide about what cannot be read. */
export async function discardUnreadableOf(device: Device, authorId: string): Promise<void> {
  await (await outboxOf(device, authorId)).discardUnreadable();
}
