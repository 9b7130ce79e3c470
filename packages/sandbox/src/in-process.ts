import type { Employee } from '@salon/core/contract/employees';
import type { Route, RouteInput, RouteOutput } from '@salon/core/contract/route';
import { routes, type Routes } from '@salon/core/contract/routes';
import type { Instant } from '@salon/core/time/calendar';
import type { Writing } from '@salon/server/db/database';
import type { Call } from '@salon/server/http/handler';
import { handlers } from '@salon/server/http/handlers';
import type { Services } from '@salon/server/services';
import type { AnyInput } from './api-client';

type CallRoute = <Name extends keyof typeof handlers>(
  name: Name,
  input: RouteInput<Routes[Name], Buffer>,
) => Promise<RouteOutput<Routes[Name]>>;

/** `write` is for what no route does. */
export type Act = CallRoute & Pick<Call, 'write'>;

/**
 * Lets an employee use the server's own handlers at any moment of the past, without HTTP. With
 * `batch`, every call joins that one transaction, which writes weeks of history in seconds.
 */
export function actAs(services: Services, employee: Employee, now: Instant, batch?: Writing): Act {
  const actor = { ...employee, sessionId: '', accessExpiresAt: now };
  const write: Call['write'] = (work) => {
    const run = (writing: Writing): ReturnType<typeof work> =>
      work({ ...writing, now, actor, repeated: (entity) => entity });
    return batch ? run(batch) : services.database.write(employee.businessId, run);
  };
  const call: Call = { services, address: '', actor, read: write, write };
  const callRoute: CallRoute = (name, input) => {
    const route: Route = routes[name];
    const { params, query = {}, body = {}, files } = input as AnyInput;
    const args = {
      params: route.params?.parse(params),
      query: route.query?.parse(query),
      body: route.body?.parse(body),
      files,
    };
    return (handlers[name] as unknown as (call: Call, args: unknown) => Promise<never>)(call, args);
  };
  return Object.assign(callRoute, { write });
}
