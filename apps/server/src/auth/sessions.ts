import { createHmac, randomUUID } from 'node:crypto';
import { IDLE_LIMIT_MS } from '@salon/core/access/session';
import type { Tokens } from '@salon/core/contract/auth';
import { addMinutes, toInstant, type Instant } from '@salon/core/time/calendar';
import type { Database, Writing } from '../db/database';
import type { Answer, Args, PublicCall } from '../http/handler';
import { notEnabled, notSignedIn } from './actor';
import { hashToken, newToken } from './secrets';
import type { SessionRow } from './tables';

const ACCESS_MINUTES = 15;

function storedAs(
  tokens: Tokens,
  now: Instant,
): Pick<SessionRow, 'accessHash' | 'accessExpiresAt' | 'refreshHash'> {
  return {
    accessHash: hashToken(tokens.accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_MINUTES),
    refreshHash: hashToken(tokens.refreshToken),
  };
}

/** The next tokens follow from the last, so a refresh whose reply was lost can be asked again. */
function tokensAfter(refreshToken: string, salt: string): Tokens {
  const derive = (use: string): string =>
    createHmac('sha256', salt).update(`${use} ${refreshToken}`).digest('base64url');
  return { accessToken: derive('access'), refreshToken: derive('refresh') };
}

function findSession(database: Database, refreshToken: string): Promise<SessionRow | undefined> {
  const hash = hashToken(refreshToken);
  return database.queryAcrossBusinesses((db) =>
    db
      .selectFrom('sessions')
      .selectAll()
      .where((is) => is.or([is('refreshHash', '=', hash), is('previousRefreshHash', '=', hash)]))
      .executeTakeFirst(),
  );
}

export async function startSession({ db, now }: Writing, employeeId: string): Promise<Tokens> {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  await db.insert('sessions', {
    ...storedAs(tokens, now),
    id: randomUUID(),
    employeeId,
    salt: newToken(),
    previousRefreshHash: null,
    lastActiveAt: now,
  });
  return tokens;
}

export async function refreshSession(
  { services: { database } }: PublicCall,
  { body }: Args<'refresh'>,
): Promise<Tokens> {
  const session = await findSession(database, body.refreshToken);
  if (!session) throw notSignedIn();
  return database.write(session.businessId, async ({ db, now }) => {
    const lastActiveMs = Date.parse(session.lastActiveAt);
    const employee = await db.find('employees', session.employeeId);
    if (!employee?.active || Date.parse(now) - lastActiveMs > IDLE_LIMIT_MS) throw notSignedIn();
    if (!(await db.business()).enabled) throw notEnabled();
    const tokens = tokensAfter(body.refreshToken, session.salt);
    await db.change('sessions', session.id, {
      ...storedAs(tokens, now),
      previousRefreshHash: hashToken(body.refreshToken),
      lastActiveAt: toInstant(Math.max(lastActiveMs, Date.parse(now) - body.idleSeconds * 1000)),
    });
    return tokens;
  });
}

export async function signOut(
  { services: { database } }: PublicCall,
  { body }: Args<'signOut'>,
): Promise<Answer<'signOut'>> {
  const session = await findSession(database, body.refreshToken);
  if (session)
    await database.write(session.businessId, ({ db }) =>
      db.delete('sessions').where('id', '=', session.id).execute(),
    );
  return { ok: true };
}

export async function endSessions(
  { db }: Writing,
  employeeId: string,
  keptSessionId = '',
): Promise<void> {
  await db
    .delete('sessions')
    .where('employeeId', '=', employeeId)
    .where('id', '!=', keptSessionId)
    .execute();
}
