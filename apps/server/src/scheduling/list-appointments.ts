import { assertCan, reachOf } from '@salon/core/access/permissions';
import type { Appointment, Visit } from '@salon/core/contract/appointments';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { byStart, extentOf } from '@salon/core/scheduling/spans';
import type { LocalDate } from '@salon/core/time/calendar';
import { daySpan, localDateOf, type Span } from '@salon/core/time/zone';
import { centersOf, getOwnCenter } from '../business/centers';
import { statement, type BusinessQueries } from '../db/business-queries';
import type { Reading } from '../db/database';
import { pageFrom, pastCursor } from '../db/paging';
import { getEmployee } from '../employees/employees';
import { getGuest } from '../guests/guests';
import type { Args, ReadScope } from '../http/handler';
import { during, windowOf, type Window } from './diary';
import {
  inStartOrder,
  presentAppointment,
  presentAppointments,
  presentVisit,
  selectAppointments,
  shownTo,
  visitShownTo,
  type AppointmentQuery,
} from './present';
import { assertMaySeeVisit, assertOwn } from './visits';

const LAST_DATE = '2199-12-31';

/** A local day, by default today. */
export function dayAt({ now }: Reading, zone: string, date?: LocalDate): Span {
  return daySpan(date ?? localDateOf(now, zone), zone);
}

type Day = Window & { centerId: string; providerId: string };

function atCenter(db: BusinessQueries, day: Day): AppointmentQuery {
  return during(db.from('appointments'), day).where('appointments.centerId', '=', day.centerId);
}

const wholeDay = statement((db, day: Day) => selectAppointments(atCenter(db, day)));

const ownDay = statement((db, day: Day) =>
  selectAppointments(atCenter(db, day).where('providerId', '=', day.providerId)),
);

export async function listDayAppointments(
  scope: ReadScope,
  { params, query }: Args<'listDayAppointments'>,
): Promise<Page<Appointment>> {
  const { actor } = scope;
  const center = await getOwnCenter(scope, params.id);
  const day = dayAt(scope, center.timezone, query.date);
  const seesAll = reachOf(actor, 'appointments') === 'all';
  const values = { ...windowOf(day), centerId: center.id, providerId: actor.id };
  const rows = await scope.db.rows(seesAll ? wholeDay : ownDay, values);
  // Sorted here, as the database would copy each wide row to do it.
  rows.sort((a, b) => byStart(a, b) || (a.id < b.id ? -1 : 1));
  return wholePage(await presentAppointments(scope, rows));
}

async function pageByStart(
  scope: ReadScope,
  { cursor, limit }: Args<'listGuestAppointments'>['query'],
  order: 'asc' | 'desc',
  narrow: (all: AppointmentQuery) => AppointmentQuery,
): Promise<Page<Appointment>> {
  const rows = await selectAppointments(
    inStartOrder(narrow(scope.db.from('appointments')), order)
      .where(pastCursor(cursor, ['start', 'appointments.id'], order))
      .limit(limit + 1),
  ).execute();
  const shown = (await presentAppointments(scope, rows)).map((row) => shownTo(scope, row));
  return pageFrom(shown, limit, ({ start, id }) => [start, id]);
}

export async function listGuestAppointments(
  scope: ReadScope,
  { params, query }: Args<'listGuestAppointments'>,
): Promise<Page<Appointment>> {
  await getGuest(scope, params.id);
  return pageByStart(scope, query, 'desc', (all) => all.where('guestId', '=', params.id));
}

/** Only at the caller's centers, each of which reads the dates by its own clock. */
export async function listProviderAppointments(
  scope: ReadScope,
  { params, query }: Args<'listProviderAppointments'>,
): Promise<Page<Appointment>> {
  await getEmployee(scope, params.id);
  assertCan(scope.actor, 'appointments', [params.id]);
  const ranges = (await centersOf(scope))
    .filter(({ id }) => scope.actor.centerIds.includes(id))
    .map(({ id, timezone }) => ({
      centerId: id,
      start: dayAt(scope, timezone, query.from).start,
      end: daySpan(query.to ?? LAST_DATE, timezone).end,
    }));
  if (ranges.length === 0) return wholePage([]);
  const whole = extentOf(ranges);
  return pageByStart(scope, query, 'asc', (all) =>
    all
      .where('providerId', '=', params.id)
      .where('start', '>=', whole.start)
      .where('start', '<', whole.end)
      .where(({ or, and, eb }) =>
        or(
          ranges.map(({ centerId, start, end }) =>
            and([
              // A `like` on a plain id is equality, but does not draw SQLite to the center's index.
              eb('appointments.centerId', 'like', centerId),
              eb('start', '>=', start),
              eb('start', '<', end),
            ]),
          ),
        ),
      ),
  );
}

export async function getAppointment(
  scope: ReadScope,
  { params }: Args<'getAppointment'>,
): Promise<Appointment> {
  const appointment = await presentAppointment(scope, params.id);
  assertOwn(scope, appointment);
  return appointment;
}

export async function getVisit(scope: ReadScope, { params }: Args<'getVisit'>): Promise<Visit> {
  const visit = await presentVisit(scope, params.id);
  assertMaySeeVisit(scope, visit.appointments);
  return visitShownTo(scope, visit);
}
