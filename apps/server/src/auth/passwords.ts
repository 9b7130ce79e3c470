import { brokenRule } from '@salon/core/refusal';
import type { Writing } from '../db/database';
import { getEmployee } from '../employees/employees';
import type { Answer, Args, Call } from '../http/handler';
import { hashPassword, passwordMatches } from './secrets';
import { endSessions } from './sessions';

/** Whoever knew the old password is signed out, except for the session that set the new one. */
export async function storePassword(
  scope: Writing,
  employeeId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await scope.db.change('employees', employeeId, { passwordHash });
  await endSessions(scope, employeeId, keptSessionId);
  scope.announce('employee', employeeId);
}

export async function changePassword(
  call: Call,
  { body }: Args<'changePassword'>,
): Promise<Answer<'changePassword'>> {
  const { actor, services, address } = call;
  const { username, passwordHash } = await call.read((scope) => getEmployee(scope, actor.id));
  const isRight = await services.guesses.attempt(address, `user ${username}`, () =>
    passwordMatches(body.currentPassword, passwordHash),
  );
  if (!isRight)
    throw brokenRule('wrong_password', 'That is not your current password', {
      field: 'currentPassword',
    });
  const newHash = await hashPassword(body.newPassword);
  await call.write((scope) => storePassword(scope, actor.id, newHash, actor.sessionId));
  return { ok: true };
}
