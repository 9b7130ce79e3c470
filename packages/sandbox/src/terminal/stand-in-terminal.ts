import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { json } from 'node:stream/consumers';
import { protect, unprotect } from '@salon/server/readers/adyen/protection';
import type { Pairing } from '@salon/server/readers/terminal';
import { issueCertificates } from './certificates';
import type { PaymentScript } from './scripts';
import { TerminalCore, type NexoRequest } from './terminal-core';

export interface StandInOptions {
  /** A loopback address. */
  host?: string;
  port?: number;
  poiId?: string;
  /** What a payment does when no script is queued. Left out, it is approved at once. */
  unscripted?: PaymentScript;
}

const REJECTION = {
  SaleToPOIRequest: { EventNotification: { EventToNotify: 'Reject', EventDetails: 'Bad message' } },
};

/** A card terminal that moves no money, behind the TLS and message protection of a real one. */
export class StandInTerminal extends TerminalCore {
  private readonly sockets = new Set<Socket>();
  private pluggedIn = true;

  private constructor(
    private readonly server: Server,
    /** What a manager enters to pair it. */
    readonly pairing: Pairing,
    unscripted?: PaymentScript,
  ) {
    super(unscripted);
    server.on('connection', (socket: Socket) => {
      if (!this.pluggedIn) return void socket.destroy();
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
    });
    server.on('request', (request, response) => {
      this.serve(request, response).catch(() => response.end(JSON.stringify(REJECTION)));
    });
  }

  static async start({
    host = '127.0.0.1',
    port = 0,
    poiId = `StandIn-${randomInt(1e8, 1e9)}`,
    unscripted,
  }: StandInOptions = {}): Promise<StandInTerminal> {
    const { root, cert, key } = await issueCertificates(poiId);
    const server = createServer({ cert, key }).listen(port, host).unref();
    await once(server, 'listening');
    const pairing: Pairing = {
      host,
      port: (server.address() as AddressInfo).port,
      poiId,
      environment: 'test',
      rootCertificate: root,
      keyIdentifier: 'stand-in',
      keyVersion: 1,
      passphrase: randomBytes(18).toString('base64url'),
    };
    return new StandInTerminal(server, pairing, unscripted);
  }

  /** Takes it off the network. It keeps its memory, and a guest can still finish paying. */
  unplug(): void {
    this.pluggedIn = false;
    this.sockets.forEach((socket) => socket.destroy());
  }

  plugIn(): void {
    this.pluggedIn = true;
  }

  async close(): Promise<void> {
    this.unplug();
    await once(this.server.close(), 'close');
  }

  private async serve(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const received = (await json(incoming)) as { SaleToPOIRequest: unknown };
    const plaintext = unprotect(received.SaleToPOIRequest, this.pairing);
    if (!plaintext) return void response.end(JSON.stringify(REJECTION));
    const request = (JSON.parse(plaintext) as { SaleToPOIRequest: NexoRequest }).SaleToPOIRequest;

    const { body, mishap } = await this.react(request);
    if (mishap === 'silence') return;
    if (mishap === 'drop' || mishap === 'missed') return void response.destroy();
    if (!body) return void response.end();
    const MessageHeader = { ...request.MessageHeader, MessageType: 'Response' };
    const plain = JSON.stringify({
      SaleToPOIResponse: { MessageHeader, [`${MessageHeader.MessageCategory}Response`]: body },
    });
    const secured = { SaleToPOIResponse: protect(MessageHeader, plain, this.pairing) };
    response.setHeader('content-type', 'application/json');
    response.end(mishap === 'unprotected' ? plain : JSON.stringify(secured));
  }
}
