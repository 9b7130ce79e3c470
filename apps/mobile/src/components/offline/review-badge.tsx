import type { ReactElement } from 'react';
import { CountBadge } from '@/components/ui/badge';
import { useReviewCount } from '@/hooks/use-review';

export function ReviewBadge(): ReactElement {
  return <CountBadge count={useReviewCount()} />;
}
