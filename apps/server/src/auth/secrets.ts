import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { oneAtATime } from '../one-at-a-time';

export function newToken(): string {
  return randomBytes(24).toString('base64url');
}

/** Tokens are random, so a fast hash is enough to make a stolen database useless for them. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** OWASP's setting with the most memory. A block this large goes back to the system after use. */
const ARGON2_COST = { memoryCost: 47_104, timeCost: 1 };
const inTurn = oneAtATime();

// Keyboards differ in how they compose an accented letter, so passwords are normalised.

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize('NFKC'), ARGON2_COST));
}

/** Takes as long for an unknown user as for a known one. */
export async function passwordMatches(
  password: string,
  storedHash: string | undefined,
): Promise<boolean> {
  if (storedHash) return inTurn(() => verify(storedHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
