import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAccount, useWorkplace } from '@/context/workplace';
import { useLeftBehind } from '@/hooks/use-left-behind';
import { useOnline } from '@/hooks/use-online';
import { useRead } from '@/hooks/use-read';
import { useTask } from '@/hooks/use-task';
import { discardRefusedOf, sendOnBehalf, type LeftBehind } from '@/offline/other-authors';
import { orphansOf, type PendingChange } from '@/offline/pending-change';
import { changeCount } from './change-count';
import { ChangeLabels } from './review-card';

function ColleagueCard({
  author,
  count,
  recount,
}: LeftBehind & { recount: () => Promise<void> }): ReactElement {
  const account = useAccount();
  const online = useOnline();
  const { busy, failure, run } = useTask();
  const [unsent, setUnsent] = useState<readonly PendingChange[]>([]);
  const [discarding, setDiscarding] = useState(false);
  const refused = unsent.filter((change) => change.refusal);

  async function send(): Promise<void> {
    const left = await sendOnBehalf(account, author.id);
    setUnsent(left);
    if (left.length === 0) showToast(`Sent for ${author.name}`);
    await recount();
  }

  async function discard(): Promise<void> {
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
        They go in under {author.name}’s name. The record shows that you sent them.
      </Text>
      {refused.map(({ id, label, refusal }) => (
        <Notice key={id} tone="warn" title={label} message={refusal?.message} />
      ))}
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
        disabled={!online}
        onPress={() => run(send)}
      />
      {refused.length > 0 && (
        <Button
          compact
          variant="quiet"
          label="Discard what was refused"
          onPress={() => setDiscarding(true)}
        />
      )}
      {discarding && (
        <ConfirmDialog
          danger
          title="Discard these changes?"
          message={`Do this only if ${author.name} will not come back to review them.`}
          confirmLabel="Discard"
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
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
export function ColleaguesChanges(): ReactElement | null {
  const { employee } = useWorkplace();
  const { leftBehind, recount } = useLeftBehind();
  const employees = useRead('listEmployees', {}).data?.items ?? [];
  // A device can also hold the changes of another business's staff.
  const colleagues = leftBehind.filter(
    ({ author }) => author.id !== employee.id && employees.some(({ id }) => id === author.id),
  );
  if (colleagues.length === 0) return null;
  return (
    <>
      <SectionTitle title="Left on this device" />
      {colleagues.map((left) => (
        <ColleagueCard key={left.author.id} {...left} recount={recount} />
      ))}
    </>
  );
}
