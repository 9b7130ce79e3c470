import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 50;
const GRACE_MS = 20_000;

/**
 * Node closes only the connections that are idle at the moment of stopping. One that is answered
 * later, one that a browser opened ahead, or a phone that fell asleep would hold the server up.
 */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  const connections = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });
  app.addHook('preClose', async () => {
    const deadline = performance.now() + GRACE_MS;
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of connections)
        if (socket.bytesRead === 0 || performance.now() > deadline) socket.destroy();
    }, SWEEP_MS).unref();
    server.once('close', () => clearInterval(sweep));
  });
}
