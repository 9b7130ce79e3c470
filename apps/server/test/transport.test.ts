import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:https';
import path from 'node:path';
import { scratchStorage } from '@salon/sandbox/scratch-storage';
import { issueCertificates } from '@salon/sandbox/terminal/certificates';
import { startTestServer } from '@salon/sandbox/test-server';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../src/config';
import { clearTextGuard } from '../src/http/secure-transport';

async function serverWith(environment) {
  const server = await startTestServer({}, environment);
  onTestFinished(() => server.close());
  return server;
}

it('serves https from a certificate and key, with security headers', async () => {
  const { environment, remove } = await scratchStorage('');
  onTestFinished(remove);
  const { root, cert, key } = await issueCertificates('desk');
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) =>
    path.join(environment.DATA_DIR, name),
  );
  writeFileSync(TLS_CERT, cert);
  writeFileSync(TLS_KEY, key);
  const { url } = await serverWith({ TLS_CERT, TLS_KEY });

  const [response] = await once(
    get(`${url}/health`, { ca: root, servername: 'desk.test.terminal.adyen.com', agent: false }),
    'response',
  );
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(response.headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.any(String),
    'x-content-type-options': 'nosniff',
  });
});

it('behind a proxy, refuses what reached the proxy in clear text', async () => {
  const { url } = await serverWith({ TRUST_PROXY: '127.0.0.1' });
  const statusFor = async (protocol) =>
    (await fetch(`${url}/health`, { headers: { 'x-forwarded-proto': protocol } })).status;
  expect([await statusFor('https'), await statusFor('http')]).toEqual([200, 403]);
});

it('refuses a caller who goes round the proxy, whatever it claims', () => {
  const guard = clearTextGuard(readConfig({ TRUST_PROXY: '192.0.2.1' }));
  const from = (remoteAddress) =>
    guard({ socket: { remoteAddress }, headers: { 'x-forwarded-proto': 'https' } });
  expect(from('192.0.2.1')).toBeNull();
  expect(from('192.0.2.9')).toMatchObject({ status: 403, code: 'https_required' });
});
