import { can } from '@salon/core/access/permissions';
import type { Appointment, Visit } from '@salon/core/contract/appointments';
import { fullName } from '@salon/core/guests/name';
import { notFound } from '@salon/core/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Reading } from '../db/database';
import type { Tables } from '../db/tables';
import { formsDueAmong } from '../forms/forms-due';
import type { ReadScope } from '../http/handler';

export type AppointmentQuery = SelectQueryBuilder<Tables, 'appointments', object>;

/** Selected as blanks, because adding fields to 200 wide rows takes V8 longer than the query. */
const filledInLater = [
  sql<string>`null`.as('guestName'),
  sql<boolean>`null`.as('newGuest'),
  sql<string[]>`null`.as('formsDue'),
] as const;

/** The appointments that a query selects, as the API gives them. */
export async function presentAppointments(
  scope: Reading,
  narrow: (all: AppointmentQuery) => AppointmentQuery,
): Promise<Appointment[]> {
  const rows = await narrow(scope.db.from('appointments'))
    .innerJoin('guests', 'guests.id', 'appointments.guestId')
    .innerJoin('catalogItems', 'catalogItems.id', 'appointments.serviceId')
    .innerJoin('employees', 'employees.id', 'appointments.providerId')
    .selectAll('appointments')
    .select(['guests.firstName', 'guests.lastName', 'guests.lastVisitAt'])
    .select(['catalogItems.name as serviceName', 'employees.name as providerName'])
    .select(filledInLater)
    .execute();
  const formsDue = await formsDueAmong(scope, rows);
  for (const row of rows) {
    row.guestName = fullName(row);
    row.newGuest = row.lastVisitAt === null;
    row.formsDue = formsDue(row);
  }
  return rows;
}

export function inStartOrder(
  query: AppointmentQuery,
  order: 'asc' | 'desc' = 'asc',
): AppointmentQuery {
  return query.orderBy('start', order).orderBy('appointments.id', order);
}

export async function presentAppointment(scope: Reading, id: string): Promise<Appointment> {
  const [appointment] = await presentAppointments(scope, (all) =>
    all.where('appointments.id', '=', id),
  );
  if (!appointment) throw notFound('Appointment');
  return appointment;
}

export async function presentVisit(scope: Reading, id: string): Promise<Visit> {
  const appointments = await presentAppointments(scope, (all) =>
    inStartOrder(all.where('visitId', '=', id)),
  );
  if (appointments.length === 0) throw notFound('Visit');
  return { id, appointments };
}

/** A colleague's appointment shows what, when and with whom, but not what was written on it. */
export function shownTo({ actor }: ReadScope, appointment: Appointment): Appointment {
  return can(actor, 'appointments', [appointment.providerId])
    ? appointment
    : { ...appointment, notes: '', cancelReason: null };
}

export function visitShownTo(scope: ReadScope, { id, appointments }: Visit): Visit {
  return { id, appointments: appointments.map((each) => shownTo(scope, each)) };
}
