import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/context/workplace';
import type { LeftBehindCount } from '@/hooks/use-left-behind';
import { useOnline } from '@/hooks/use-online';
import { useTask } from '@/hooks/use-task';
import {
  discardRefusedOf,
  discardUnreadableOf,
  sendOnBehalf,
  type LeftBehind,
} from '@/offline/other-authors';
import { orphansOf, type PendingChange } from '@/offline/pending-change';
import { changeCount } from './change-count';
import { ChangeLabels } from './review-card';

function ColleagueCard({
  author,
  count,
  unreadable,
  recount,
}: LeftBehind & { recount: () => Promise<void> }): ReactElement {
  const account = useAccount();
  const online = useOnline();
  const { busy, failure, run } = useTask();
  const [unsent, setUnsent] = useState<readonly PendingChange[]>([]);
  const [discarding, setDiscarding] = useState<'refused' | 'unreadable' | null>(null);
  const refused = unsent.filter((change) => change.refusal);

  async function send(): Promise<void> {
    const left = await sendOnBehalf(account, author.id);
    setUnsent(left);
    if (left.length === 0 && count > unreadable) showToast(`Sent for ${author.name}`);
    await recount();
  }

  async function discardRefused(): Promise<void> {
    await discardRefusedOf(account.device, author.id);
    setUnsent([]);
    await recount();
  }

  return (
    <Card>
      <Text variant="heading">
        {author.name}: {changeCount(count)}
      </Text>
      <Text variant="secondary">
        What you send goes in under {author.name}’s name, and the record shows that you sent it.
      </Text>
      {refused.map(({ id, label, refusal }) => (
        <Notice key={id} tone="warn" title={label} message={refusal?.message} />
      ))}
      {unreadable > 0 && (
        <Notice
          tone="warn"
          message={`${changeCount(unreadable)} cannot be read, and so cannot be sent. Restarting the device may help.`}
        />
      )}
      {unsent.length > 0 && (
        <Text variant="secondary">What could not be sent waits here for {author.name}.</Text>
      )}
      <Notice tone="bad" message={failure} />
      <Notice message={online ? null : 'Sending needs a connection'} />
      <Button
        compact
        variant="outline"
        label={`Send for ${author.name}`}
        busy={busy}
        disabled={!online || count === unreadable}
        onPress={() => run(send)}
      />
      {refused.length > 0 && (
        <Button
          compact
          variant="quiet"
          label="Discard what was refused"
          onPress={() => setDiscarding('refused')}
        />
      )}
      {unreadable > 0 && (
        <Button
          compact
          variant="quiet"
          label="Discard what cannot be read"
          onPress={() => setDiscarding('unreadable')}
        />
      )}
      {discarding === 'unreadable' && (
        <ConfirmDialog
          danger
          title={`Discard ${changeCount(unreadable)}?`}
          message={`What is discarded cannot be brought back. Ask ${author.name} to check their latest work.`}
          confirmLabel="Discard"
          onConfirm={() => discardUnreadableOf(account.device, author.id).then(recount)}
          onClose={() => setDiscarding(null)}
        />
      )}
      {discarding === 'refused' && (
        <ConfirmDialog
          danger
          title="Discard what was refused?"
          message={`Do this only if ${author.name} will not come back to review them.`}
          confirmLabel="Discard"
          onConfirm={discardRefused}
          onClose={() => setDiscarding(null)}
        >
          <ChangeLabels
            changes={[
              ...new Set(refused.flatMap((change) => [change, ...orphansOf(change, unsent)])),
            ]}
          />
        </ConfirmDialog>
      )}
    </Card>
  );
}

/** For a manager: the changes that colleagues left on this device. */
export function ColleaguesChanges({ leftBehind, recount }: LeftBehindCount): ReactElement | null {
  if (leftBehind.length === 0) return null;
  return (
    <>
      <SectionTitle title="Left on this device" />
      {leftBehind.map((left) => (
        <ColleagueCard key={left.author.id} {...left} recount={recount} />
      ))}
    </>
  );
}
