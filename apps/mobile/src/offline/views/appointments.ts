import type { Appointment } from '@salon/core/contract/appointments';
import { can } from '@salon/core/access/permissions';
import { daySpan, localDateOf } from '@salon/core/time/zone';
import { todayIn } from '@/lib/today';
import { ascending, descending, listOf, one, type Profile, type Views } from '../view';

const byStart = ascending((appointment: Appointment) => appointment.start);

function zoneOf({ centers }: Profile, centerId: string): string {
  return centers.find((center) => center.id === centerId)?.timezone ?? 'UTC';
}

function onDay(zone: string, date = todayIn(zone)): (appointment: Appointment) => boolean {
  const day = daySpan(date, zone);
  return ({ start, end }) => start < day.end && end > day.start;
}

export const appointmentViews: Views = {
  getAppointment: one('appointment'),
  listDayAppointments: listOf('appointment', {
    belongs: ({ params, query }, profile) => {
      const isOnDay = onDay(zoneOf(profile, params.id), query.date);
      return (row) =>
        row.centerId === params.id &&
        isOnDay(row) &&
        can(profile.employee, 'appointments', [row.providerId]);
    },
    order: byStart,
    showsUnsent: true,
  }),
  listBusyTimes: listOf('appointment', {
    belongs: ({ params, query }, profile) => {
      const isOnDay = onDay(zoneOf(profile, params.id), query.date);
      return (row) => row.status !== 'cancelled' && isOnDay(row);
    },
    order: byStart,
    abridged: true,
  }),
  listGuestAppointments: listOf('appointment', {
    belongs:
      ({ params }) =>
      (row) =>
        row.guestId === params.id,
    order: descending((row) => row.start),
    answerOffline: true,
  }),
  listProviderAppointments: listOf('appointment', {
    belongs:
      ({ params, query }, profile) =>
      (row) => {
        if (row.providerId !== params.id) return false;
        const zone = zoneOf(profile, row.centerId);
        const date = localDateOf(row.start, zone);
        return date >= (query.from ?? todayIn(zone)) && date <= (query.to ?? date);
      },
    order: byStart,
    answerOffline: true,
  }),
  getVisit: listOf('appointment', {
    field: 'appointments',
    belongs:
      ({ params }) =>
      (row) =>
        row.visitId === params.id,
    order: byStart,
    answerOffline: true,
  }),
};
