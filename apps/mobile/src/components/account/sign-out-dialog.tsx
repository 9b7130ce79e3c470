import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useSession } from '@/context/session';
import { usePendingChanges } from '@/hooks/use-outbox';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { signOut } = useSession();
  const waiting = usePendingChanges().length;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        waiting > 0
          ? `Changes not sent yet: ${waiting}. They stay on this device and are sent when you sign in again.`
          : 'You will need your password to sign in again.'
      }
      confirmLabel="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
