import { onlineManager, QueryObserver } from '@tanstack/react-query';
import type { Account } from '@/offline/account';
import { keyOf } from '@/offline/read-cache';
import type { Profile } from '@/offline/view';
import { listenLive } from './live';
import type { Session } from './session';

/** Keeps a signed-in account in step with the server until the returned function is called. */
export function stayCurrent(session: Session, account: Account): () => void {
  const { cache } = account;
  const { connection } = session;
  const listen = (): (() => void) =>
    listenLive({
      serverUrl: session.state.getState().serverUrl,
      token: () => session.freshToken(),
      onNotices: (notices) => cache.invalidate(notices.map(({ entity }) => entity)),
      onJoined: () => cache.invalidate(),
    });
  let stopLive: (() => void) | undefined;
  const follow = ({ online }: { online: boolean }): void => {
    onlineManager.setOnline(online);
    stopLive?.();
    stopLive = online ? listen() : undefined;
  };
  // The connection, not the browser, decides when reads pause.
  onlineManager.setEventListener(() => undefined);
  cache.client.mount();
  follow(connection.state.getState());

  const profile = new QueryObserver<Profile>(cache.client, {
    queryKey: keyOf({ name: 'getWorkplace', input: {} }),
  });
  const stops = [
    connection.watch(),
    connection.state.subscribe(follow),
    profile.subscribe(({ data }) => {
      if (data && JSON.stringify(data) !== JSON.stringify(account.profile))
        void session.updateUser({ profile: data });
    }),
  ];
  return () => {
    for (const stop of stops) stop();
    stopLive?.();
    cache.client.unmount();
  };
}
