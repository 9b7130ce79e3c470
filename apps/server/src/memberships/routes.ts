import type { membershipRoutes } from '@salon/core/contract/memberships';
import { reading, writing, type Handlers } from '../http/handler';
import { cancelMembership, listMemberships } from './memberships';

export const membershipHandlers: Handlers<typeof membershipRoutes> = {
  listMemberships: reading(listMemberships),
  cancelMembership: writing(cancelMembership),
};
