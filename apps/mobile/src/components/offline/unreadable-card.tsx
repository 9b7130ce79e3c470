import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { conflict } from '@salon/core/refusal';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useReview, useUnreadable } from '@/hooks/use-review';
import { useTask } from '@/hooks/use-task';
import { changeCount } from './change-count';

const ABOUT_CHANGES =
  'Some of your work may not have reached the server. Restart the device and try again. If you enter what is missing by hand instead, discard this, or it may be sent twice.';
const ABOUT_VALUES =
  'This device may have lost track of a payment under way, its paired reader or an annotated copy. Check an invoice’s payments before you charge it again.';

/** What this device stored for the user and cannot read back. */
export function UnreadableCard(): ReactElement | null {
  const { changes, values } = useUnreadable();
  const { readAgain, discardUnreadable } = useReview();
  const { busy, failure, run } = useTask();
  const [discarding, setDiscarding] = useState(false);
  if (changes + values === 0) return null;
  const count = changeCount(changes + values);
  const choice = { compact: true, className: 'grow', variant: 'outline' } as const;

  async function tryAgain(): Promise<void> {
    if (!(await readAgain()))
      throw conflict('unreadable', 'Still unreadable. Restarting the device may help.');
  }

  return (
    <Card>
      <Text variant="heading">{count} on this device cannot be read</Text>
      {changes > 0 && <Notice tone="warn" message={ABOUT_CHANGES} />}
      {values > 0 && <Notice tone="warn" message={ABOUT_VALUES} />}
      <Notice tone="bad" message={failure} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...choice} label="Try again" busy={busy} onPress={() => run(tryAgain)} />
        <Button {...choice} label="Discard" onPress={() => setDiscarding(true)} />
      </View>
      {discarding && (
        <ConfirmDialog
          danger
          title={`Discard ${count}?`}
          message="What is discarded cannot be brought back, photos included. Try restarting the device first."
          confirmLabel="Discard"
          onConfirm={discardUnreadable}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}
