import { onlineManager, QueryObserver } from '@tanstack/react-query';
import type { Center } from '@salon/core/contract/business';
import type { Guest } from '@salon/core/contract/guests';
import type { Account } from '@/offline/account';
import { keyOf } from '@/offline/read-cache';
import type { Profile } from '@/offline/view';
import { prepareGuestSearch } from '@/offline/views/guests';
import { listenLive } from './live';
import type { Session } from './session';

/** The first screen's own reads go first. */
const FIRST_ROUND_MS = 1_500;
const ROUND_EVERY_MS = 10_000;

function followNotices(session: Session, { cache, ahead }: Account): () => void {
  return listenLive({
    serverUrl: session.state.getState().serverUrl,
    token: () => session.freshToken(),
    onNotices: (notices) => {
      cache.invalidate(notices.map(({ entity }) => entity));
      ahead.hear(notices);
    },
    onJoined: () => cache.invalidate(),
  });
}

function followProfile(session: Session, account: Account): () => void {
  const queryKey = keyOf({ name: 'getWorkplace', input: {} });
  return new QueryObserver<Profile>(account.cache.client, { queryKey }).subscribe(({ data }) => {
    if (!data || JSON.stringify(data) === JSON.stringify(account.profile)) return;
    session
      .updateUser({ profile: data })
      .catch((error: unknown) => console.warn('The profile was not stored', error));
  });
}

async function prepareForOffline({ cache, disk }: Account): Promise<void> {
  await disk.whenRestored();
  await prepareGuestSearch([...cache.knownRows('guest').values()] as Guest[]);
}

/** Keeps a signed-in account in step with the server until the returned function is called. */
export function stayCurrent(session: Session, account: Account): () => void {
  const { connection } = session;
  let stopNotices: (() => void) | undefined;
  const follow = ({ online }: { online: boolean }): void => {
    onlineManager.setOnline(online);
    if (online) account.ahead.missedNotices();
    else void prepareForOffline(account);
    stopNotices?.();
    stopNotices = online ? followNotices(session, account) : undefined;
  };
  // The connection, not the browser, decides when reads pause.
  onlineManager.setEventListener(() => undefined);
  account.cache.client.mount();
  follow(connection.state.getState());

  const stops = [
    connection.watch(),
    connection.state.subscribe(follow),
    followProfile(session, account),
  ];
  return () => {
    for (const stop of stops) stop();
    stopNotices?.();
    account.cache.client.unmount();
  };
}

/** Fetches ahead for a center, round after round, until the returned function is called. */
export function keepFetchingAhead({ ahead, disk }: Account, center: Center): () => void {
  const stopped = new AbortController();
  const round = async (): Promise<void> => {
    await disk.whenRestored();
    // A round that is cut short goes on from the same place next time.
    await Promise.allSettled([ahead.round(center, stopped.signal)]);
    if (!stopped.signal.aborted) timer = setTimeout(round, ROUND_EVERY_MS);
  };
  let timer = setTimeout(round, FIRST_ROUND_MS);
  return () => {
    stopped.abort();
    clearTimeout(timer);
  };
}
