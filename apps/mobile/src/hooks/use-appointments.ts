import type { Appointment } from '@salon/core/contract/appointments';
import type { Page } from '@salon/core/contract/shapes';
import type { Diary } from '@salon/core/scheduling/free-times';
import type { LocalDate } from '@salon/core/time/calendar';
import { useWorkplace } from '@/context/workplace';
import { withRows } from '@/offline/effect';
import { usePagedRead, useRead, type PagedRead, type Read } from './use-read';

const NONE: never[] = [];

export function useDayAppointments(date: LocalDate): Read<Page<Appointment>> {
  const { center } = useWorkplace();
  return useRead('listDayAppointments', { params: { id: center.id }, query: { date } });
}

/** The appointments that count towards a day. Undefined unless the whole day is known. */
export function countedIn({ data, partial }: Read<Page<Appointment>>): Appointment[] | undefined {
  if (partial) return undefined;
  return data?.items.filter(({ status, kind }) => status !== 'cancelled' && kind !== 'extra_time');
}

/** The appointments linked to one, itself included, by start. */
export function useVisit(appointment: Appointment | undefined): Read<Appointment[]> {
  const visit = useRead('getVisit', appointment ? { params: { id: appointment.visitId } } : null);
  const data = appointment && visit.data && withRows(visit.data.appointments, [appointment]);
  return { ...visit, data };
}

/** A guest's latest appointments, past and future: enough to tell their habits. */
export function useHistoryRead(guestId: string | null | undefined): PagedRead<Page<Appointment>> {
  return usePagedRead(
    'listGuestAppointments',
    guestId ? { params: { id: guestId }, query: {} } : null,
  );
}

/** Empty until it has loaded. */
export function useGuestHistory(guestId: string | null): Appointment[] {
  return useHistoryRead(guestId).data?.items ?? NONE;
}

export interface DayDiary extends Diary {
  /** Until this is `ready`, a time that looks free may not be. */
  status: Read<unknown>['status'];
}

/** When the providers work on a day and when they are taken, waiting changes included. */
export function useDiary(date: LocalDate): DayDiary {
  const { center } = useWorkplace();
  const params = { id: center.id };
  const hours = useRead('listHours', { params }).data?.items ?? NONE;
  const taken = useRead('listBusyTimes', { params, query: { date } });
  // Offline, a device may hold a day's appointments without its busy times.
  const booked = useDayAppointments(date).data?.items ?? NONE;
  const busy = withRows(taken.data?.items ?? NONE, booked);
  return { grid: center, busy, hours, status: taken.status };
}
