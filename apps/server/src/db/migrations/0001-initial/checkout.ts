import type { Schema } from '../../columns';

export async function createCheckoutTables(schema: Schema): Promise<void> {
  await schema.businessTable('signatures', {
    id: 'text',
    strokes: 'json',
    imagePath: 'text',
    capturedAt: 'text',
  });
  await createInvoiceTables(schema);
  await createPaymentTables(schema);
  await createSettlementTables(schema);
}

async function createInvoiceTables(schema: Schema): Promise<void> {
  await schema.businessTable('invoices', {
    id: 'text',
    number: 'integer',
    centerId: 'centers.id',
    guestId: 'guests.id?',
    appointmentId: 'appointments.id?',
    visitId: 'text?',
    status: 'text',
    items: 'json',
    billed: 'json',
    currency: 'text',
    taxRate: 'real',
    subtotal: 'integer',
    tax: 'integer',
    tip: 'integer',
    total: 'integer',
    settlementId: 'text?',
    createdBy: 'employees.id',
    createdAt: 'text',
    closedAt: 'text?',
  });
  await schema.index('invoices', ['centerId', 'number'], { unique: true });
  await schema.index('invoices', ['centerId', 'status', 'closedAt']);
  await schema.index('invoices', ['guestId', 'status', 'closedAt', 'id']);
  await schema.index('invoices', ['visitId']);

  await schema.businessTable(
    'invoiceEvents',
    {
      invoiceId: 'invoices.id',
      position: 'integer',
      at: 'text',
      employeeId: 'employees.id?',
      text: 'text',
    },
    ['invoiceId', 'position'],
  );

  await schema.businessTable('receiptSends', {
    id: 'text',
    invoiceId: 'invoices.id',
    channel: 'text',
    recipient: 'text',
    status: 'text',
    failureReason: 'text?',
    attempts: 'integer',
    dueAt: 'text?',
    createdAt: 'text',
  });
  await schema.index('receiptSends', ['invoiceId']);
  await schema.index('receiptSends', ['dueAt']);

  await schema.businessTable('receiptChannels', { channel: 'text', sealed: 'text' }, [
    'businessId',
    'channel',
  ]);
}

async function createPaymentTables(schema: Schema): Promise<void> {
  await schema.businessTable('payments', {
    id: 'text',
    invoiceId: 'invoices.id',
    centerId: 'centers.id',
    position: 'integer',
    method: 'text',
    askedAmount: 'integer',
    amount: 'integer',
    status: 'text',
    tendered: 'integer?',
    change: 'integer?',
    readerId: 'text?',
    providerRef: 'text?',
    entryMode: 'text?',
    cardBrand: 'text?',
    cardLast4: 'text?',
    approvalCode: 'text?',
    receiptLines: 'json',
    signatureRequired: 'boolean',
    signatureId: 'signatures.id?',
    failureReason: 'text?',
    reversal: 'text?',
    reversalFailure: 'text?',
    voidReason: 'text?',
    overdueAt: 'text?',
    settledByHand: 'boolean',
    disagreement: 'text?',
    createdAt: 'text',
    settledAt: 'text?',
  });
  await schema.index('payments', ['invoiceId', 'position'], { unique: true });
  await schema.index('payments', ['centerId', 'settledByHand', 'createdAt']);

  await schema.businessTable('withdrawnPayments', { id: 'text' }, ['id', 'businessId']);
}

async function createSettlementTables(schema: Schema): Promise<void> {
  await schema.businessTable('dayBook', {
    id: 'text',
    centerId: 'centers.id',
    date: 'text',
    invoiceId: 'invoices.id',
    kind: 'text',
    amount: 'integer',
    tax: 'integer',
    tip: 'integer',
  });
  await schema.index('dayBook', ['centerId', 'date']);

  await schema.businessTable('earningLines', {
    id: 'text',
    employeeId: 'employees.id',
    centerId: 'centers.id',
    date: 'text',
    invoiceId: 'invoices.id',
    invoiceItemId: 'text?',
    settlementId: 'text',
    position: 'integer',
    guestId: 'guests.id?',
    kind: 'text',
    amount: 'integer',
    serviceName: 'text?',
    soldFor: 'integer?',
    commissionRate: 'real?',
    reversalReason: 'text?',
    createdAt: 'text',
  });
  await schema.index('earningLines', ['employeeId', 'date']);
  await schema.index('earningLines', ['centerId', 'date']);
  await schema.index('earningLines', ['settlementId']);

  await schema.businessTable('memberships', {
    id: 'text',
    guestId: 'guests.id',
    centerId: 'centers.id',
    catalogItemId: 'catalogItems.id',
    settlementId: 'text',
    name: 'text',
    startDate: 'text',
    endDate: 'text?',
    cancelledAt: 'text?',
    createdAt: 'text',
  });
  await schema.index('memberships', ['guestId']);
  await schema.index('memberships', ['settlementId']);
}
