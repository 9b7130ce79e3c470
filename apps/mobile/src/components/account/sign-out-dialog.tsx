import { useEffect, type ReactElement } from 'react';
import { changeCount } from '@/components/offline/change-count';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useSession } from '@/context/session';
import { useAccount } from '@/context/workplace';
import { usePendingChanges } from '@/hooks/use-outbox';
import { useReviewCount } from '@/hooks/use-review';
import { heldBack, sendable } from '@/offline/pending-change';

function whatStays(waiting: number, toReview: number): string {
  return [
    waiting > 0 &&
      `${changeCount(waiting)} not sent yet. Your changes stay on this device, and are sent when you sign in here again.`,
    toReview > 0 &&
      `${changeCount(toReview)} in Needs review will stay on this device, unsent, until you decide.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { signOut } = useSession();
  const { sender } = useAccount();
  const changes = usePendingChanges();
  const waiting = sendable(changes).length;
  const toReview = useReviewCount() + heldBack(changes).length;
  // Sent while the question is read, so that the count is of what will really stay behind.
  useEffect(() => void sender.flush(), [sender]);
  return (
    <ConfirmDialog
      title="Sign out?"
      message={whatStays(waiting, toReview) || 'You will need your password to sign in again.'}
      confirmLabel="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
