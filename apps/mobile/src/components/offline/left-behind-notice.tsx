import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { useSession } from '@/context/session';
import { useLeftBehind } from '@/hooks/use-left-behind';
import { changeCount } from './change-count';

/** The last resort when the key is gone for good, as after a restore to another phone. */
function EraseLockedChanges(): ReactElement {
  const { eraseDevice } = useSession();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="quiet"
        label="Erase the locked changes"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title="Erase the locked changes?"
          message="They were never sent, and cannot be brought back. Try restarting the device first."
          confirmLabel="Erase"
          onConfirm={eraseDevice}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** For Sign-in: whose changes wait on this device. */
export function LeftBehindNotice(): ReactElement {
  const { leftBehind } = useLeftBehind();
  const { locked } = useSession();
  if (locked) return <EraseLockedChanges />;
  const lines = leftBehind.map(({ author, count }) => `${author.name}: ${changeCount(count)}`);
  return (
    <Notice
      tone="warn"
      icon="cloud-upload-outline"
      title="Waiting on this device"
      message={
        lines.length > 0
          ? `${lines.join('\n')}\nA change is sent when its author signs in, or when a manager sends it from Needs review.`
          : null
      }
    />
  );
}
