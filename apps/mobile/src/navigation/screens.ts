import { administrationScreens } from './areas/administration';
import { checkoutScreens } from './areas/checkout';
import { formScreens } from './areas/forms';
import { generalScreens } from './areas/general';
import { guestScreens } from './areas/guests';
import { offlineScreens } from './areas/offline';
import { rebookingScreens } from './areas/rebooking';
import { schedulingScreens } from './areas/scheduling';
import { treatmentScreens } from './areas/treatments';
import type { ScreenParams } from './params';
import type { ScreenTable } from './screen-table';

/** Every screen of a signed-in employee. */
export const screens: ScreenTable<ScreenParams> = {
  ...generalScreens,
  ...schedulingScreens,
  ...rebookingScreens,
  ...checkoutScreens,
  ...treatmentScreens,
  ...guestScreens,
  ...formScreens,
  ...administrationScreens,
  ...offlineScreens,
};
