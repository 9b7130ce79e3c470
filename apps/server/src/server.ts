import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { StartupError, type Config } from './config';
import { createApp, serveApi } from './http/app';
import { drainOnClose } from './http/drain';
import { assertNoClearText, clearTextGuard } from './http/secure-transport';
import { serveWebApp } from './http/web-app';
import { serveLiveUpdates } from './live/live-updates';
import { startHousekeeping } from './operations/housekeeping';
import { openServices, type ServiceOptions, type Services } from './services';

export interface ServerOptions extends ServiceOptions {
  /** The folder of the app's web build. Without it, only the API is served. */
  webDir?: string;
  /** For the demo, whose data is made up, so that a phone can reach it without a certificate. */
  allowClearText?: boolean;
  /** Adds to the server before it listens, as the demo does. */
  extend?: (app: FastifyInstance, services: Services) => Promise<void>;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Lets requests finish, then closes everything. */
  close(): Promise<void>;
}

/** The server's address as seen from its own machine. */
export function urlOf({ HOST, PORT, TLS_CERT }: Config): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return `${TLS_CERT ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}

async function listen(app: FastifyInstance, config: Config): Promise<string> {
  const { HOST, PORT } = config;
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
  return urlOf({ ...config, PORT: (app.server.address() as AddressInfo).port });
}

export async function startServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  if (!options.allowClearText) assertNoClearText(config);
  const refusalFor = options.allowClearText ? () => null : clearTextGuard(config);
  const app = createApp(config);
  drainOnClose(app);
  const services = await openServices(config, app.log, options);
  const stopHousekeeping = startHousekeeping(services);
  app.addHook('onClose', () => stopHousekeeping().then(() => services.close()));
  app.addHook('onRequest', (request, _, done) => done(refusalFor(request.raw) ?? undefined));
  try {
    await serveApi(app, services);
    if (options.webDir) await serveWebApp(app, options.webDir);
    await serveLiveUpdates(app, services, (request) => !refusalFor(request));
    await options.extend?.(app, services);
    return { url: await listen(app, config), services, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
