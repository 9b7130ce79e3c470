import { use } from 'react';
import { session } from '@/services/app-session';
import type { SessionState, SignInRequest } from '@/services/session';
import { SessionContext } from './data-provider';
import { activeCenterOf } from './workplace';

export type SessionStatus = 'restoring' | 'signedOut' | 'choosingCenter' | 'signedIn';

export interface SessionControls {
  status: SessionStatus;
  /** Why the last session ended, for Sign-in to show. */
  notice: string | null;
  serverUrl: string;
  /** Whether Sign-in asks for the server address: on a phone, not in a browser. */
  asksForServer: boolean;
  setServerUrl(typed: string): Promise<void>;
  signIn(request: SignInRequest): Promise<void>;
  signOut(): Promise<void>;
  chooseCenter(centerId: string): Promise<void>;
}

function statusOf({ restoring, user }: SessionState): SessionStatus {
  if (restoring) return 'restoring';
  if (!user) return 'signedOut';
  return activeCenterOf(user) ? 'signedIn' : 'choosingCenter';
}

export function useSession(): SessionControls {
  const state = use(SessionContext);
  return {
    status: statusOf(state),
    notice: state.notice,
    serverUrl: state.serverUrl,
    asksForServer: session.server.editable,
    setServerUrl: session.setServerUrl,
    signIn: session.signIn,
    signOut: session.signOut,
    chooseCenter: session.chooseCenter,
  };
}
