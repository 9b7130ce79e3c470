import type { ScreenTable } from '../screen-table';

export type OfflineParams = {
  NeedsReview: undefined;
};

export const offlineScreens: ScreenTable<OfflineParams> = {
  NeedsReview: {
    title: 'Needs review',
    path: 'needs-review',
  },
};
