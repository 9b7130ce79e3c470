import { Refusal } from '@salon/core/refusal';
import { findByUsername, shownTo } from '../employees/employees';
import type { Answer, Args, PublicCall } from '../http/handler';
import { notEnabled } from './actor';
import { passwordMatches } from './secrets';
import { startSession } from './sessions';

export async function signIn(
  { services, address }: PublicCall,
  { body }: Args<'signIn'>,
): Promise<Answer<'signIn'>> {
  const { database, guesses } = services;
  const employee = await findByUsername(database, body.username);
  const storedHash = employee?.active ? employee.passwordHash : undefined;
  const isRight = await guesses.attempt(address, `user ${body.username}`, () =>
    passwordMatches(body.password, storedHash),
  );
  if (!employee || !isRight)
    throw new Refusal(401, 'wrong_credentials', 'Incorrect username or password');

  return database.write(employee.businessId, async (scope) => {
    if (!(await scope.db.business()).enabled) throw notEnabled();
    const tokens = await startSession(scope, employee.id);
    return { ...tokens, employee: shownTo(employee, employee), businessEnabled: true };
  });
}
