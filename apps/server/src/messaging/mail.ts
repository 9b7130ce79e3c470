import type { MailServer } from '@salon/core/contract/receipts';
import type { Transporter } from 'nodemailer';
import { CHECK_TIMEOUT_MS, DeliveryError, SEND_TIMEOUT_MS, type Courier } from './delivery';

function explained(error: unknown): DeliveryError {
  const {
    code,
    responseCode = 0,
    syscall,
  } = error as NodeJS.ErrnoException & { responseCode?: number };
  if (code === 'ETLS' || (code === 'ESOCKET' && !syscall))
    return new DeliveryError('No secure connection to the mail server could be made');
  if (responseCode === 0) return new DeliveryError('The mail server did not answer');
  if (responseCode < 500) return new DeliveryError(`The mail server is busy (${responseCode})`);
  if (code === 'EAUTH' || responseCode === 530)
    return new DeliveryError('The mail server refused the username or password', true);
  const what = code === 'EENVELOPE' ? 'address' : 'message';
  return new DeliveryError(`The mail server refused the ${what} (${responseCode})`, true);
}

export function mailCourier({
  host,
  port,
  security,
  username,
  password,
  from,
}: MailServer): Courier {
  async function connected(
    timeoutMs: number,
    use: (transport: Transporter) => Promise<unknown>,
  ): Promise<void> {
    // Loaded on first use, so that the server starts fast.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      host,
      port,
      secure: security === 'tls',
      requireTLS: security === 'starttls',
      ignoreTLS: security === 'none',
      auth: username ? { user: username, pass: password } : undefined,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    });
    try {
      await use(transport);
    } catch (error) {
      throw explained(error);
    } finally {
      transport.close();
    }
  }

  return {
    check: () => connected(CHECK_TIMEOUT_MS, (transport) => transport.verify()),
    deliver: async ({ id, recipient, sender, subject, text, html }) => {
      await connected(SEND_TIMEOUT_MS, (transport) =>
        transport.sendMail({
          messageId: `<${id}@${from.split('@').at(-1)}>`,
          from: { name: sender, address: from },
          to: { name: '', address: recipient },
          subject,
          text,
          html,
        }),
      );
      return 'sent';
    },
  };
}
