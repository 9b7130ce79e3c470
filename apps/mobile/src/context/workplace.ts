import { use } from 'react';
import type { Center } from '@salon/core/contract/business';
import type { Account } from '@/offline/account';
import type { Profile } from '@/offline/view';
import { activeCenterOf, UserContext, type User } from './contexts';

export interface Workplace extends Profile {
  center: Center;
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
