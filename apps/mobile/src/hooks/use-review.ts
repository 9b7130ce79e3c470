import { useAccount } from '@/context/workplace';
import type { PendingChange } from '@/offline/pending-change';

export interface Review {
  /** Queues a refused change again, as it was or as revised. */
  retry(change: PendingChange): Promise<void>;
  discard(change: PendingChange): Promise<void>;
  setAside(change: PendingChange): Promise<void>;
}

export function useReview(): Review {
  const { outbox, sender } = useAccount();
  const thenSend = (step: Promise<void>): Promise<void> => step.then(() => void sender.flush());
  return {
    retry: (change) => thenSend(outbox.retry(change)),
    discard: (change) => thenSend(outbox.discard(change)),
    setAside: (change) => thenSend(outbox.setAside(change)),
  };
}
