import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { StartupError, type Config } from './config';
import { createApp, serveApi } from './http/app';
import { serveWebApp } from './http/web-app';
import { serveLiveUpdates } from './live/live-updates';
import { openServices, type ServiceOptions, type Services } from './services';

export interface ServerOptions extends ServiceOptions {
  /** The folder of the app's web build. Without it, only the API is served. */
  webDir?: string;
  /** Adds to the server before it listens, as the demo does. */
  extend?: (app: FastifyInstance, services: Services) => Promise<void>;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Lets requests finish, then closes everything. */
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { HOST, PORT }: Config): Promise<string> {
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what uses it, or set PORT`
        : `Cannot listen on ${HOST}:${PORT} (${code})`,
    );
  }
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const app = createApp(config);
  const services = await openServices(config, app.log, options);
  app.addHook('onClose', () => services.close());
  try {
    await serveApi(app, services);
    if (options.webDir) await serveWebApp(app, options.webDir);
    serveLiveUpdates(app, services);
    await options.extend?.(app, services);
    return { url: await listen(app, config), services, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
