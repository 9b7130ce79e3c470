import type { IconName } from '@/components/ui/icon';
import type { ScreenName } from './params';

/** The screens in the drawer, in its order. Their titles and permissions are in `areas/`. */
export const hubIcons = {
  Home: 'grid-outline',
  Schedule: 'calendar-outline',
  Guests: 'people-outline',
  CheckoutQueue: 'receipt-outline',
  DueBack: 'repeat-outline',
  Earnings: 'wallet-outline',
  Employees: 'id-card-outline',
  DaySummary: 'stats-chart-outline',
  NeedsReview: 'git-compare-outline',
  Settings: 'settings-outline',
} as const satisfies Partial<Record<ScreenName, IconName>>;

export type HubScreen = keyof typeof hubIcons;

export function isHubScreen(name: string): name is HubScreen {
  return name in hubIcons;
}
