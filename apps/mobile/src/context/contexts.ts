import { createContext } from 'react';
import type { Center } from '@salon/core/contract/business';
import { session } from '@/services/app-session';
import type { SessionState } from '@/services/session';

export type User = NonNullable<SessionState['user']>;

export const SessionContext = createContext<SessionState>(session.state.getState());
export const UserContext = createContext<User | null>(null);

/** The chosen center, or the only one. */
export function activeCenterOf({ profile: { centers }, centerId }: User): Center | undefined {
  return centers.length === 1 ? centers[0] : centers.find((center) => center.id === centerId);
}
