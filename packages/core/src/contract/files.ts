import { z } from 'zod';
import { text } from './fields';
import type { RouteTable } from './route';

export const fileRoutes = {
  getFile: {
    method: 'GET',
    path: '/files/{path}',
    summary: 'The bytes behind any `…Path` field',
    access: 'staff',
    entities: [],
    params: z.object({ path: text(200) }),
    response: 'bytes',
  },
} as const satisfies RouteTable;
