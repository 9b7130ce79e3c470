import type { Schema } from '../../columns';

export async function createSchedulingTables(schema: Schema): Promise<void> {
  await schema.businessTable('appointments', {
    id: 'text',
    centerId: 'centers.id',
    guestId: 'guests.id',
    providerId: 'employees.id',
    serviceId: 'catalogItems.id',
    visitId: 'text',
    kind: 'text',
    leadId: 'text?',
    start: 'text',
    end: 'text',
    status: 'text',
    notes: 'text',
    rebookedFromId: 'text?',
    invoiceId: 'text?',
    cancelReason: 'text?',
    returnInWeeks: 'integer?',
    createdAt: 'text',
    checkedInAt: 'text?',
    startedAt: 'text?',
    closedAt: 'text?',
  });
  await schema.index('appointments', ['centerId', 'start']);
  // Holds all that a conflict check or a search for free times reads.
  await schema.index('appointments', ['providerId', 'start', 'id', 'end', 'status', 'businessId']);
  await schema.index('appointments', ['guestId', 'start']);
  await schema.index('appointments', ['visitId']);

  await schema.businessTable(
    'weeklyHours',
    { centerId: 'centers.id', providerId: 'employees.id', shifts: 'json' },
    ['centerId', 'providerId'],
  );
  await schema.businessTable('timeOff', {
    id: 'text',
    providerId: 'employees.id',
    start: 'text',
    end: 'text',
    label: 'text',
  });
  await schema.index('timeOff', ['providerId', 'end']);

  await schema.businessTable(
    'expectedReturns',
    {
      guestId: 'guests.id',
      appointmentId: 'appointments.id',
      centerId: 'centers.id',
      weeks: 'integer',
      basis: 'text',
      dueAt: 'text',
      listedAt: 'text',
    },
    ['guestId'],
  );
  await schema.index('expectedReturns', ['centerId', 'listedAt', 'guestId']);
}
