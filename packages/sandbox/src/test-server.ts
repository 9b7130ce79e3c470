import { setImmediate } from 'node:timers/promises';
import { toInstant, type Instant } from '@salon/core/time/calendar';
import { readConfig, type Environment } from '@salon/server/config';
import { startServer, type RunningServer, type ServerOptions } from '@salon/server/server';
import { scratchStorage } from './scratch-storage';

export interface TestServer extends RunningServer {
  /** Sets the server's clock, which then runs on from there. */
  travelTo(instant: Instant): void;
  /** Stops and starts again on the same data and port. */
  restart(): Promise<void>;
}

/** Tests see a reader as it is now, however slow the machine. */
const PROMPT_READERS = {
  pollMs: 250,
  confirmMs: 100,
  followUpMs: 250,
  statusFreshMs: 0,
  statusWaitMs: 30_000,
  watchMs: 0,
};

/** The real server on loopback, over storage that is removed when it closes. */
export async function startTestServer(
  options: ServerOptions = {},
  environment: Environment = {},
): Promise<TestServer> {
  const storage = await scratchStorage();
  let clockOffsetMs = 0;
  const start = (PORT: string): Promise<RunningServer> =>
    startServer(readConfig({ ...storage.environment, ...environment, PORT }), {
      now: () => toInstant(Date.now() + clockOffsetMs),
      ...options,
      readerTimings: { ...PROMPT_READERS, ...options.readerTimings },
    });
  let running = await start('0');
  return {
    url: running.url,
    get services() {
      return running.services;
    },
    travelTo: (instant) => {
      clockOffsetMs = Date.parse(instant) - Date.now();
    },
    restart: async () => {
      await running.close();
      running = await start(new URL(running.url).port);
      // Two turns of the event loop, in which `fetch` sees that its kept connections have closed.
      await setImmediate();
      await setImmediate();
    },
    close: async () => {
      await running.close();
      await storage.remove();
    },
  };
}
