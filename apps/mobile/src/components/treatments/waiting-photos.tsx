import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { usePendingChanges, useSendNow } from '@/hooks/use-outbox';
import { useAppNavigation } from '@/navigation/params';

/** Says why a record's photos or marks have not reached the server, and what can be done. */
export function WaitingPhotos({ recordId }: { recordId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const online = useOnline();
  const sendNow = useSendNow();
  const waiting = usePendingChanges().filter(
    ({ payload }) => payload.files && payload.params?.id === recordId,
  );
  const refusal = waiting.find((change) => change.refusal)?.refusal;

  if (refusal) {
    const review = (): void => navigation.navigate('NeedsReview');
    return (
      <Notice tone="bad" title="Not sent" message={refusal.message}>
        <Button compact variant="outline" label="Review" onPress={review} />
      </Notice>
    );
  }
  if (waiting.length > 0 && !online) {
    const message = 'Kept encrypted on this device, and sent when the connection returns.';
    return <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  if (!waiting.some(({ attempts }) => attempts > 0)) return null;
  return (
    <Notice tone="warn" message="The upload failed. The photo is safe here and will be sent again.">
      <Button compact variant="outline" label="Retry now" onPress={sendNow} />
    </Notice>
  );
}
