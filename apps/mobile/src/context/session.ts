import { use } from 'react';
import { session } from '@/services/app-session';
import type { SessionState, SignInRequest } from '@/services/session';
import { activeCenterOf, SessionContext } from './contexts';

export type SessionStatus = 'restoring' | 'signedOut' | 'choosingCenter' | 'signedIn';

export interface SessionControls {
  status: SessionStatus;
  /** Why the last session ended, for Sign-in to show. */
  notice: string | null;
  /** Unsent changes are on the device, but not the key to them. */
  locked: boolean;
  serverUrl: string;
  /** Whether Sign-in asks for the server address: on a phone, not in a browser. */
  asksForServer: boolean;
  signIn(request: SignInRequest): Promise<void>;
  /** First tries briefly to send what waits. */
  signOut(): Promise<void>;
  eraseDevice(): Promise<void>;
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
    locked: state.locked,
    serverUrl: state.serverUrl,
    asksForServer: session.server.editable,
    signIn: session.signIn,
    signOut: session.signOut,
    eraseDevice: session.eraseDevice,
    chooseCenter: session.chooseCenter,
  };
}
