import { io } from 'socket.io-client';
import { CHANGED_EVENT, type ChangeNotice } from '@salon/core/contract/route';
import { paced } from '@/offline/pace';

const REJOIN_MS = 2_000;

export interface LiveOptions {
  serverUrl: string;
  /** An access token that the server has just accepted. */
  token(): Promise<string>;
  onNotices(notices: ChangeNotice[]): void;
  /** Notices were missed while the socket was down, so everything may be stale. */
  onJoined(): void;
}

function join({ serverUrl, token, onNotices, onJoined }: LiveOptions): () => void {
  const { origin, pathname } = new URL(serverUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    // Without a token the handshake is refused, and tried again below.
    auth: (send) =>
      void token().then(
        (value) => send({ token: value }),
        () => send({}),
      ),
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  // socket.io reconnects by itself after a network failure, but not when the server sent it away.
  const rejoinAfter = (delayMs: number): void => {
    clearTimeout(timer);
    if (!socket.active) timer = setTimeout(() => socket.connect(), delayMs);
  };
  socket.on('connect', onJoined);
  socket.on(CHANGED_EVENT, onNotices);
  socket.on('connect_error', () => rejoinAfter(REJOIN_MS));
  socket.on('disconnect', () => rejoinAfter(REJOIN_MS / 10));
  return () => {
    socket.off().disconnect();
    clearTimeout(timer);
  };
}

/** Listens for the server's notices, once the screen is drawn, until the returned function is called. */
export function listenLive(options: LiveOptions): () => void {
  let stopped = false;
  let leave: (() => void) | undefined;
  void paced('soon').then(() => {
    if (!stopped) leave = join(options);
  });
  return () => {
    stopped = true;
    leave?.();
  };
}
