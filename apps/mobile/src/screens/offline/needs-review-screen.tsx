import type { ReactElement } from 'react';
import { ColleaguesChanges } from '@/components/offline/colleagues-changes';
import { ReviewCard } from '@/components/offline/review-card';
import { UnreadableCard } from '@/components/offline/unreadable-card';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { showFailure } from '@/components/ui/toast';
import { useLeftByColleagues } from '@/hooks/use-left-behind';
import { usePendingChanges } from '@/hooks/use-outbox';
import { useReview, useReviewCount } from '@/hooks/use-review';
import { plural } from '@/lib/plural';
import { sendable, type PendingChange } from '@/offline/pending-change';

/** By then it has failed for half a minute, and holds up everything behind it. */
const STUCK_ATTEMPTS = 5;

function WaitingRow({ change }: { change: PendingChange }): ReactElement {
  const { setAside } = useReview();
  const { label, attempts } = change;
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={label}
      subtitle={attempts > 0 ? `${attempts} failed ${plural(attempts, 'attempt')}` : undefined}
      trailing={
        attempts >= STUCK_ATTEMPTS && (
          <Button
            compact
            variant="tinted"
            label="Set aside"
            onPress={() => setAside(change).catch(showFailure)}
          />
        )
      }
    />
  );
}

export function NeedsReviewScreen(): ReactElement {
  const ownCount = useReviewCount();
  const colleagues = useLeftByColleagues();
  const changes = usePendingChanges();
  const refused = changes.filter((change) => change.refusal);
  const waiting = sendable(changes);

  return (
    <Screen title="Needs review" subtitle="Changes that the server did not take">
      {refused.map((change) => (
        <ReviewCard key={change.id} change={change} />
      ))}
      <UnreadableCard />
      {ownCount + colleagues.leftBehind.length === 0 && (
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
            {waiting.map((change) => (
              <WaitingRow key={change.id} change={change} />
            ))}
          </RowGroup>
        </>
      )}
      <ColleaguesChanges {...colleagues} />
    </Screen>
  );
}
