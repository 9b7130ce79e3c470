import type { authRoutes } from '@salon/core/contract/auth';
import { centersOf } from '../business/centers';
import { getEmployee, shownTo } from '../employees/employees';
import { reading, type Handlers } from '../http/handler';
import { changePassword } from './passwords';
import { refreshSession, signOut } from './sessions';
import { hasBusiness, setUp } from './set-up';
import { signIn } from './sign-in';

export const authHandlers: Handlers<typeof authRoutes> = {
  health: async ({ services }) => {
    // Any query shows that the database answers.
    await hasBusiness(services.database);
    return { status: 'ok' };
  },
  setUp,
  signIn,
  refresh: refreshSession,
  signOut,
  changePassword,
  getWorkplace: reading(async (scope) => ({
    employee: shownTo(scope.actor, await getEmployee(scope, scope.actor.id)),
    business: await scope.db.business(),
    centers: (await centersOf(scope)).filter(({ id }) => scope.actor.centerIds.includes(id)),
  })),
};
