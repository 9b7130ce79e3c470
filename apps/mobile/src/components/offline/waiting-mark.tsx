import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { useRowState } from '@/hooks/use-outbox';
import type { RowKind } from '@/offline/effect';

/** Marks a row that has a change the server has not taken. Otherwise shows nothing. */
export function WaitingMark({ entity, id }: { entity: RowKind; id: string }): ReactElement | null {
  const state = useRowState(entity, id);
  if (state === 'review') return <Badge tone="bad" icon="alert-circle" label="Needs review" />;
  return state && <Badge tone="warn" icon="cloud-upload-outline" label="Waiting to send" />;
}
