import { use } from 'react';
import type { Center } from '@salon/core/contract/business';
import type { Account } from '@/offline/account';
import type { Profile } from '@/offline/view';
import type { SessionState } from '@/services/session';
import { UserContext } from './data-provider';

export interface Workplace extends Profile {
  center: Center;
}

type User = NonNullable<SessionState['user']>;

/** The chosen center, or the only one. */
export function activeCenterOf({ profile: { centers }, centerId }: User): Center | undefined {
  return centers.length === 1 ? centers[0] : centers.find((center) => center.id === centerId);
}

function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in');
  return user;
}

/** Who is working, and where. Until a center is chosen, `center` is their first. */
export function useWorkplace(): Workplace {
  const user = useUser();
  const center = activeCenterOf(user) ?? user.profile.centers[0];
  if (!center) throw new Error('The employee belongs to no center');
  return { ...user.profile, center };
}

/** For the generic hooks. Screens use those instead. */
export function useAccount(): Account {
  return useUser().account;
}
