import { HOUR_MS, MINUTE_MS } from '@salon/core/time/calendar';

/** Every wait on a terminal, in milliseconds. Tests shorten them. */
export const defaultTimings = {
  connectMs: 5_000,
  /** A terminal gives the guest two minutes. */
  paymentMs: 130_000,
  /** For an abort, a status query or a diagnosis. */
  queryMs: 5_000,
  /** From committing a payment to the deadline for sending it. */
  sendWithinMs: 10_000,
  /** Between questions about a pending payment. */
  pollMs: 2_000,
  /** Between the two answers of "not found" that the sender needs. */
  confirmMs: 5_000,
  /** Between questions about a payment that was settled by hand. */
  followUpMs: 30_000,
  /** How long a terminal is trusted to remember a request. */
  memoryMs: 48 * HOUR_MS,
  /** How long a reader's status is reused. */
  statusFreshMs: 3_000,
  /** How long a device waits for a newer status before it gets the last one. */
  statusWaitMs: 500,
  /** How long after a device last asked a reader is still watched for changes. */
  watchMs: 15 * MINUTE_MS,
};

export type Timings = typeof defaultTimings;
