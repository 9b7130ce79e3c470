import { Refusal } from '@salon/core/refusal';
import { MINUTE_MS } from '@salon/core/time/calendar';
import { LRUCache } from 'lru-cache';
import { oneAtATime, type Queue } from '../one-at-a-time';

const WINDOW_MS = 5 * MINUTE_MS;
const FAILURES_PER_TARGET = 10;
const FAILURES_PER_ADDRESS = 100;
const MOST_REMEMBERED = 50_000;

/**
 * Slows the guessing of passwords and set-up codes. Only failures count, and only against the
 * address that they came from, so a stranger cannot lock staff out.
 */
export class GuessGuard {
  private readonly failures = new LRUCache<string, number>({
    max: MOST_REMEMBERED,
    ttl: WINDOW_MS,
    noUpdateTTL: true,
  });
  private readonly queues = new LRUCache<string, Queue>({
    max: MOST_REMEMBERED,
    memoMethod: oneAtATime,
  });

  /** An address's attempts take turns, so a burst neither outruns the count nor holds others up. */
  attempt(address: string, target: string, isRight: () => Promise<boolean>): Promise<boolean> {
    return this.queues.memo(address)(() => this.judge(address, target, isRight));
  }

  private async judge(
    address: string,
    target: string,
    isRight: () => Promise<boolean>,
  ): Promise<boolean> {
    const allowances = new Map([
      [`${address} ${target}`, FAILURES_PER_TARGET],
      [address, FAILURES_PER_ADDRESS],
    ]);
    this.assertAllowed(allowances);
    const right = await isRight();
    if (!right)
      for (const key of allowances.keys())
        this.failures.set(key, (this.failures.get(key) ?? 0) + 1);
    return right;
  }

  private assertAllowed(allowances: Map<string, number>): void {
    for (const [key, allowance] of allowances) {
      if ((this.failures.get(key) ?? 0) < allowance) continue;
      const waitMs = this.failures.getRemainingTTL(key);
      throw new Refusal(
        429,
        'too_many_attempts',
        `Too many attempts. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min`,
        {
          retryAfterSeconds: Math.ceil(waitMs / 1000),
        },
      );
    }
  }
}
