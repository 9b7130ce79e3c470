import type { Reader } from '@salon/core/contract/readers';
import { useWorkplace } from '@/context/workplace';
import type { Output } from '@/services/route-types';
import { useKept } from './use-kept';
import { useRead, type Read } from './use-read';

const STATUS_POLL_MS = 3_000;

export interface PairedReader {
  status: Read<Output<'getReaderStatus'>>;
  readers: Reader[];
  /** The one picked on this device, or else the center's only reader. */
  reader: Reader | undefined;
  pair(readerId: string): Promise<void>;
}

/** The active center's card readers, kept live. */
export function useReader(): PairedReader {
  const centerId = useWorkplace().center.id;
  const status = useRead('getReaderStatus', { query: { centerId } }, { pollMs: STATUS_POLL_MS });
  const [pairedId, pair] = useKept<string>(`reader.${centerId}`);
  const readers = status.data?.readers ?? [];
  const reader = readers.length === 1 ? readers[0] : readers.find(({ id }) => id === pairedId);
  return { status, readers, reader, pair };
}

export function readerState({ connected, busy }: Reader): string {
  if (!connected) return 'Not connected';
  return busy ? 'In use' : 'Ready';
}
