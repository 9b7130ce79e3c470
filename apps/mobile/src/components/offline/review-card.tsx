import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '@salon/core/time/display';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { usePendingChanges } from '@/hooks/use-outbox';
import { useReview } from '@/hooks/use-review';
import { useTask } from '@/hooks/use-task';
import { dependentsOf, orphansOf, type PendingChange } from '@/offline/pending-change';
import { clashesOf, keepingBoth, keepingMine, keepingTheirs, unplacedOf } from '@/offline/review';
import { BothVersions } from './both-versions';
import { changeCount } from './change-count';
import { FreeTimeChoice } from './free-time-choice';

export function ChangeLabels({ changes }: { changes: readonly PendingChange[] }): ReactElement[] {
  return changes.map(({ id, label }) => (
    <Text key={id} variant="secondary">
      • {label}
    </Text>
  ));
}

function DiscardDialog({
  change,
  onClose,
}: {
  change: PendingChange;
  onClose: () => void;
}): ReactElement {
  const { discard } = useReview();
  const orphans = orphansOf(change, usePendingChanges());
  return (
    <ConfirmDialog
      danger
      title={`Discard ${changeCount(orphans.length + 1)}?`}
      message="What is discarded never reaches the server, and cannot be brought back."
      confirmLabel="Discard"
      onConfirm={() => discard(change)}
      onClose={onClose}
    >
      <ChangeLabels changes={[change, ...orphans]} />
    </ConfirmDialog>
  );
}

/** One refused change: what it was, why it was refused, and the ways out. */
export function ReviewCard({ change }: { change: PendingChange }): ReactElement {
  const { timezone } = useWorkplace().center;
  const { retry, discard } = useReview();
  const { failure, run } = useTask();
  const [discarding, setDiscarding] = useState(false);
  const held = dependentsOf(change, usePendingChanges());
  const clashes = clashesOf(change);
  const both = keepingBoth(change);
  const unplaced = unplacedOf(change);
  const settle = (revised: PendingChange | null): void =>
    void run(() => (revised ? retry(revised) : discard(change)));
  const choice = { compact: true, className: 'grow', variant: 'outline' } as const;

  return (
    <Card role="group" aria-label={change.label}>
      <View>
        <Text variant="heading">{change.label}</Text>
        <Text variant="secondary">Made {formatDateTime(change.createdAt, timezone, 'short')}</Text>
      </View>
      <Notice tone="warn" message={change.refusal?.message} />
      {clashes.length > 0 && <BothVersions clashes={clashes} />}
      {unplaced[0] && (
        <FreeTimeChoice change={change} first={unplaced[0]} rows={unplaced} onChoose={settle} />
      )}
      {held.length > 0 && (
        <View className="gap-1">
          <Text variant="label">Waiting for this</Text>
          <ChangeLabels changes={held} />
        </View>
      )}
      <Notice tone="bad" message={failure} />
      <View className="flex-row flex-wrap gap-2">
        {clashes.length > 0 ? (
          <>
            <Button {...choice} label="Keep mine" onPress={() => settle(keepingMine(change))} />
            <Button {...choice} label="Keep theirs" onPress={() => settle(keepingTheirs(change))} />
            {both && <Button {...choice} label="Keep both" onPress={() => settle(both)} />}
          </>
        ) : (
          <>
            <Button {...choice} label="Try again" onPress={() => settle(change)} />
            <Button {...choice} label="Discard" onPress={() => setDiscarding(true)} />
          </>
        )}
      </View>
      {discarding && <DiscardDialog change={change} onClose={() => setDiscarding(false)} />}
    </Card>
  );
}
