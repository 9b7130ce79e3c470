import type { guestRoutes } from '@salon/core/contract/guests';
import { reading, writing, type Handlers } from '../http/handler';
import { getGuest, listGuestsBy } from './guests';
import { createGuest, updateGuest } from './save-guest';
import { searchGuests } from './search-guests';

export const guestHandlers: Handlers<typeof guestRoutes> = {
  searchGuests: reading(searchGuests),
  listRecentGuests: reading((scope, { query }) => listGuestsBy(scope, 'activeAt', 'desc', query)),
  createGuest: writing(createGuest),
  getGuest: reading((scope, { params }) => getGuest(scope, params.id)),
  updateGuest: writing(updateGuest),
};
