import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { watchNetwork } from '@/lib/network';
import { session } from '@/services/app-session';
import type { SessionState } from '@/services/session';
import { stayCurrent } from '@/services/stay-current';

export const SessionContext = createContext<SessionState>(session.state.getState());
export const UserContext = createContext<SessionState['user']>(null);

/** The data layer, for the whole app. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useStore(session.state);
  const account = state.user?.account;
  // Sheets and leaving screens render once more after sign-out, and still need their user.
  const [lastUser, setLastUser] = useState(state.user);
  if (state.user && state.user !== lastUser) setLastUser(state.user);

  useEffect(() => {
    if (session.state.getState().restoring) void session.restore();
    return watchNetwork((hasNetwork) => session.connection.networkChanged(hasNetwork));
  }, []);
  useEffect(() => account && stayCurrent(session, account), [account]);

  return (
    <SessionContext value={state}>
      <UserContext value={state.user ?? lastUser}>{children}</UserContext>
    </SessionContext>
  );
}
