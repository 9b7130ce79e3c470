import type { FastifyBaseLogger } from 'fastify';
import { Background } from '../background';
import { attemptSend, type SenderParts } from './attempt-send';

const LOOK = 'receipts';
const LOOK_EVERY_MS = 2_000;
const SENDS_PER_LOOK = 10;

export interface ReceiptSender {
  /** Starts on whatever is due, without waiting for the next look. */
  wake(): void;
  /** Waits for the answers that are on their way: without them a receipt could go out twice. */
  close(): Promise<void>;
}

/** Works through the receipts that wait, whichever process queued them and however long ago. */
export function startReceiptSender(parts: SenderParts, log: FastifyBaseLogger): ReceiptSender {
  const { database } = parts;
  const background = new Background(log);

  async function startDue(): Promise<void> {
    const due = await database.queryAcrossBusinesses((db) =>
      db
        .selectFrom('receiptSends')
        .selectAll()
        .where('dueAt', '<=', database.now())
        .orderBy('dueAt')
        .limit(SENDS_PER_LOOK)
        .execute(),
    );
    for (const send of due)
      void background.run(`receipt:${send.id}`, () => attemptSend(parts, send));
  }

  background.every(LOOK_EVERY_MS, LOOK, startDue);
  return { wake: () => void background.run(LOOK, startDue), close: () => background.stop() };
}
