import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { useHeldUp, useRowState } from '@/hooks/use-outbox';
import type { RowKind } from '@/offline/effect';

/** Marks a row that has a change the server has not taken. Otherwise shows nothing. */
export function WaitingMark({ entity, id }: { entity: RowKind; id: string }): ReactElement | null {
  const state = useRowState(entity, id);
  const heldUp = useHeldUp();
  if (state === 'review') return <Badge tone="bad" icon="alert-circle" label="Needs review" />;
  // A change that goes at the first attempt would only make the row flicker.
  if (!state || !heldUp) return null;
  return <Badge tone="warn" icon="cloud-upload-outline" label="Waiting to send" />;
}
