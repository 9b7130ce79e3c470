import type { Schema } from '../../columns';

export async function createBusinessTables(schema: Schema): Promise<void> {
  await schema.table('setupCodes', { codeHash: 'text', createdAt: 'text' }, ['codeHash']);
  await schema.table('businesses', {
    id: 'text',
    name: 'text',
    currency: 'text',
    taxRate: 'real',
    enabled: 'boolean',
  });

  await schema.businessTable('employees', {
    id: 'text',
    authSubject: 'text',
    name: 'text',
    username: 'text',
    passwordHash: 'text',
    role: 'text',
    centerIds: 'json',
    commissionRate: 'real',
    bookable: 'boolean',
    active: 'boolean',
  });
  await schema.index('employees', ['username'], { unique: true });
  await schema.index('employees', ['businessId']);

  await schema.businessTable('centers', {
    id: 'text',
    name: 'text',
    address: 'text',
    timezone: 'text',
    slotMinutes: 'integer',
    defaultProviderId: 'employees.id?',
    requireSignature: 'boolean',
  });
  await schema.index('centers', ['businessId']);

  await schema.businessTable('catalogItems', {
    id: 'text',
    centerId: 'centers.id',
    kind: 'text',
    name: 'text',
    price: 'integer',
    durationMinutes: 'integer?',
    followOnServiceId: 'text?',
    gapMinutes: 'integer',
    termMonths: 'integer?',
    active: 'boolean',
    internal: 'boolean',
  });
  await schema.index('catalogItems', ['centerId']);

  await schema.businessTable('sessions', {
    id: 'text',
    employeeId: 'employees.id',
    salt: 'text',
    accessHash: 'text',
    accessExpiresAt: 'text',
    refreshHash: 'text',
    previousRefreshHash: 'text?',
    lastActiveAt: 'text',
  });
  await schema.index('sessions', ['accessHash'], { unique: true });
  await schema.index('sessions', ['refreshHash'], { unique: true });
  await schema.index('sessions', ['previousRefreshHash']);

  await schema.businessTable(
    'answeredRequests',
    { key: 'text', fingerprint: 'text', answer: 'json', createdAt: 'text' },
    ['businessId', 'key'],
  );
  await schema.businessTable('auditEntries', {
    id: 'text',
    at: 'text',
    employeeId: 'employees.id',
    action: 'text',
    subjectId: 'text',
    detail: 'text',
  });
}
