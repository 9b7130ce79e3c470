import type { ReactElement } from 'react';
import { CountBadge } from '@/components/ui/badge';
import { useWorkplace } from '@/context/workplace';
import { useRead } from '@/hooks/use-read';

export function QueueBadge(): ReactElement {
  const queue = useRead('listCheckoutQueue', { params: { id: useWorkplace().center.id } });
  return <CountBadge count={queue.data?.items.length ?? 0} />;
}
