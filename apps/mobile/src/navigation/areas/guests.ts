import { GuestFormScreen } from '@/screens/guests/guest-form-screen';
import { GuestProfileScreen } from '@/screens/guests/guest-profile-screen';
import { GuestsScreen } from '@/screens/guests/guests-screen';
import type { ScreenTable } from '../screen-table';

export type GuestParams = {
  Guests: undefined;
  GuestProfile: { guestId: string };
  GuestForm: { guestId?: string } | undefined;
};

export const guestScreens: ScreenTable<GuestParams> = {
  Guests: {
    title: 'Guests',
    path: 'guests',
    component: () => GuestsScreen,
  },
  GuestProfile: {
    title: 'Guest profile',
    path: 'guests/:guestId',
    component: () => GuestProfileScreen,
  },
  GuestForm: {
    title: 'Guest details',
    path: 'guest-details',
    component: () => GuestFormScreen,
  },
};
