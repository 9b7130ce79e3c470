import { overlaps } from '@salon/core/scheduling/spans';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '@salon/core/time/calendar';
import { DAY, NOW, salonWithBook, serverAtNow, shiftsOn } from './book';
import { expectRefusal } from './harness';

const server = await serverAtNow();

describe('working hours', () => {
  test('are set by a manager or by the provider, and never block a booking', async () => {
    const { provider, otherProvider, desk, params, book, setHours } = await salonWithBook(server);
    const shifts = shiftsOn([1], 9, 17);
    const set = (staff, body = { shifts }) =>
      staff.api.setHours({ params: { ...params, providerId: provider.id }, body });
    const listed = async () =>
      (await desk.api.listHours({ params })).items.find((each) => each.providerId === provider.id);
    await expectRefusal(set(otherProvider), 403);
    await expectRefusal(set(desk), 403);
    await expectRefusal(set(provider, { shifts: shiftsOn([1], 17, 9) }), 400);
    await set(provider);
    expect((await listed()).shifts).toEqual(shifts);
    await book('20:00');
    await setHours(null);
    expect((await listed()).shifts).toBeNull();
  });

  test('with breaks, time off and bookings, steer the free times', async () => {
    const { provider, otherProvider, desk, params, book, setHours, service, at } =
      await salonWithBook(server);
    const firstFree = async (count) => {
      const query = { serviceId: service.id, providerId: provider.id, date: DAY };
      return (await desk.api.listFreeTimes({ params, query })).items
        .slice(0, count)
        .map(({ start }) => start);
    };
    await setHours([...shiftsOn([1], 9, 11), ...shiftsOn([1], 12, 13)]);
    await book('9:00');
    expect(await firstFree(3)).toEqual([at('10:00'), at('12:00'), at('9:00', '2027-03-02')]);

    const away = (staff, body) => staff.api.addTimeOff({ params: { id: provider.id }, body });
    const leave = { start: at('12:30'), end: at('0:00', '2027-06-01'), label: 'Leave' };
    await expectRefusal(away(otherProvider, leave), 403);
    await expectRefusal(away(provider, { ...leave, end: leave.start }), 422, 'ends_before_start');
    const { id } = await away(provider, leave);
    expect(await firstFree(2)).toEqual([at('10:00'), at('9:00', '2027-06-01')]);
    await expectRefusal(otherProvider.api.removeTimeOff({ params: { id } }), 403);
    await provider.api.removeTimeOff({ params: { id } });
    expect(await firstFree(2)).toEqual([at('10:00'), at('12:00')]);
  });
});

test('first available looks across providers and days, from now on', async () => {
  const { desk, manager, provider, otherProvider, params, setHours, service, at } =
    await salonWithBook(server);
  const free = async () =>
    (await desk.api.listFreeTimes({ params, query: { serviceId: service.id } })).items;
  expect((await free())[0].start).toBe(NOW);
  await setHours([], manager);
  await setHours(shiftsOn([4], 9, 10));
  await setHours(shiftsOn([3], 15, 16), otherProvider);
  expect((await free()).slice(0, 2)).toEqual([
    { start: at('15:00', '2027-01-07'), providerId: otherProvider.id },
    { start: at('9:00', '2027-01-08'), providerId: provider.id },
  ]);
});

describe.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-09-26'],
  ['America/Santiago', '2027-09-05'],
  ['Asia/Kathmandu', '2027-05-02'],
  ['Asia/Kolkata', '2027-05-02'],
])('in %s on %s', (timezone, date) => {
  const scenario = fc.record({
    slotMinutes: fc.constantFrom(10, 15, 20, 30),
    minutes: fc.integer({ min: 5, max: 80 }),
    gapMinutes: fc.option(fc.integer({ min: 0, max: 50 })),
    picks: fc.array(fc.nat(), { minLength: 8, maxLength: 8 }),
  });

  test('every offered time can be booked, and nobody is double-booked', { timeout: 120_000 }, () =>
    fc.assert(
      fc.asyncProperty(scenario, async ({ slotMinutes, minutes, gapMinutes, picks }) => {
        const { desk, manager, provider, params, book, addService, day, service, setHours } =
          await salonWithBook(server, { timezone });
        await manager.api.updateCenter({ params, body: { slotMinutes } });
        // So that the hours in which the clocks change are offered.
        await setHours(shiftsOn([0, 1, 2, 3, 4, 5, 6], 0, 24));
        const followOn = gapMinutes === null ? {} : { followOnServiceId: service.id, gapMinutes };
        const serviceId = (await addService('Treatment', minutes, followOn)).id;
        const earlier = await book('2:00', { serviceId, date: addDays(date, -7) });
        for (const [turn, pick] of picks.entries()) {
          const { items } = await (turn % 2
            ? desk.api.getRebookOptions({ params: { id: earlier.id }, query: { weeks: 1 } })
            : desk.api.listFreeTimes({
                params,
                query: { serviceId, providerId: provider.id, date },
              }));
          const offer = { serviceId, ...items[pick % items.length] };
          await book('0:00', offer);
          await expectRefusal(book('0:00', offer), 409, 'provider_busy');
        }
        const booked = await day(date);
        expect(booked.length).toBeGreaterThan(3);
        expect(booked.filter((a) => booked.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
      }),
      { seed: Date.parse(date) / 86_400_000 + timezone.length, numRuns: 2, endOnFailure: true },
    ),
  );
});
