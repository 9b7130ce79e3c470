import { createHash } from 'node:crypto';
import { conflict, malformed } from '@salon/core/refusal';
import type { FastifyRequest } from 'fastify';
import { statement } from '../db/business-queries';
import type { WriteScope } from './handler';
import type { AnyArgs } from './read-args';

export interface RequestKey {
  key: string;
  fingerprint: string;
}

/** Left out of a fingerprint, since its fast hash would make them cheap to guess. */
const SECRET_FIELD = /password|passphrase/i;

export function requestKeyOf(
  request: FastifyRequest,
  routeName: string,
  { params, body }: AnyArgs,
): RequestKey | null {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return null;
  if (typeof key !== 'string' || !/^[ -~]{1,200}$/.test(key)) {
    throw malformed('Idempotency-Key: Use 1 to 200 plain characters, such as a UUID');
  }
  const asked = JSON.stringify([routeName, params, body], (field, value: unknown) =>
    SECRET_FIELD.test(field) ? undefined : value,
  );
  return { key, fingerprint: createHash('sha256').update(asked).digest('base64url') };
}

const answeredUnder = statement((db, { key }: { key: string }) =>
  db.from('answeredRequests').select(['fingerprint', 'answer']).where('key', '=', key),
);

/** Runs `work` the first time a key is seen, and gives its result again on every repeat. */
export async function oncePerKey<T>(
  scope: WriteScope,
  { key, fingerprint }: RequestKey,
  work: () => Promise<T>,
): Promise<T> {
  await scope.lock('request', key);
  const [earlier] = await scope.db.rows(answeredUnder, { key });
  if (earlier) {
    if (earlier.fingerprint !== fingerprint)
      throw conflict('key_reused', 'This Idempotency-Key was used for a different request');
    return scope.repeated(earlier.answer.result as T);
  }
  const result = await work();
  await scope.db.insert('answeredRequests', {
    key,
    fingerprint,
    answer: { result },
    createdAt: scope.now,
  });
  return result;
}
