import { useAccount } from '@/context/workplace';
import type { PendingChange } from '@/offline/pending-change';

export interface Review {
  /** Queues a refused change again, as it was or as revised. */
  retry(change: PendingChange): Promise<void>;
  discard(change: PendingChange): Promise<void>;
}

export function useReview(): Review {
  const { outbox, sender } = useAccount();
  return {
    async retry(change) {
      await outbox.retry(change);
      void sender.flush();
    },
    async discard(change) {
      await outbox.discard(change);
      void sender.flush();
    },
  };
}
