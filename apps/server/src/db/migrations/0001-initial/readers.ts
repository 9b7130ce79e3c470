import type { Schema } from '../../columns';

export async function createReaderTables(schema: Schema): Promise<void> {
  await schema.businessTable('readers', {
    id: 'text',
    centerId: 'centers.id',
    name: 'text',
    host: 'text',
    port: 'integer',
    poiId: 'text',
    environment: 'text',
    rootCertificate: 'text',
    keyIdentifier: 'text',
    keyVersion: 'integer',
    sealedPassphrase: 'text?',
    standIn: 'boolean',
  });
  await schema.index('readers', ['centerId', 'poiId'], { unique: true });
}
