import type { Center } from '@salon/core/contract/business';
import { addDays, HOUR_MS, MINUTE_MS, type LocalDate } from '@salon/core/time/calendar';
import { todayIn } from '@/lib/today';
import type { ReadRequest } from './overlay';

const DAYS_AHEAD = 14;

export interface Planned extends ReadRequest {
  /** Once a notice has made it stale, it is fetched again when it is this old. */
  patienceMs: number;
}

/** Ten pages of 200: the most recent guests, for search. */
export const DIRECTORY = { pages: 10, limit: 200 };

export function directoryPage(cursor?: string): Planned {
  return {
    name: 'listRecentGuests',
    input: { query: { limit: DIRECTORY.limit, cursor } },
    patienceMs: HOUR_MS,
  };
}

function dayReads(id: string, date: LocalDate, patienceMs: number): Planned[] {
  const input = { params: { id }, query: { date } };
  const names = [
    'listDayAppointments',
    'listBusyTimes',
    'listDayGuests',
    'listDayTreatments',
  ] as const;
  return names.map((name) => ({ name, input, patienceMs }));
}

/** Who works at a center and when, and what it offers. */
function centerReads(id: string): ReadRequest[] {
  return [
    { name: 'listEmployees', input: {} },
    { name: 'listHours', input: { params: { id } } },
    { name: 'listCatalog', input: { params: { id }, query: { archived: 'include' } } },
    { name: 'listFormTemplates', input: {} },
  ];
}

/** What today's Schedule reads. */
export function firstReads({ id, timezone }: Center): ReadRequest[] {
  const input = { params: { id }, query: { date: todayIn(timezone) } };
  return [
    ...centerReads(id),
    { name: 'listDayAppointments', input },
    { name: 'listBusyTimes', input },
  ];
}

/** What a device needs without a connection, most urgent first. The guest directory follows it. */
export function aheadPlan(centerId: string, today: LocalDate): Planned[] {
  const coming = Array.from({ length: DAYS_AHEAD }, (_, index) => addDays(today, index + 1));
  return [
    ...centerReads(centerId).map((read) => ({ ...read, patienceMs: 0 })),
    { name: 'listCatalog', input: { params: { id: centerId }, query: {} }, patienceMs: 0 },
    // Every changed guest comes to the top of this short list, which keeps the directory current.
    { name: 'listRecentGuests', input: { query: { limit: 100 } }, patienceMs: 0 },
    ...dayReads(centerId, today, 5 * MINUTE_MS),
    ...[...coming, addDays(today, -1)].flatMap((date) => dayReads(centerId, date, 30 * MINUTE_MS)),
  ];
}

/** Such an answer is of no use once it has left the plan. */
export function isOnlyFetchedAhead({ name, input }: ReadRequest): boolean {
  return (
    name === 'listDayGuests' ||
    name === 'listDayTreatments' ||
    (name === 'listRecentGuests' && input.query?.limit === DIRECTORY.limit)
  );
}
