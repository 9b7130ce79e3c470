import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { notFound } from '@salon/core/refusal';
import { MINUTE_MS } from '@salon/core/time/calendar';
import { useAccount } from '@/context/workplace';
import type { Account } from '@/offline/account';
import { fileIdOf, filePathsOf, LOCAL_PATH } from '@/offline/pending-change';
import { keyOf } from '@/offline/read-cache';
import type { FileBytes } from '@/services/route-types';
import { useOnline } from './use-online';
import type { Read } from './use-read';

async function loadFile({ call, outbox, vault }: Account, path: string): Promise<FileBytes> {
  if (!path.startsWith(LOCAL_PATH))
    return (await call('getFile', { params: { path } })) as FileBytes;
  const carrier = outbox.changes.find((change) => filePathsOf(change).includes(path));
  const type = Object.values(carrier?.payload.files ?? {}).find(
    (file) => file?.path === path,
  )?.type;
  const bytes = await vault.readFile(fileIdOf(path));
  if (!bytes || !type) throw notFound('File');
  return { bytes, type };
}

/** The file behind a `…Path` field, waiting or stored, as a `data:` URI that is never put on disk. */
export function useFileUri(path: string | null): Read<string> {
  const account = useAccount();
  const online = useOnline();
  const isLocal = path?.startsWith(LOCAL_PATH);
  const query = useQuery(
    {
      queryKey: keyOf({ name: 'getFile', input: { params: { path: path ?? '' } } }),
      queryFn: async () => {
        const { bytes, type } = await loadFile(account, path ?? '');
        return `data:${type};base64,${fromByteArray(bytes)}`;
      },
      enabled: path !== null,
      networkMode: isLocal ? 'always' : 'online',
      staleTime: Infinity,
      gcTime: MINUTE_MS,
    },
    account.cache.client,
  );
  const whyNone = !online && !isLocal ? 'offline' : query.error ? 'failed' : 'loading';
  return {
    data: query.data,
    status: query.data ? 'ready' : whyNone,
    error: query.error,
    partial: false,
    refetch: async () => void (await query.refetch()),
  };
}
