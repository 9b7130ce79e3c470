import { X509Certificate } from 'node:crypto';
import type { Reader, readerRoutes } from '@salon/core/contract/readers';
import { malformed } from '@salon/core/refusal';
import { getOwnCenter } from '../business/centers';
import type { Call, Handlers } from '../http/handler';
import { localAddressOf, parseEndpoint } from './local-address';
import { occupiedReaders } from './payments/requests';
import { getReader, pairedReaders, pairReader, unpairReader } from './readers';
import type { ReaderRow } from './tables';

/** Restores the line breaks that a one-line field drops from a pasted certificate. */
function tidyCertificates(pasted: string): string {
  const blocks = pasted.matchAll(/-----BEGIN CERTIFICATE-----([^-]+)-----END CERTIFICATE-----/g);
  try {
    const tidy = [...blocks].map(([, der = '']) => new X509Certificate(Buffer.from(der, 'base64')));
    if (tidy.length > 0) return tidy.join('');
  } catch {
    // Answered below, like text that holds no certificate at all.
  }
  throw malformed('rootCertificate: Paste the whole certificate, from BEGIN to END CERTIFICATE');
}

async function withStatus(call: Call, reader: ReaderRow): Promise<Reader> {
  const { id, centerId, name, poiId, standIn } = reader;
  const health = await call.services.readers.monitor.glance(reader);
  const busy = health.busy || (await call.read(occupiedReaders)).has(id);
  return { id, centerId, name, poiId, standIn, ...health, busy };
}

export const readerHandlers: Handlers<typeof readerRoutes> = {
  async getReaderStatus(call, { query: { centerId } }) {
    const paired = await call.read(async (scope) => {
      if (centerId) await getOwnCenter(scope, centerId);
      return pairedReaders(scope, centerId ? [centerId] : scope.actor.centerIds);
    });
    const readers = await Promise.all(paired.map((reader) => withStatus(call, reader)));
    return { connected: readers.some(({ connected }) => connected), readers };
  },

  async addReader(call, { body: { passphrase, ...fields } }) {
    await call.read((scope) => getOwnCenter(scope, fields.centerId));
    const settings = {
      ...fields,
      ...parseEndpoint(fields.host, fields.port),
      rootCertificate: tidyCertificates(fields.rootCertificate),
      sealedPassphrase: call.services.vault.seal(passphrase),
      standIn: false,
    };
    await localAddressOf(settings.host);
    const id = await call.write((scope) => pairReader(scope, settings));
    return withStatus(call, await call.read((scope) => getReader(scope, id)));
  },

  async removeReader(call, { params }) {
    await call.write((scope) => unpairReader(scope, params.id));
    call.services.readers.monitor.forget(params.id);
    return { ok: true };
  },
};
