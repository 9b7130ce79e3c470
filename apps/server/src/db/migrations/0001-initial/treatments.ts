import type { Schema } from '../../columns';

export async function createTreatmentTables(schema: Schema): Promise<void> {
  await schema.businessTable('treatmentRecords', {
    id: 'appointments.id',
    guestId: 'guests.id',
    noteHtml: 'text',
    noteSavedAt: 'text?',
  });
  await schema.index('treatmentRecords', ['guestId']);

  await schema.businessTable(
    'noteVersions',
    {
      recordId: 'treatmentRecords.id',
      savedAt: 'text',
      authorId: 'employees.id',
      noteHtml: 'text',
    },
    ['recordId', 'savedAt'],
  );

  await schema.businessTable('photos', {
    id: 'text',
    recordId: 'treatmentRecords.id',
    phase: 'text',
    originalPath: 'text',
    annotatedPath: 'text?',
    thumbnailPath: 'text',
    width: 'integer',
    height: 'integer',
    marks: 'json',
    replacesId: 'text?',
    takenAt: 'text',
    takenBy: 'employees.id',
    withdrawal: 'json?',
  });
  await schema.index('photos', ['recordId']);
}
