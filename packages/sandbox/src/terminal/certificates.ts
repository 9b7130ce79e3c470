import { DAY_MS } from '@salon/core/time/calendar';
import { generate } from 'selfsigned';

export interface TerminalCertificates {
  /** What a manager pastes when pairing. */
  root: string;
  cert: string;
  key: string;
}

/** A throwaway root, and a certificate under it that is named as a test terminal's is. */
export async function issueCertificates(poiId: string): Promise<TerminalCertificates> {
  const common = {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - DAY_MS),
  } as const;
  const root = await generate([{ name: 'commonName', value: 'Stand-in terminal root' }], {
    ...common,
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  const own = await generate([{ name: 'commonName', value: `${poiId}.test.terminal.adyen.com` }], {
    ...common,
    ca: { key: root.private, cert: root.cert },
    extensions: [{ name: 'extKeyUsage', serverAuth: true }],
  });
  return { root: root.cert, cert: own.cert, key: own.private };
}
