import type { businessRoutes } from '@salon/core/contract/business';
import { reading, writing, type Handlers } from '../http/handler';
import { updateBusiness } from './business';
import { createCenter, listCenters, updateCenter } from './centers';

export const businessHandlers: Handlers<typeof businessRoutes> = {
  getBusiness: reading(({ db }) => db.business()),
  updateBusiness: writing(updateBusiness),
  listCenters: reading(listCenters),
  createCenter: writing(createCenter),
  updateCenter: writing(updateCenter),
};
