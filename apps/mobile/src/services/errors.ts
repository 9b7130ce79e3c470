import { Refusal } from '@salon/core/refusal';

/** The server was not heard from. A write may or may not have happened. */
export class NoAnswer extends Error {
  constructor(cause?: unknown) {
    super('No connection to the server', { cause });
    this.name = 'NoAnswer';
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is Refusal {
  return error instanceof Refusal && statuses.includes(error.status);
}

/** Whether the same request may succeed later with nothing changed. */
export function isPassing(error: unknown): boolean {
  if (!(error instanceof Refusal)) return error instanceof NoAnswer;
  return error.status >= 500 || hasStatus(error, 408, 429);
}

/** Words fit to show for anything that a read or a write throws. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal || error instanceof NoAnswer
    ? error.message
    : 'Something went wrong. Try again.';
}
