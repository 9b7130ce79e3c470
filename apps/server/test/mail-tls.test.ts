import { startMailServer } from '@salon/sandbox/mail-server';
import { generate } from 'selfsigned';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { mailCourier } from '../src/messaging/mail';

const trusted = vi.hoisted(() => []);

// Does what NODE_EXTRA_CA_CERTS does, which a running process cannot set.
vi.mock('nodemailer', async (original) => {
  const { createTransport } = await original();
  return {
    createTransport: (options) =>
      createTransport({ ...options, tls: { ...options.tls, ca: trusted } }),
  };
});

const message = {
  id: 'one',
  recipient: 'zoe@example.com',
  sender: 'Test Salon',
  subject: 'Receipt #1',
  text: 'Total: $55.00',
  html: '<p>Total: $55.00</p>',
};

describe.each(['starttls', 'tls'])('mail over %s', (security) => {
  async function mailServer(ip) {
    const { cert, private: key } = await generate([{ name: 'commonName', value: 'Mail' }], {
      keyType: 'ec',
      algorithm: 'sha256',
      notBeforeDate: new Date(0),
      notAfterDate: new Date('2049-01-01'),
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip }] }],
    });
    trusted.splice(0, Infinity, cert);
    const mail = await startMailServer({ security, cert, key });
    onTestFinished(() => mail.close());
    return { inbox: mail.inbox, send: () => mailCourier(mail.settings).deliver(message) };
  }

  test('is delivered', async () => {
    const { inbox, send } = await mailServer('127.0.0.1');
    expect(await send()).toBe('sent');
    expect(inbox).toMatchObject([{ raw: expect.stringContaining('Total: $55.00') }]);
  });

  test('is kept from a server whose certificate is unknown, or names another host', async () => {
    const unknown = await mailServer('127.0.0.1');
    const misnamed = await mailServer('127.0.0.2');
    for (const { inbox, send } of [unknown, misnamed]) {
      await expect(send()).rejects.toThrow('No secure connection');
      expect(inbox).toEqual([]);
    }
  });
});
