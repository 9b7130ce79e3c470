import { useState } from 'react';
import type { Photo } from '@salon/core/contract/treatments';
import { useFileUri } from './use-file';
import type { Read } from './use-read';

/**
 * A photo's picture, in memory. When a waiting photo is confirmed its paths change, and the
 * picture that is already showing stays instead of being downloaded.
 */
export function usePhotoUri(
  photo: Photo | undefined,
  field: 'originalPath' | 'thumbnailPath' | null,
): Read<string> {
  const [held, setHeld] = useState<{ key: string; uri: string } | null>(null);
  const key = `${photo?.id}/${field}`;
  const uri = held?.key === key ? held.uri : undefined;
  const read = useFileUri(photo && field && !uri ? photo[field] : null);
  if (read.data && !uri) setHeld({ key, uri: read.data });
  return uri ? { ...read, data: uri, status: 'ready' } : read;
}
