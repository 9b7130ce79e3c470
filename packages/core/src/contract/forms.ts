import type { RouteTable } from './route';

export const formRoutes = {} as const satisfies RouteTable;
