import { readFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { createSecureContext, TLSSocket } from 'node:tls';
import proxyAddress from '@fastify/proxy-addr';
import { Refusal } from '@salon/core/refusal';
import { StartupError, type Config } from '../config';

const isLoopback = proxyAddress.compile('loopback');

export function certificateOf({ TLS_CERT, TLS_KEY }: Config): { cert: Buffer; key: Buffer } | null {
  if (!TLS_CERT && !TLS_KEY) return null;
  if (!TLS_CERT || !TLS_KEY) throw new StartupError('TLS_CERT and TLS_KEY must be set together');
  try {
    const certificate = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new StartupError(
      `TLS_CERT and TLS_KEY are not a usable pair: ${(error as Error).message}`,
    );
  }
}

/** Tells the addresses of the proxies whose forwarding headers are believed. */
export function proxyTrust({ TRUST_PROXY }: Config): (address: string, hop: number) => boolean {
  try {
    return proxyAddress.compile(TRUST_PROXY?.split(',').map((address) => address.trim()) ?? []);
  } catch (error) {
    throw new StartupError(
      `TRUST_PROXY must list the addresses of your proxy: ${(error as Error).message}`,
    );
  }
}

export function assertNoClearText({ HOST, TLS_CERT, TRUST_PROXY }: Config): void {
  if (TLS_CERT || TRUST_PROXY || HOST === 'localhost' || isLoopback(HOST, 0)) return;
  throw new StartupError(
    `HOST=${HOST} would serve guests' data in clear text. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an https proxy`,
  );
}

/** Refuses a request that has crossed a network unencrypted: round the proxy, or on its way there. */
export function clearTextGuard(config: Config): (request: IncomingMessage) => Refusal | null {
  const isProxy = proxyTrust(config);
  return ({ socket, headers }) => {
    const address = socket.remoteAddress ?? '';
    const forwarded = headers['x-forwarded-proto'];
    const isSafe =
      forwarded && isProxy(address, 0)
        ? /(^|,\s*)(https|wss)$/.test(String(forwarded))
        : socket instanceof TLSSocket || isLoopback(address, 0);
    return isSafe ? null : new Refusal(403, 'https_required', 'Open this address with https://');
  };
}
