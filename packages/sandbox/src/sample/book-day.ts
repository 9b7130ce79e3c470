import type { Center } from '@salon/core/contract/business';
import { overlaps } from '@salon/core/scheduling/spans';
import { addMinutes, daysBetween, weekdayOf, type LocalDate } from '@salon/core/time/calendar';
import { instantAt, type Span } from '@salon/core/time/zone';
import { chanceFrom } from '../chance';
import type { Act } from '../in-process';
import { services, type MenuService } from './menu';
import { employeeId, itemId } from './open-salon';
import { providers, sampleGuest, type SampleProvider } from './people';
import { dueOn, extrasOn, shiftsOf, type Wish } from './routines';

export interface SampleDay {
  center: Center;
  date: LocalDate;
  today: LocalDate;
  firstRun: LocalDate;
}

const GUESTS_ON_A_FULL_DAY = 7;
const NOTES = [
  'Running to a wedding afterwards',
  'Wants to talk about a change',
  'A birthday gift',
  'First time with us this year',
];

function lengthOf({ minutes, followOn }: MenuService, slotMinutes: number): number {
  if (!followOn) return minutes;
  const finish = services.find(({ name }) => name === followOn.name)?.minutes ?? 0;
  return Math.ceil((minutes + followOn.gapMinutes) / slotMinutes) * slotMinutes + finish;
}

function wishesOn(provider: SampleProvider, { date, today, firstRun }: SampleDay): Wish[] {
  const day = daysBetween(firstRun, date);
  const due = dueOn(provider, day);
  if (date === today) return [...due, ...extrasOn(provider, day)].slice(0, GUESTS_ON_A_FULL_DAY);
  return date < today
    ? due
    : due.filter(({ guestNumber }) => chanceFrom(`ahead ${guestNumber}`).percent(75));
}

/** Every start on the grid at which a visit fits inside one shift. */
function spansFor(
  provider: SampleProvider,
  minutes: number,
  { center, date, firstRun }: SampleDay,
): Span[] {
  const shifts = shiftsOf(providers.indexOf(provider), firstRun).filter(
    ({ weekday }) => weekday === weekdayOf(date),
  );
  return Array.from(
    { length: (24 * 60) / center.slotMinutes },
    (_, slot) => slot * center.slotMinutes,
  )
    .filter((minute) =>
      shifts.some(
        ({ fromMinute, toMinute }) => minute >= fromMinute && minute + minutes <= toMinute,
      ),
    )
    .map((minute) => instantAt({ date, minute }, center.timezone))
    .map((start) => ({ start, end: addMinutes(start, minutes) }));
}

/** Books a provider's guests for a day, around whatever is in the book already. */
export async function bookDay(act: Act, provider: SampleProvider, day: SampleDay): Promise<void> {
  const { center, date } = day;
  const providerId = employeeId(provider.username);
  const { items } = await act('listDayAppointments', { params: center, query: { date } });
  const taken: Span[] = items.filter((appointment) => appointment.providerId === providerId);
  const chance = chanceFrom(`book ${providerId} ${date}`);

  for (const { guestNumber, service } of wishesOn(provider, day)) {
    const guestId = sampleGuest(guestNumber).id;
    const free = spansFor(provider, lengthOf(service, center.slotMinutes), day).filter(
      (span) => !taken.some((other) => overlaps(span, other)),
    );
    // Today is packed from the morning on, with a breath here and there.
    const span =
      date === day.today
        ? (free[chance.pick([0, 0, 1])] ?? free[0])
        : free[chance.below(free.length || 1)];
    if (!span || items.some((appointment) => appointment.guestId === guestId)) continue;
    taken.push(span);
    await act('createAppointment', {
      body: {
        centerId: center.id,
        guestId,
        providerId,
        serviceId: itemId(center.id, service.name),
        start: span.start,
        notes: chance.percent(10) ? chance.pick(NOTES) : '',
      },
    });
  }
}
