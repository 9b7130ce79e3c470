import { username as usernameField } from '@salon/core/contract/employees';
import { storePassword } from '../auth/passwords';
import { hashPassword, newToken } from '../auth/secrets';
import { StartupError } from '../config';
import type { Database } from '../db/database';
import { findByUsername } from '../employees/employees';

export function listBusinesses(
  database: Database,
): Promise<{ id: string; name: string; enabled: boolean }[]> {
  return database.queryAcrossBusinesses((db) =>
    db.selectFrom('businesses').select(['id', 'name', 'enabled']).orderBy('name').execute(),
  );
}

/** `business` is an id or a name. Answers with the name. */
export async function setBusinessEnabled(
  database: Database,
  business: string,
  enabled: boolean,
): Promise<string> {
  const wanted = business.trim().toLowerCase();
  const [match, another] = (await listBusinesses(database)).filter(({ id, name }) =>
    [id, name.toLowerCase()].includes(wanted),
  );
  if (!match)
    throw new StartupError(
      `There is no business "${business}". The command "businesses" lists them`,
    );
  if (another) throw new StartupError(`Several businesses are called "${business}". Give the id`);
  await database.writeAcrossBusinesses((db) =>
    db.updateTable('businesses').set({ enabled }).where('id', '=', match.id).execute(),
  );
  return match.name;
}

/** Answers with a new random password, so that none is ever typed into a shell's history. */
export async function resetPassword(database: Database, username: string): Promise<string> {
  const employee = await findByUsername(database, usernameField.safeParse(username).data ?? '');
  if (!employee) throw new StartupError(`There is no user "${username}"`);
  const password = newToken().slice(0, 12);
  const passwordHash = await hashPassword(password);
  await database.write(employee.businessId, (scope) =>
    storePassword(scope, employee.id, passwordHash),
  );
  return password;
}
