import { randomUUID } from 'node:crypto';
import { can, type Person } from '@salon/core/access/permissions';
import { isBookableAt, isBookableByDefault } from '@salon/core/access/providers';
import type { Employee } from '@salon/core/contract/employees';
import { brokenRule, conflict, notFound, type Refusal } from '@salon/core/refusal';
import type { Database, Reading } from '../db/database';
import type { Args } from '../http/handler';
import type { EmployeeRow } from './tables';

export async function getEmployee({ db }: Reading, id: string): Promise<EmployeeRow> {
  const employee = await db.find('employees', id);
  if (!employee) throw notFound('Employee');
  return employee;
}

/** An employee who can be booked at a center. */
export async function getProvider(
  scope: Reading,
  id: string,
  centerId: string,
): Promise<EmployeeRow> {
  const provider = await getEmployee(scope, id);
  if (!isBookableAt(provider, centerId)) {
    throw brokenRule(
      'provider_unavailable',
      `${provider.name} does not take bookings at this center`,
    );
  }
  return provider;
}

export function findByUsername(
  database: Database,
  username: string,
): Promise<EmployeeRow | undefined> {
  return database.queryAcrossBusinesses((db) =>
    db.selectFrom('employees').selectAll().where('username', '=', username).executeTakeFirst(),
  );
}

/** Usernames are unique across businesses. */
export function usernameTaken(field = 'username'): Refusal {
  return conflict('username_taken', 'That username is taken', { field });
}

export function newEmployeeRow(
  given: Omit<Args<'createEmployee'>['body'], 'password'> & { centerIds: string[] },
  businessId: string,
  passwordHash: string,
): EmployeeRow {
  const { id = randomUUID(), name, username, role, centerIds, commissionRate, active } = given;
  const bookable = given.bookable ?? isBookableByDefault(role);
  return {
    id,
    businessId,
    authSubject: randomUUID(),
    name,
    username,
    passwordHash,
    role,
    centerIds,
    commissionRate,
    bookable,
    active,
  };
}

export function shownTo(
  viewer: Person,
  { passwordHash, commissionRate, ...employee }: EmployeeRow,
): Employee {
  return can(viewer, 'earnings', [employee.id]) ? { ...employee, commissionRate } : employee;
}
