import type { Schema } from '../../columns';

export async function createFormTables(schema: Schema): Promise<void> {
  await schema.businessTable('formTemplates', {
    id: 'text',
    kind: 'text',
    version: 'integer',
    serviceIds: 'json',
    active: 'boolean',
  });
  await schema.index('formTemplates', ['businessId']);

  await schema.businessTable(
    'formWordings',
    {
      templateId: 'formTemplates.id',
      version: 'integer',
      title: 'text',
      wording: 'text',
      fields: 'json',
    },
    ['templateId', 'version'],
  );

  await schema.businessTable('formSubmissions', {
    id: 'text',
    templateId: 'formTemplates.id',
    templateVersion: 'integer',
    guestId: 'guests.id',
    appointmentId: 'appointments.id?',
    answers: 'json',
    signatureId: 'signatures.id?',
    pdfPath: 'text?',
    signedAt: 'text',
    receivedAt: 'text',
    takenBy: 'employees.id',
  });
  await schema.index('formSubmissions', ['guestId', 'templateId', 'appointmentId', 'businessId']);
}
