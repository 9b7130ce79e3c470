export const SEND_TIMEOUT_MS = 15_000;
/** Shorter than a device waits, so that a wrong address is not mistaken for being offline. */
export const CHECK_TIMEOUT_MS = 5_000;

export interface Message {
  /** The same on every attempt, so that the other side can tell a repeat. */
  id: string;
  recipient: string;
  sender: string;
  subject: string;
  text: string;
  html: string;
}

/** Its message is ours and fit to show: what the other side said could hold anything. */
export class DeliveryError extends Error {
  constructor(
    message: string,
    /** Trying again would give the same answer. */
    readonly isFinal = false,
  ) {
    super(message);
  }
}

/** A mail server or a text gateway. Both methods throw a `DeliveryError`. */
export interface Courier {
  /** Signs in, and sends nothing. */
  check(): Promise<void>;
  /** `queued`: it has the message but has not sent it yet, so ask again. */
  deliver(message: Message): Promise<'sent' | 'queued'>;
}
