import type { TabEvents } from './sole-tab';

const LOCK = 'salon-pos-outbox';
/** On a reload, the page that is leaving holds the lock a moment longer. */
const GRACE_MS = 700;

/** One tab owns the outbox. The others wait until it closes, or until someone takes over. */
export function claimOutbox({ onOwned, onElsewhere }: TabEvents): { takeOver(): void } {
  let waiting = new AbortController();
  const grace = setTimeout(onElsewhere, GRACE_MS);

  function request(options: LockOptions): void {
    let held = false;
    const hold = (): Promise<never> => {
      held = true;
      clearTimeout(grace);
      onOwned();
      return new Promise(() => undefined);
    };
    // It rejects when the lock is stolen, or when this tab stops waiting in order to steal it.
    navigator.locks.request(LOCK, options, hold).catch(() => {
      if (!held) return;
      onElsewhere();
      waiting = new AbortController();
      request({ signal: waiting.signal });
    });
  }

  request({ signal: waiting.signal });
  return {
    takeOver() {
      waiting.abort();
      request({ steal: true });
    },
  };
}
