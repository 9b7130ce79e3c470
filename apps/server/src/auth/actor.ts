import { assertCan, type Person } from '@salon/core/access/permissions';
import type { Route } from '@salon/core/contract/route';
import { forbidden, Refusal } from '@salon/core/refusal';
import type { Database } from '../db/database';
import { Statement } from '../db/statement';
import { getEmployee } from '../employees/employees';
import { hashToken } from './secrets';

/** Who a request speaks for. Read afresh each time, so a change takes effect on the next one. */
export interface Actor extends Person {
  businessId: string;
  name: string;
  centerIds: string[];
  sessionId: string;
  accessExpiresAt: string;
  /** The manager who is sending this employee's waiting change. */
  sentBy?: string;
}

export function notSignedIn(): Refusal {
  return new Refusal(401, 'not_signed_in', 'Sign in to continue');
}

export function notEnabled(): Refusal {
  return new Refusal(403, 'not_enabled', 'This account is not enabled for mobile');
}

const holderOfToken = new Statement((db, { accessHash }: { accessHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .innerJoin('businesses', 'businesses.id', 'sessions.businessId')
    .select(['employees.id', 'employees.businessId', 'employees.name', 'role', 'centerIds'])
    .select(['sessions.id as sessionId', 'accessExpiresAt', 'active', 'enabled'])
    .where('accessHash', '=', accessHash),
);

export async function authenticate(
  database: Database,
  accessToken: string | undefined,
): Promise<Actor> {
  if (!accessToken) throw notSignedIn();
  const accessHash = hashToken(accessToken);
  const [found] = await database.rowsAcrossBusinesses(holderOfToken, { accessHash });
  if (!found?.active || found.accessExpiresAt <= database.now()) throw notSignedIn();
  if (!found.enabled) throw notEnabled();
  return found;
}

/** The author of a waiting change that a manager sends for them, with the author's own rights. */
export async function actingFor(
  database: Database,
  manager: Actor,
  authorId: string,
  route: Route,
): Promise<Actor> {
  assertCan(manager, 'manage');
  if (!route.offline) throw forbidden('Only changes made offline can be sent for someone else');
  const { id, name, role, centerIds } = await database.read(manager.businessId, (scope) =>
    getEmployee(scope, authorId),
  );
  return { ...manager, id, name, role, centerIds, sentBy: manager.id };
}
