import { routes, type RouteName } from '@salon/core/contract/routes';
import { session } from './app-session';
import type { AnyInput, Input, Output } from './route-types';
import type { CallOptions } from './transport';

type Api = {
  [Name in RouteName]: (
    ...request: object extends Input<Name>
      ? [input?: Input<Name>, options?: CallOptions]
      : [input: Input<Name>, options?: CallOptions]
  ) => Promise<Output<Name>>;
};

/**
 * One function for each route: `api.getGuest({ params: { id } })`. It leaves the cache alone, so
 * screens use `useRead`, `useWrite` and `useOutbox` instead wherever they can.
 */
export const api = Object.fromEntries(
  (Object.keys(routes) as RouteName[]).map((name) => [
    name,
    (input?: AnyInput, options?: CallOptions) => session.call(name, input, options),
  ]),
) as unknown as Api;
