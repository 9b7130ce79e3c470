import { useEffect, useState } from 'react';
import { can } from '@salon/core/access/permissions';
import { useWorkplace } from '@/context/workplace';
import { changesLeftBehind, type LeftBehind } from '@/offline/other-authors';
import { session } from '@/services/app-session';
import { useRead } from './use-read';

export interface LeftBehindCount {
  leftBehind: LeftBehind[];
  recount: () => Promise<void>;
}

/** Whose changes wait on this device, and how many. It needs nobody to be signed in. */
export function useLeftBehind(): LeftBehindCount {
  const [leftBehind, setLeftBehind] = useState<LeftBehind[]>([]);
  const recount = (): Promise<void> => changesLeftBehind(session.device).then(setLeftBehind);
  useEffect(() => {
    recount().catch((error: unknown) => console.warn('Waiting changes were not counted', error));
  }, []);
  return { leftBehind, recount };
}

/** Those that the signed-in user may send for their authors: none, unless they are a manager. */
export function useLeftByColleagues(): LeftBehindCount {
  const { employee } = useWorkplace();
  const { leftBehind, recount } = useLeftBehind();
  const staff = useRead('listEmployees', can(employee, 'manage') ? {} : null).data?.items ?? [];
  return {
    recount,
    // A device can also hold the changes of another business's staff.
    leftBehind: leftBehind.flatMap((left) => {
      const author = staff.find(({ id }) => id === left.author.id && id !== employee.id);
      return author ? { ...left, author } : [];
    }),
  };
}
