import { isBookableAt, isBookableByDefault } from '@salon/core/access/providers';
import type { Employee } from '@salon/core/contract/employees';
import { changesOf } from '@salon/core/edits/edit';
import { conflict } from '@salon/core/refusal';
import { storePassword } from '../auth/passwords';
import { hashPassword } from '../auth/secrets';
import { endSessions } from '../auth/sessions';
import { centersOf, getCenter } from '../business/centers';
import type { Args, Call, WriteScope } from '../http/handler';
import { findByUsername, getEmployee, newEmployeeRow, shownTo, usernameTaken } from './employees';
import type { EmployeeRow } from './tables';

async function assertCentersExist(scope: WriteScope, centerIds: string[]): Promise<void> {
  for (const id of centerIds) await getCenter(scope, id);
}

async function assertManagerRemains({ db }: WriteScope): Promise<void> {
  const managers = await db
    .from('employees')
    .select('id')
    .where('role', '=', 'manager')
    .where('active', '=', true)
    .execute();
  if (managers.length === 0)
    throw conflict('last_manager', 'The business needs one active manager. Add another first');
}

/** Someone who leaves the front desk gets a column, as they would have if hired into that role. */
function bookableOnPromotion(stored: EmployeeRow, role = stored.role): { bookable?: boolean } {
  return isBookableByDefault(role) && !isBookableByDefault(stored.role) ? { bookable: true } : {};
}

async function stopBeingDefault(scope: WriteScope, employee: EmployeeRow): Promise<void> {
  for (const center of await centersOf(scope)) {
    if (center.defaultProviderId !== employee.id || isBookableAt(employee, center.id)) continue;
    await scope.db.change('centers', center.id, { defaultProviderId: null });
    scope.announce('center', center.id);
  }
}

export async function createEmployee(
  call: Call,
  { body }: Args<'createEmployee'>,
): Promise<Employee> {
  const { actor } = call;
  const holder = await findByUsername(call.services.database, body.username);
  const centerIds = body.centerIds ?? actor.centerIds;
  const employee = newEmployeeRow(
    { ...body, centerIds },
    actor.businessId,
    await hashPassword(body.password),
  );
  return call.write(async (scope) => {
    const existing = await scope.db.find('employees', body.id);
    if (existing) return scope.repeated(shownTo(actor, existing));
    if (holder) throw usernameTaken();
    await assertCentersExist(scope, centerIds);
    await scope.db.insert('employees', employee);
    scope.announce('employee', employee.id);
    return shownTo(actor, employee);
  });
}

export async function updateEmployee(
  call: Call,
  { params, body }: Args<'updateEmployee'>,
): Promise<Employee> {
  const { password, ...edit } = body;
  const holder = edit.username && (await findByUsername(call.services.database, edit.username));
  const passwordHash = password && (await hashPassword(password));
  return call.write(async (scope) => {
    await scope.lock('business', scope.db.businessId);
    const stored = await getEmployee(scope, params.id);
    if (holder && holder.id !== stored.id) throw usernameTaken();
    const changes = changesOf(stored, { ...bookableOnPromotion(stored, edit.role), ...edit });
    const employee = { ...stored, ...changes };
    await assertCentersExist(scope, changes.centerIds ?? []);
    await scope.db.change('employees', employee.id, changes);
    await assertManagerRemains(scope);
    await stopBeingDefault(scope, employee);
    if (passwordHash) await storePassword(scope, employee.id, passwordHash, scope.actor.sessionId);
    if (!employee.active) await endSessions(scope, employee.id);
    scope.announce('employee', employee.id);
    return shownTo(scope.actor, employee);
  });
}
