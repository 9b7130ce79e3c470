import type { ReactElement } from 'react';
import { CountBadge } from '@/components/ui/badge';
import { usePendingChanges } from '@/hooks/use-outbox';

export function ReviewBadge(): ReactElement {
  return <CountBadge count={usePendingChanges().filter((change) => change.refusal).length} />;
}
