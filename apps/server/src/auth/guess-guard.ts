import { Refusal } from '@salon/core/refusal';
import { MINUTE_MS } from '@salon/core/time/calendar';
import { LRUCache } from 'lru-cache';

const WINDOW_MS = 5 * MINUTE_MS;
const FAILURES_PER_TARGET = 10;
const FAILURES_PER_ADDRESS = 100;

/**
 * Slows the guessing of passwords and set-up codes. Only failures count, and only against the
 * address that they came from, so a stranger cannot lock staff out.
 */
export class GuessGuard {
  private readonly failures = new LRUCache<string, number>({
    max: 50_000,
    ttl: WINDOW_MS,
    noUpdateTTL: true,
  });

  async attempt(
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
    // Again, or a burst of guesses sent at once would all have passed the first check.
    this.assertAllowed(allowances);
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
