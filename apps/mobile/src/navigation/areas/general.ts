import { EarningsScreen } from '@/screens/earnings/earnings-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import type { ScreenTable } from '../screen-table';

export type GeneralParams = {
  Home: undefined;
  Earnings: { employeeId?: string; date?: string } | undefined;
  Settings: undefined;
};

export const generalScreens: ScreenTable<GeneralParams> = {
  Home: { title: 'Home', path: 'home', component: () => HomeScreen },
  Earnings: { title: 'My earnings', path: 'earnings', component: () => EarningsScreen },
  Settings: { title: 'Settings', path: 'settings', component: () => SettingsScreen },
};
