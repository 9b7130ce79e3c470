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

  await schema.businessTable('terminalRequests', {
    id: 'text',
    kind: 'text',
    paymentId: 'payments.id',
    invoiceNumber: 'integer',
    readerId: 'readers.id',
    serviceId: 'text',
    amount: 'integer',
    currency: 'text',
    state: 'text',
    transaction: 'json?',
    leaseHolder: 'text?',
    arrived: 'boolean',
    stopWanted: 'boolean',
    handOutcome: 'text?',
    createdAt: 'text',
    sendBy: 'text',
    overAt: 'text',
  });
  await schema.index('terminalRequests', ['paymentId']);
  await schema.index('terminalRequests', ['state']);
}
