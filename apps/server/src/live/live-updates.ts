import type { IncomingMessage } from 'node:http';
import { CHANGED_EVENT, type ChangeNotice } from '@salon/core/contract/route';
import type { FastifyInstance } from 'fastify';
import { Server, type DefaultEventsMap } from 'socket.io';
import { authenticate, type Actor } from '../auth/actor';
import { shareAcrossProcesses } from '../db/across-processes';
import type { Announcement } from '../db/database';
import type { Services } from '../services';

type Sockets = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, { actor: Actor }>;

/** Devices only listen, so nothing larger than a handshake has to come in. */
const LARGEST_MESSAGE_BYTES = 4_096;

function relay(sockets: Sockets, announcements: Announcement[]): void {
  const byRoom = new Map<string, ChangeNotice[]>();
  for (const { entity, id, businessId, centerId } of announcements) {
    const room = centerId ? `center:${centerId}` : `business:${businessId}`;
    byRoom.set(room, [...(byRoom.get(room) ?? []), { entity, id }]);
  }
  byRoom.forEach((notices, room) => sockets.to(room).emit(CHANGED_EVENT, notices));
  for (const { entity, id } of announcements) {
    // Their rooms may have changed. They come back through the handshake, if they still may.
    if (entity === 'employee') sockets.in(`employee:${id}`).disconnectSockets();
  }
}

/** Tells each signed-in device what has changed at its centers, so that it can refetch. */
export async function serveLiveUpdates(
  app: FastifyInstance,
  services: Services,
  mayConnect: (request: IncomingMessage) => boolean,
): Promise<void> {
  const { database } = services;
  const sockets: Sockets = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    allowRequest: (request, answer) => answer(null, mayConnect(request)),
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
  });
  await shareAcrossProcesses(sockets, database.engine, (error) =>
    services.log.warn({ reason: error.message }, 'live updates interrupted'),
  );
  sockets.use((socket, next) => {
    authenticate(database, String(socket.handshake.auth.token)).then((actor) => {
      socket.data.actor = actor;
      next();
    }, next);
  });
  sockets.on('connection', (socket) => {
    const { id, businessId, centerIds, accessExpiresAt } = socket.data.actor;
    void socket.join([
      `business:${businessId}`,
      `employee:${id}`,
      ...centerIds.map((centerId) => `center:${centerId}`),
    ]);
    const expiry = setTimeout(
      () => socket.disconnect(),
      Date.parse(accessExpiresAt) - Date.parse(database.now()),
    );
    socket.on('disconnect', () => clearTimeout(expiry));
  });
  database.onCommit((announcements) => relay(sockets, announcements));
  app.addHook('preClose', async () => {
    sockets.engine.close();
    await sockets.of('/').adapter.close();
  });
}
