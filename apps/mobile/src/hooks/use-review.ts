import { useStore } from 'zustand';
import { useAccount } from '@/context/workplace';
import type { PendingChange } from '@/offline/pending-change';

export interface Review {
  /** Queues a refused change again, as it was or as revised. */
  retry(change: PendingChange): Promise<void>;
  discard(change: PendingChange): Promise<void>;
  setAside(change: PendingChange): Promise<void>;
  /** Resolves to whether everything could be read this time. */
  readAgain(): Promise<boolean>;
  discardUnreadable(): Promise<void>;
}

export function useReview(): Review {
  const { outbox, kept, sender } = useAccount();
  const thenSend = (step: Promise<unknown>): Promise<void> => step.then(() => void sender.flush());
  return {
    retry: (change) => thenSend(outbox.retry(change)),
    discard: (change) => thenSend(outbox.discard(change)),
    setAside: (change) => thenSend(outbox.setAside(change)),
    async readAgain() {
      await thenSend(Promise.all([outbox.readAgain(), kept.readAgain()]));
      return outbox.unreadable.length + kept.unreadable.length === 0;
    },
    discardUnreadable: () =>
      thenSend(Promise.all([outbox.discardUnreadable(), kept.discardUnreadable()])),
  };
}

/** How many of this user's unsent changes and kept values the device could not read. */
export function useUnreadable(): { changes: number; values: number } {
  const { outbox, kept } = useAccount();
  return {
    changes: useStore(outbox.state, ({ unreadable }) => unreadable.length),
    values: useStore(kept.trouble, ({ unreadable }) => unreadable.length),
  };
}

/** How many things wait for this user's choice. */
export function useReviewCount(): number {
  const { changes, values } = useUnreadable();
  const refused = useStore(
    useAccount().outbox.state,
    (state) => state.changes.filter((change) => change.refusal).length,
  );
  return refused + changes + values;
}
