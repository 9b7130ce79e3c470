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
  },
  GuestProfile: {
    title: 'Guest profile',
    path: 'guests/:guestId',
  },
  GuestForm: {
    title: 'Guest details',
    path: 'guest-details',
  },
};
