/**
 * When a piece of work may take the thread: `now`; `soon`, once what is being drawn is drawn; or
 * `later`, in a lull between touches.
 */
export type Urgency = 'now' | 'soon' | 'later';

/** How long a touch holds `later` work back, so that its answer is drawn first. */
const TOUCH_MS = 400;
/** In a browser, a thread that never rests holds work back no longer than this. */
const BUSY_PATIENCE_MS = 500;
/** A finger that never stops holds it back no longer than this. */
const TOUCH_PATIENCE_MS = 2_000;
const RECHECK_MS = 50;

interface Waiter {
  urgency: () => Urgency;
  since: number;
  go: () => void;
}

const waiters: Waiter[] = [];
let isServing = false;
let touchedAt = -Infinity;
let holds = 0;

export function noteTouch(): void {
  touchedAt = performance.now();
}

/** For as long as a screen is half drawn: until the returned function is called. */
export function holdBackgroundWork(): () => void {
  holds++;
  return () => void holds--;
}

/** Lets taps and frames through between two pieces of background work. */
export function breathe(ms = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

function idle(): Promise<unknown> {
  // Safari has no idle callbacks.
  if (typeof requestIdleCallback !== 'function') return breathe();
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: BUSY_PATIENCE_MS }));
}

function take(isDue: (waiter: Waiter) => boolean): boolean {
  const index = waiters.findIndex(isDue);
  if (index >= 0) waiters.splice(index, 1)[0]?.go();
  return index >= 0;
}

function mayRunSoon({ urgency }: Waiter): boolean {
  return holds === 0 && urgency() !== 'later';
}

function mayRunLate({ since }: Waiter): boolean {
  const now = performance.now();
  return (holds === 0 && now - touchedAt >= TOUCH_MS) || now - since >= TOUCH_PATIENCE_MS;
}

async function serve(): Promise<void> {
  isServing = true;
  while (waiters.length > 0) {
    await idle();
    while (take(mayRunSoon)) await breathe();
    if (!take(mayRunLate) && waiters.length > 0) await breathe(RECHECK_MS);
  }
  isServing = false;
}

/** Resolves when work of this urgency may run, one piece at a time. An urgency can rise meanwhile. */
export function paced(urgency: Urgency | (() => Urgency)): Promise<void> {
  const current = typeof urgency === 'function' ? urgency : () => urgency;
  if (current() === 'now') return Promise.resolve();
  return new Promise((go) => {
    waiters.push({ urgency: current, since: performance.now(), go });
    if (!isServing) void serve();
  });
}

let lull: Promise<void> | undefined;

/** One `later` turn that all who ask for it share, so that their work is done in one go. */
export function nextLull(): Promise<void> {
  return (lull ??= paced('later').then(() => (lull = undefined)));
}
