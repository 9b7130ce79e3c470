import type { FastifyBaseLogger } from 'fastify';

/** Work that outlives a request. It runs one task at a time for each key, and can be waited out. */
export class Background {
  private readonly running = new Map<string, Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];
  private stopped = false;

  constructor(private readonly log: FastifyBaseLogger) {}

  /** Starts `task`, or joins the one that already runs under this key. It never rejects. */
  run(key: string, task: () => Promise<void>): Promise<void> {
    const current = this.running.get(key);
    if (current || this.stopped) return current ?? Promise.resolve();
    const started = task()
      .catch((error: unknown) => this.log.error({ err: error, key }, 'background task failed'))
      .finally(() => this.running.delete(key));
    this.running.set(key, started);
    return started;
  }

  isRunning(key: string): boolean {
    return this.running.has(key);
  }

  every(intervalMs: number, key: string, task: () => Promise<void>): void {
    this.timers.push(setInterval(() => void this.run(key, task), intervalMs).unref());
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.timers.forEach(clearInterval);
    await Promise.all(this.running.values());
  }
}
