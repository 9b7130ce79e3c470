import { can } from '@salon/core/access/permissions';
import type { Appointment, Visit } from '@salon/core/contract/appointments';
import { fullName, type Named } from '@salon/core/guests/name';
import { notFound } from '@salon/core/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import { statement, type Query } from '../db/business-queries';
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

type NamedRow = Appointment & Named & { lastVisitAt: string | null };

/** Whole rows of the appointments that a query picks, each with its names. */
export function selectAppointments(picked: AppointmentQuery): Query<NamedRow> {
  return picked
    .innerJoin('guests', 'guests.id', 'appointments.guestId')
    .innerJoin('catalogItems', 'catalogItems.id', 'appointments.serviceId')
    .innerJoin('employees', 'employees.id', 'appointments.providerId')
    .selectAll('appointments')
    .select(['guests.firstName', 'guests.lastName', 'guests.lastVisitAt'])
    .select(['catalogItems.name as serviceName', 'employees.name as providerName'])
    .select(filledInLater);
}

/** Rows of `selectAppointments`, as the API gives them. */
export async function presentAppointments(
  scope: Reading,
  rows: NamedRow[],
): Promise<Appointment[]> {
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

const appointmentById = statement((db, { id }: { id: string }) =>
  selectAppointments(db.from('appointments').where('appointments.id', '=', id)),
);

export async function presentAppointment(scope: Reading, id: string): Promise<Appointment> {
  const [appointment] = await presentAppointments(
    scope,
    await scope.db.rows(appointmentById, { id }),
  );
  if (!appointment) throw notFound('Appointment');
  return appointment;
}

const visitById = statement((db, { id }: { id: string }) =>
  selectAppointments(inStartOrder(db.from('appointments').where('visitId', '=', id))),
);

export async function presentVisit(scope: Reading, id: string): Promise<Visit> {
  const appointments = await presentAppointments(scope, await scope.db.rows(visitById, { id }));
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
