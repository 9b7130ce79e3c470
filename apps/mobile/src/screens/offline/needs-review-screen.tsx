import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { ColleaguesChanges } from '@/components/offline/colleagues-changes';
import { ReviewCard } from '@/components/offline/review-card';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { useWorkplace } from '@/context/workplace';
import { usePendingChanges } from '@/hooks/use-outbox';
import { sendable } from '@/offline/pending-change';

function attemptsText(attempts: number): string | undefined {
  if (attempts === 0) return undefined;
  return attempts === 1 ? 'Tried once' : `Tried ${attempts} times`;
}

export function NeedsReviewScreen(): ReactElement {
  const { employee } = useWorkplace();
  const changes = usePendingChanges();
  const refused = changes.filter((change) => change.refusal);
  const waiting = sendable(changes);

  return (
    <Screen title="Needs review" subtitle="Changes that the server did not take">
      {refused.map((change) => (
        <ReviewCard key={change.id} change={change} />
      ))}
      {refused.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="good"
          message="Nothing to review"
          hint="If a change made offline clashes with someone else’s, it waits here for your choice."
        />
      )}
      {waiting.length > 0 && (
        <>
          <SectionTitle title="Waiting to send" />
          <RowGroup>
            {waiting.map(({ id, label, attempts }) => (
              <ListRow
                key={id}
                icon="cloud-upload-outline"
                title={label}
                subtitle={attemptsText(attempts)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {can(employee, 'manage') && <ColleaguesChanges />}
    </Screen>
  );
}
