import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@salon/core/time/calendar';
import { OtherTab } from '@/components/offline/other-tab';
import { forgetToast } from '@/components/ui/toast';
import { watchNetwork } from '@/lib/network';
import { claimOutbox } from '@/lib/sole-tab';
import { TouchWatch } from '@/lib/touch-watch';
import { noteTouch } from '@/offline/pace';
import { session } from '@/services/app-session';
import { keepFetchingAhead, stayCurrent } from '@/services/stay-current';
import { activeCenterOf, SessionContext, UserContext } from './contexts';

function recordTouch(): void {
  noteTouch();
  session.touch().catch((error: unknown) => console.warn('A touch was not recorded', error));
}

function watchDevice(): () => void {
  const timer = setInterval(() => void session.expireIfIdle(), MINUTE_MS);
  // Timers and sockets stand still in the background.
  const waking = AppState.addEventListener('change', (state) => {
    if (state === 'active') void session.wake();
    // A note's last words would otherwise wait in the pocket for their pause to end.
    else void session.state.getState().user?.account.sender.flush();
  });
  const stopNetwork = watchNetwork((hasNetwork) => session.connection.networkChanged(hasNetwork));
  return () => {
    clearInterval(timer);
    waking.remove();
    stopNetwork();
  };
}

/** Restores the session once this copy of the app owns the outbox. Until then, gives a way to take it. */
function useOwnership(): (() => void) | null {
  const [takeOver, setTakeOver] = useState<(() => void) | null>(null);
  useEffect(() => {
    const claim = claimOutbox({
      onOwned: () => {
        setTakeOver(null);
        if (session.state.getState().restoring) void session.restore();
      },
      onElsewhere: () => {
        setTakeOver(() => claim.takeOver);
        void session.suspend();
      },
    });
  }, []);
  return takeOver;
}

/** The data layer, for the whole app. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const takeOver = useOwnership();
  const state = useStore(session.state);
  const account = state.user?.account;
  const center = state.user && activeCenterOf(state.user);
  // Sheets and leaving screens render once more after sign-out, and still need their user.
  const [lastUser, setLastUser] = useState(state.user);
  if (state.user && state.user !== lastUser) setLastUser(state.user);

  useEffect(() => watchDevice(), []);
  useEffect(() => account && stayCurrent(session, account), [account]);
  // Its words and its Undo belong to the account that is closing.
  useEffect(() => account && forgetToast, [account]);
  useEffect(
    () => (account && center ? keepFetchingAhead(account, center) : undefined),
    [account, center],
  );

  if (takeOver) return <OtherTab onUseHere={takeOver} />;
  return (
    <SessionContext value={state}>
      <UserContext value={state.user ?? lastUser}>
        <TouchWatch onTouch={recordTouch}>{children}</TouchWatch>
      </UserContext>
    </SessionContext>
  );
}
