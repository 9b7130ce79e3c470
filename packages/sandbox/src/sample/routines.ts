import type { Shift } from '@salon/core/contract/availability';
import { addDays, weekdayOf, type LocalDate } from '@salon/core/time/calendar';
import { chanceFrom } from '../chance';
import { services, type MenuService } from './menu';
import { providers, type SampleProvider } from './people';

// Who works when, and who comes when. Days are counted from the demo's first run, so that the
// same guests keep their rhythm however long afterwards it is started again.

const REGULARS_EACH = 64;
export const REGULARS = REGULARS_EACH * providers.length;
export const GUESTS = REGULARS + 72;

export interface Wish {
  guestNumber: number;
  service: MenuService;
}

/** Five days in each week. Everyone is in on the day of the first run. */
function workingDays(providerIndex: number): number[] {
  const firstDayOff = 2 + (providerIndex % 4);
  return [0, 1, 2, 3, 4, 5, 6].filter((day) => day !== firstDayOff && day !== firstDayOff + 1);
}

export function shiftsOf(providerIndex: number, firstRun: LocalDate): Shift[] {
  const opens = 9 * 60 + (providerIndex % 3 === 2 ? 30 : 0);
  const lunch = 12 * 60 + 30 + (providerIndex % 3) * 30;
  return workingDays(providerIndex)
    .map((day) => weekdayOf(addDays(firstRun, day)))
    .flatMap((weekday) => [
      { weekday, fromMinute: opens, toMinute: lunch },
      { weekday, fromMinute: lunch + 30, toMinute: opens + 9 * 60 },
    ]);
}

function wishOf(guestNumber: number, { craft }: SampleProvider): Wish {
  const offered = services.filter(({ crafts }) => crafts?.includes(craft));
  return { guestNumber, service: chanceFrom(`service ${guestNumber}`).pick(offered) };
}

/** A provider's regulars, each with the days since their rhythm last brought them in. */
function regularsOf(provider: SampleProvider, day: number): (Wish & { daysSince: number })[] {
  const providerIndex = providers.indexOf(provider);
  return Array.from(
    { length: REGULARS_EACH },
    (_, place) => place * providers.length + providerIndex,
  ).flatMap((guestNumber) => {
    const chance = chanceFrom(`rhythm ${guestNumber}`);
    const weeks = chance.pick([3, 4, 4, 4, 5, 6]);
    const firstDay = -7 * (20 + chance.below(weeks)) + chance.pick(workingDays(providerIndex));
    // Some have drifted away, which gives "Due back" its guests.
    const hasLapsed = chance.percent(10) && day > -30;
    return hasLapsed
      ? []
      : { ...wishOf(guestNumber, provider), daysSince: (day - firstDay) % (weeks * 7) };
  });
}

export function dueOn(provider: SampleProvider, day: number): Wish[] {
  return regularsOf(provider, day).filter(({ daysSince }) => daysSince === 0);
}

/** Those who fill a day up: a new guest, and regulars who come a little early. */
export function extrasOn(provider: SampleProvider, day: number): Wish[] {
  const newcomer =
    REGULARS + ((day * providers.length + providers.indexOf(provider)) % (GUESTS - REGULARS));
  const early = regularsOf(provider, day).filter(({ daysSince }) => daysSince >= 18);
  return [wishOf(newcomer, provider), ...early.sort((a, b) => b.daysSince - a.daysSince)];
}
