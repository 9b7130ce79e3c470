import { putOnRecord } from '../audit/put-on-record';
import type { Actor } from '../auth/actor';
import type { Call, PublicCall, WriteScope } from './handler';
import { oncePerKey, type RequestKey } from './idempotency';

/** One signed-in request. It ties every transaction to the business in the token. */
export function signedInCall(
  base: PublicCall,
  actor: Actor,
  request: { description: string; key: RequestKey | null; onRepeat: () => void },
): Call {
  const { database } = base.services;

  async function attributed<T>(
    scope: WriteScope,
    work: (scope: WriteScope) => Promise<T>,
  ): Promise<T> {
    if (actor.sentBy) {
      await putOnRecord(scope, {
        employeeId: actor.sentBy,
        action: 'sent_on_behalf',
        subjectId: actor.id,
        detail: request.description,
      });
    }
    return work(scope);
  }

  return {
    ...base,
    actor,
    read: (work) => database.read(actor.businessId, (scope) => work({ ...scope, actor })),
    write: (work) =>
      database.write(actor.businessId, (writing) => {
        const scope: WriteScope = {
          ...writing,
          actor,
          repeated: (entity) => {
            writing.afterCommit(request.onRepeat);
            return entity;
          },
        };
        return request.key
          ? oncePerKey(scope, request.key, () => attributed(scope, work))
          : attributed(scope, work);
      }),
  };
}
