import { useEffect, useState } from 'react';
import { changesLeftBehind, type LeftBehind } from '@/offline/other-authors';
import { session } from '@/services/app-session';

/** Whose changes wait on this device, and how many. It needs nobody to be signed in. */
export function useLeftBehind(): { leftBehind: LeftBehind[]; recount(): Promise<void> } {
  const [leftBehind, setLeftBehind] = useState<LeftBehind[]>([]);
  const recount = (): Promise<void> => changesLeftBehind(session.device).then(setLeftBehind);
  useEffect(() => {
    recount().catch((error: unknown) => console.warn('Waiting changes were not counted', error));
  }, []);
  return { leftBehind, recount };
}
