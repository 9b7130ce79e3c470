import type { fileRoutes } from '@salon/core/contract/files';
import { notFound } from '@salon/core/refusal';
import type { Handlers } from '../http/handler';

export const fileHandlers: Handlers<typeof fileRoutes> = {
  getFile: async ({ services, actor, read }, { params }) => {
    if (await read(({ db }) => db.find('withheldFiles', params.path))) throw notFound('File');
    return services.files.serve(actor.businessId, params.path);
  },
};
