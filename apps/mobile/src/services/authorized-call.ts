import type { Tokens } from '@salon/core/contract/auth';
import { routes } from '@salon/core/contract/routes';
import { Refusal } from '@salon/core/refusal';
import { hasStatus } from './errors';
import type { Call } from './transport';

export interface TokenHolder {
  tokens(): Tokens | null;
  renewed(tokens: Tokens): Promise<void>;
  /** The server has ended the session. A network failure never does. */
  ended(reason: Refusal): void;
  idleSeconds(): number;
}

const signedOut = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in again');

/** Adds the bearer token to each call. Calls that meet an expired token share one refresh. */
export function authorizedCall(send: Call, holder: TokenHolder): Call {
  let refreshing: Promise<void> | undefined;

  async function refresh(old: Tokens): Promise<void> {
    const body = { refreshToken: old.refreshToken, idleSeconds: holder.idleSeconds() };
    try {
      const tokens = (await send('refresh', { body })) as Tokens;
      if (holder.tokens() === old) await holder.renewed(tokens);
    } catch (error) {
      if (!hasStatus(error, 401, 403)) throw error;
      if (holder.tokens() === old) holder.ended(error);
      throw signedOut();
    }
  }

  return async (name, input, options) => {
    if (routes[name].access === 'public') return send(name, input, options);
    const attempt = async (tokens: Tokens | null): Promise<unknown> => {
      if (!tokens) throw signedOut();
      const headers = { ...options?.headers, Authorization: `Bearer ${tokens.accessToken}` };
      return send(name, input, { ...options, headers });
    };
    const used = holder.tokens();
    try {
      return await attempt(used);
    } catch (error) {
      // A disabled business is settled by the refresh too, which ends the session.
      const stale =
        hasStatus(error, 401) || (hasStatus(error, 403) && error.code === 'not_enabled');
      if (!used || !stale) throw error;
      if (holder.tokens() === used) {
        await (refreshing ??= refresh(used).finally(() => (refreshing = undefined)));
      }
      return attempt(holder.tokens());
    }
  };
}
