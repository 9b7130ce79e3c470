import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { MailServer } from '@salon/core/contract/receipts';
import { SMTPServer } from 'smtp-server';

export interface LocalMailServer {
  /** What a manager would enter for it. */
  settings: MailServer;
  /** `raw` is the message as it came over the wire. */
  inbox: { to: string[]; raw: string }[];
  /** An SMTP code that it answers every recipient with, until this is null again. */
  refuseWith: number | null;
  close(): Promise<void>;
}

export interface MailTls {
  security: 'starttls' | 'tls';
  cert: string;
  key: string;
}

/** A real SMTP server on loopback, which keeps what it is sent. With `tls`, it insists on that. */
export async function startMailServer(tls?: MailTls): Promise<LocalMailServer> {
  const login = { username: 'salon', password: 'stand-in mail password' };
  const smtp = new SMTPServer({
    ...(tls
      ? { cert: tls.cert, key: tls.key, secure: tls.security === 'tls' }
      : { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, answer) =>
      username === login.username && password === login.password
        ? answer(null, { user: username })
        : answer(new Error('Wrong login')),
    onRcptTo: (_address, _session, answer) =>
      answer(
        mail.refuseWith ? Object.assign(new Error('No'), { responseCode: mail.refuseWith }) : null,
      ),
    onData: (stream, { envelope }, answer) => {
      text(stream).then((raw) => {
        mail.inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
        answer();
      }, answer);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A client that rejects the certificate hangs up, which it reports as an error of its own.
  smtp.on('error', () => undefined);
  const { address: host, port } = smtp.server.address() as AddressInfo;
  const mail: LocalMailServer = {
    settings: {
      ...login,
      host,
      port,
      security: tls?.security ?? 'none',
      from: 'desk@salon.example',
    },
    inbox: [],
    refuseWith: null,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mail;
}
