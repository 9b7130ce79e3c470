import type { Appointment } from '@salon/core/contract/appointments';
import { givenName } from '@salon/core/guests/name';
import { holdsSlot } from '@salon/core/scheduling/conflict';
import { DAYTIME, type Diary } from '@salon/core/scheduling/free-times';
import { closedSpansOn, openSpansOn, type ClosedSpan } from '@salon/core/scheduling/hours';
import { byStart, extentOf, later, subtractSpans } from '@salon/core/scheduling/spans';
import { isOpen } from '@salon/core/scheduling/status';
import type { LocalDate } from '@salon/core/time/calendar';
import { instantAt, type Span } from '@salon/core/time/zone';
import { boxOf, type Box, type Geometry } from './grid-geometry';

export interface PlacedCard {
  appointment: Appointment;
  box: Box;
}

/** A stretch of a column that holds no appointment of this center, and why it matters. */
export interface Shade {
  key: string;
  kind: ClosedSpan['kind'] | 'elsewhere' | 'processing';
  label: string;
  box: Box;
}

/** Runs of appointments that overlap. Only a booking that waits for review makes a run of two. */
function overlapRuns(column: readonly Appointment[]): Appointment[][] {
  const runs: Appointment[][] = [];
  let until = '';
  for (const appointment of [...column].sort(byStart)) {
    if (appointment.start >= until) runs.push([]);
    runs.at(-1)?.push(appointment);
    until = later(until, appointment.end);
  }
  return runs;
}

/** Column by column, then by time: the order in which a keyboard or screen reader meets them. */
export function placeCards(geometry: Geometry, day: readonly Appointment[]): PlacedCard[] {
  return geometry.columns
    .flatMap(({ id }) => overlapRuns(day.filter((row) => row.providerId === id && holdsSlot(row))))
    .flatMap((run) =>
      run.flatMap((appointment, lane) => {
        const box = boxOf(geometry, appointment);
        if (!box) return [];
        const width = box.width / run.length;
        return { appointment, box: { ...box, width, left: box.left + lane * width } };
      }),
    );
}

type Stretch = Span & Pick<Shade, 'kind' | 'label'> & { providerId: string };

/** What is still free between a service and its follow-on. */
function processingGaps(day: readonly Appointment[]): Stretch[] {
  return day
    .filter((row) => row.kind === 'follow_on' && isOpen(row))
    .flatMap((followOn) => {
      const lead = day.find(({ id }) => id === followOn.leadId);
      if (!lead) return [];
      const { providerId, guestName } = lead;
      const taken = day.filter((row) => row.providerId === providerId && holdsSlot(row));
      return subtractSpans([{ start: lead.end, end: followOn.start }], taken).map(
        (gap): Stretch => ({
          ...gap,
          providerId,
          kind: 'processing',
          label: `Free while ${givenName(guestName)} processes`,
        }),
      );
    });
}

export function placeShades(
  geometry: Geometry,
  day: readonly Appointment[],
  { hours, busy, grid }: Diary,
): Shade[] {
  const closed = geometry.columns.flatMap(({ id: providerId }) => {
    const own = hours.find((each) => each.providerId === providerId);
    return closedSpansOn(own, geometry.date, grid.timezone).map((span) => ({
      ...span,
      providerId,
    }));
  });
  const here = new Set(day.map(({ id }) => id));
  const elsewhere = busy
    .filter(({ id = '' }) => !here.has(id))
    .map((held): Stretch => ({ ...held, kind: 'elsewhere', label: 'Busy' }));
  return [...closed, ...processingGaps(day), ...elsewhere].flatMap((stretch, index) => {
    const { kind, label } = stretch;
    const box = boxOf(geometry, stretch);
    return box ? { key: `${index}`, kind, label, box } : [];
  });
}

/** The part of a day that is worth showing first: the hours that some providers have set. */
export function workingDay(
  { hours, grid }: Diary,
  providerIds: readonly string[],
  date: LocalDate,
): Span {
  const open = hours
    .filter(({ providerId, shifts }) => shifts && providerIds.includes(providerId))
    .flatMap((own) => openSpansOn(own, date, grid.timezone));
  if (open.length > 0) return extentOf(open);
  return {
    start: instantAt({ date, minute: DAYTIME.fromMinute }, grid.timezone),
    end: instantAt({ date, minute: DAYTIME.toMinute }, grid.timezone),
  };
}
