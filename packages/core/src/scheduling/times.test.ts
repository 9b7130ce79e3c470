import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMinutes } from '../time/calendar';
import { formatTime } from '../time/display';
import { daySpan, instantAt, wallTimeOf } from '../time/zone';
import { findConflict } from './conflict';
import { firstFreeStarts, openingsIn } from './free-times';
import { isOnGrid, slotsOn, snapDown, snapNearest, snapUp } from './grid';
import { closedSpansOn, hoursWarning } from './hours';
import { layOutVisit } from './layout';
import { planMove } from './move';
import { rebookOptions, searchRange, weeksLater } from './rebook-options';

const timezone = 'America/New_York';
const grid = { timezone, slotMinutes: 15 };
const at = (hour, minute = 0, date = '2027-02-23') =>
  instantAt({ date, minute: hour * 60 + minute }, timezone);
const clock = ({ start }) => formatTime(start, timezone);

const awkwardDay = fc.constantFrom(
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/St_Johns', '2027-11-07'],
  ['America/Santiago', '2027-04-03'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-04-04'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Asia/Kathmandu', '2027-05-02'],
  ['Asia/Kolkata', '2027-05-02'],
);
const awkward = fc
  .tuple(awkwardDay, fc.constantFrom(10, 15, 20, 30))
  .map(([[timezone, date], slotMinutes]) => ({
    date,
    grid: { timezone, slotMinutes },
    day: daySpan(date, timezone),
  }));

describe('the grid', { timeout: 120_000 }, () => {
  test.each(['America/New_York', 'Asia/Kathmandu', 'Asia/Kolkata'])(
    '20-minute slots in %s start at :00, :20 and :40',
    (timezone) => {
      const slots = slotsOn('2027-02-23', { timezone, slotMinutes: 20 });
      expect(slots).toHaveLength(72);
      expect(new Set(slots.map((slot) => wallTimeOf(slot, timezone).minute % 60))).toEqual(
        new Set([0, 20, 40]),
      );
    },
  );

  test('a day is as long as its clocks make it', () => {
    expect(slotsOn('2027-03-14', grid)).toHaveLength(23 * 4);
    expect(slotsOn('2027-11-07', grid)).toHaveLength(25 * 4);
  });

  test('snapping finds the neighbouring slots, and skips none', () => {
    fc.assert(
      fc.property(
        awkward,
        fc.integer({ min: 0, max: 6 * 3600 }),
        ({ date, grid, day }, seconds) => {
          const moment = addMinutes(day.start, seconds / 60);
          const slots = slotsOn(date, grid);
          const everyMinute = Array.from({ length: 420 }, (_, n) => addMinutes(day.start, n));
          expect(slots).toEqual(
            expect.arrayContaining(everyMinute.filter((each) => isOnGrid(each, grid))),
          );
          expect(snapUp(moment, grid)).toBe(slots.find((slot) => slot >= moment));
          expect(snapDown(moment, grid)).toBe(slots.findLast((slot) => slot <= moment));
          expect(isOnGrid(snapNearest(moment, grid), grid)).toBe(true);
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('hours', () => {
  const hours = {
    shifts: [
      { weekday: 1, fromMinute: 540, toMinute: 720 },
      { weekday: 1, fromMinute: 780, toMinute: 1020 },
    ],
    timeOff: [{ start: at(15), end: at(16), label: 'Dentist' }],
  };

  test('shade time off, breaks and the rest of the day; unset, nothing', () => {
    expect(
      closedSpansOn(hours, '2027-02-23', timezone).map((span) => `${clock(span)} ${span.label}`),
    ).toEqual(['3:00 PM Dentist', '12:00 AM Not working', '12:00 PM Break', '5:00 PM Not working']);
    expect(closedSpansOn(undefined, '2027-02-23', timezone)).toEqual([]);
  });

  test.each([
    [11, null],
    [12, 'Ana is on a break then'],
    [15, 'Ana has time off then'],
    [17, 'Ana is not working then'],
  ])('an hour from %i warns: %s', (hour, warning) => {
    expect(hoursWarning('Ana', hours, { start: at(hour), end: at(hour + 1) }, timezone)).toBe(
      warning,
    );
  });
});

describe('moving', () => {
  const row = (id, kind, leadId, providerId, start, minutes) => ({
    id,
    kind,
    leadId,
    providerId,
    start,
    end: addMinutes(start, minutes),
    status: 'booked',
  });
  const visit = [
    row('cut', 'service', null, 'ana', at(10), 45),
    row('nails', 'service', null, 'ben', at(10, 45), 45),
    row('extra', 'extra_time', 'nails', 'ben', at(11, 30), 10),
    row('dry', 'service', null, 'ana', at(11, 45), 15),
  ];
  const moved = (...args) =>
    planMove(visit, ...args).map((each) => `${each.id} ${each.providerId} ${clock(each)}`);

  test('shifts the visit, and changes the provider only where it was the same', () => {
    expect(moved(visit[0], { start: at(14), providerId: 'cy' }, grid)).toEqual([
      'cut cy 2:00 PM',
      'nails ben 2:45 PM',
      'extra ben 3:30 PM',
      'dry cy 3:45 PM',
    ]);
    expect(moved(visit[1], { start: at(9), providerId: 'cy' }, grid, 'service')).toEqual([
      'nails cy 9:00 AM',
      'extra cy 9:45 AM',
    ]);
  });

  test('onto a coarser grid keeps the services on it and in order', () => {
    expect(
      moved(visit[0], { start: at(14), providerId: 'ana' }, { timezone, slotMinutes: 30 }),
    ).toEqual(['cut ana 2:00 PM', 'nails ben 3:00 PM', 'extra ben 3:45 PM', 'dry ana 4:00 PM']);
  });
});

describe('free times', { timeout: 120_000 }, () => {
  const provider = fc.constantFrom('ana', 'ben');
  const work = {
    serviceId: fc.constant('s'),
    providerId: provider,
    minutes: fc.integer({ min: 5, max: 120 }),
  };
  const followOn = fc.option(fc.record({ ...work, gapMinutes: fc.nat(60) }), { nil: undefined });
  const visit = fc.array(fc.record({ ...work, followOn }), { minLength: 1, maxLength: 3 });
  const taken = fc.array(
    fc.tuple(provider, fc.integer({ min: -120, max: 2000 }), fc.integer({ min: 5, max: 90 })),
    { maxLength: 10 },
  );
  const diaryOf = ({ grid, day }, busy) => ({
    grid,
    hours: [],
    busy: busy.map(([providerId, from, minutes]) => ({
      providerId,
      start: addMinutes(day.start, from),
      end: addMinutes(day.start, from + minutes),
    })),
  });

  test('are exactly the slots at which the whole visit can be booked', () => {
    fc.assert(
      fc.property(awkward, visit, taken, (place, steps, busy) => {
        const diary = diaryOf(place, busy);
        const bookable = slotsOn(place.date, place.grid).filter((slot) => {
          const placements = layOutVisit(steps, slot, place.grid);
          expect(placements.every(({ start }) => isOnGrid(start, place.grid))).toBe(true);
          return !findConflict(placements, diary.busy);
        });
        expect(openingsIn(diary, steps, place.day).map(({ start }) => start)).toEqual(bookable);
      }),
      { seed: 2, numRuns: 200 },
    );
  });

  test('are none for a visit that needs its provider in two places at once', () => {
    const step = { serviceId: 's', providerId: 'ana', minutes: 60 };
    const plans = ['ana', 'ben'].map((providerId) => [
      { ...step, providerId },
      { ...step, alongsideAtMinute: 0 },
    ]);
    expect(
      firstFreeStarts({ grid, busy: [], hours: [] }, plans, { start: at(9), end: at(20) }, 1),
    ).toEqual([{ start: at(9), providerId: 'ben' }]);
  });

  test('rebooking offers three different free times, none in the past', () => {
    fc.assert(
      fc.property(
        awkward,
        visit,
        taken,
        fc.nat(1400),
        fc.nat(1400),
        (place, steps, busy, wanted, passed) => {
          const diary = diaryOf(place, busy);
          const search = {
            target: addMinutes(place.day.start, wanted),
            now: addMinutes(place.day.start, passed),
            days: 3,
          };
          const free = openingsIn(diary, steps, searchRange(search, place.grid.timezone));
          const starts = new Set(rebookOptions(diary, steps, search).map(({ start }) => start));
          expect(free.filter(({ start }) => starts.has(start) && start >= search.now)).toHaveLength(
            3,
          );
        },
      ),
      { seed: 3, numRuns: 80 },
    );
  });

  test('rebooking passes over a nearer time that would leave a useless gap', () => {
    const busy = [
      { providerId: 'ana', start: at(8), end: at(9, 30) },
      { providerId: 'ana', start: at(10, 45), end: at(11, 15) },
    ];
    const steps = [{ serviceId: 's', providerId: 'ana', minutes: 60 }];
    const options = rebookOptions({ grid, busy, hours: [] }, steps, {
      target: at(10, 15),
      now: at(0),
      days: 3,
    });
    expect(clock(options[0])).toBe('11:15 AM');
  });

  describe('with no hours set', () => {
    const steps = [{ serviceId: 's', providerId: 'ana', minutes: 60 }];
    const diary = { grid, busy: [{ providerId: 'ana', start: at(8), end: at(20) }], hours: [] };
    const offered = (target, now) =>
      rebookOptions(diary, steps, { target, now, days: 3 }).map(clock);

    test('the first available is in the morning, unless the provider works nights', () => {
      const first = (hours) =>
        firstFreeStarts({ ...diary, hours }, [steps], { start: at(2), end: at(48) }, 1)[0].start;
      expect(first([])).toBe(at(8, 0, '2027-02-24'));
      const shifts = [{ weekday: 1, fromMinute: 0, toMinute: 360 }];
      expect(first([{ providerId: 'ana', shifts, timeOff: [] }])).toBe(at(2));
    });

    test('rebooking offers the night only to a guest who came at night', () => {
      expect(offered(at(10, 0, '2026-01-01'), at(2))).toEqual(['8:00 AM', '9:00 AM', '8:00 AM']);
      expect(offered(at(19), at(0))).toEqual(['7:00 PM', '6:00 PM', '7:00 PM']);
      expect(offered(at(22), at(0))[0]).toBe('10:00 PM');
    });
  });

  test('N weeks later keeps the wall clock, in both directions of a change', () => {
    expect(weeksLater(at(10), 4, timezone)).toBe('2027-03-23T14:00:00.000Z');
    expect(weeksLater(at(10, 0, '2027-10-26'), 2, timezone)).toBe('2027-11-09T15:00:00.000Z');
    expect(weeksLater(at(2, 30, '2027-03-07'), 1, timezone)).toBe(at(3, 30, '2027-03-14'));
  });
});
