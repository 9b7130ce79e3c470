import { ReviewBadge } from '@/components/offline/review-badge';
import { NeedsReviewScreen } from '@/screens/offline/needs-review-screen';
import type { ScreenTable } from '../screen-table';

export type OfflineParams = {
  NeedsReview: undefined;
};

export const offlineScreens: ScreenTable<OfflineParams> = {
  NeedsReview: {
    title: 'Needs review',
    path: 'needs-review',
    component: () => NeedsReviewScreen,
    badge: ReviewBadge,
  },
};
