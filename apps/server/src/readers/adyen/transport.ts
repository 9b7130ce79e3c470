import { request, type RequestOptions } from 'node:https';
import {
  createSecureContext,
  type PeerCertificate,
  type SecureContext,
  type TLSSocket,
} from 'node:tls';
import { Refusal } from '@salon/core/refusal';
import { LRUCache } from 'lru-cache';
import { localAddressOf } from '../local-address';
import type { Delivery, SendOptions } from '../nexo/dialect';
import type { Pairing } from '../terminal';

const LARGEST_REPLY_BYTES = 1024 * 1024;

const NO_ANSWER = 'The reader does not answer. Check that it is on and on the network';
const UNTRUSTED = "The reader's certificate does not match its terminal ID and root certificate";

/** By root certificate. Readers are polled, and parsing it is a good part of each connection. */
const trustIn = new LRUCache<string, SecureContext>({
  max: 1_000,
  memoMethod: (ca) => createSecureContext({ ca }),
});

/** A terminal's certificate names the terminal, since its address changes. */
function identityCheck({ poiId, environment }: Pairing) {
  const names = [poiId, 'legacy-terminal-certificate'].map(
    (name) => `${name}.${environment}.terminal.adyen.com`,
  );
  return (_host: string, { subject }: PeerCertificate): Error | undefined =>
    names.includes(String(subject.CN)) ? undefined : new Error(UNTRUSTED);
}

function exchange(
  address: string,
  pairing: Pairing,
  body: string,
  { connectMs, replyMs, signal, inTime }: SendOptions,
): Promise<Delivery<string>> {
  return new Promise((resolve) => {
    let sent = false;
    const options: RequestOptions & { secureContext: SecureContext } = {
      host: address,
      port: pairing.port,
      path: '/nexo/',
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      secureContext: trustIn.memo(pairing.rootCertificate),
      checkServerIdentity: identityCheck(pairing),
      rejectUnauthorized: true,
      // A reused connection can die unnoticed, which would blur "never sent" into "unknown".
      agent: false,
      signal,
    };
    const call = request(options);
    const finish = (delivery: Delivery<string>): void => {
      clearTimeout(timer);
      call.destroy();
      resolve(delivery);
    };
    const giveUp = (): void => {
      const untrusted = (call.socket as TLSSocket | null)?.authorizationError;
      finish({ sent, problem: untrusted ? UNTRUSTED : NO_ANSWER });
    };
    let timer = setTimeout(giveUp, connectMs);

    call.on('error', giveUp);
    call.on('socket', (socket) =>
      socket.once('secureConnect', () => {
        if (inTime?.() === false) return giveUp();
        sent = true;
        clearTimeout(timer);
        timer = setTimeout(giveUp, replyMs);
        call.end(body);
      }),
    );
    call.on('response', (response) => {
      let reply = '';
      response.setEncoding('utf8');
      response.on('data', (chunk: string) => {
        reply += chunk;
        if (reply.length > LARGEST_REPLY_BYTES) giveUp();
      });
      response.on('error', giveUp);
      response.on('end', () => finish({ reply }));
    });
  });
}

/** One POST on a connection of its own. Nothing is written until the terminal is verified. */
export async function post(
  pairing: Pairing,
  body: string,
  options: SendOptions,
): Promise<Delivery<string>> {
  try {
    return await exchange(await localAddressOf(pairing.host), pairing, body, options);
  } catch (error) {
    if (error instanceof Refusal) return { sent: false, problem: error.message };
    throw error;
  }
}
