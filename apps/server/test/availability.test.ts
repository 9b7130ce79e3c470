import { randomUUID } from 'node:crypto';
import { draftVisit } from '@salon/core/scheduling/booking';
import { layOutVisit, stepFor } from '@salon/core/scheduling/layout';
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

describe('first available for a whole visit', () => {
  async function salonOpenOnTuesdays() {
    const salon = await salonWithBook(server);
    const { desk, manager, provider, otherProvider, params, setHours } = salon;
    await setHours([], manager);
    for (const each of [provider, otherProvider]) await setHours(shiftsOn([1], 9, 13), each);
    const free = async (first, ...further) => {
      const query = { ...first, further: JSON.stringify(further), date: DAY };
      return (await desk.api.listFreeTimes({ params, query })).items;
    };
    return { ...salon, free, haircut: { serviceId: salon.service.id } };
  }

  test('finds the provider, and the day, with room for every service', async () => {
    const { provider, otherProvider, book, at, free, haircut } = await salonOpenOnTuesdays();
    await book('10:30');
    await book('10:00', { providerId: otherProvider.id });
    expect((await free(haircut, haircut)).slice(0, 2)).toEqual([
      { start: at('11:00'), providerId: otherProvider.id },
      { start: at('9:00', '2027-03-02'), providerId: provider.id },
    ]);
    expect((await free({ ...haircut, providerId: provider.id }, haircut))[0].start).toBe(
      at('9:00', '2027-03-02'),
    );
  });

  test('waits for the colleague who has a later service, one beside, or the follow-on', async () => {
    const { provider, otherProvider, book, at, free, haircut, addColour } =
      await salonOpenOnTuesdays();
    for (const time of ['9:00', '10:00']) await book(time, { providerId: otherProvider.id });
    const withBen = { ...haircut, providerId: otherProvider.id };
    const colour = { serviceId: (await addColour()).id, followOnProviderId: otherProvider.id };
    const withAnaAt = (time) => ({ start: at(time), providerId: provider.id });
    expect((await free(haircut, withBen))[0]).toEqual(withAnaAt('10:00'));
    expect((await free(haircut, { ...withBen, alongsideAtMinute: 0 }))[0]).toEqual(
      withAnaAt('11:00'),
    );
    expect((await free(colour))[0]).toEqual(withAnaAt('9:30'));
  });

  test('refuses a part that could not be booked', async () => {
    const { desk, product, params, free, haircut } = await salonOpenOnTuesdays();
    const elsewhere = await salonWithBook(server);
    await expectRefusal(free(haircut, { serviceId: product.id }), 422, 'not_a_service');
    await expectRefusal(
      free(haircut, { ...haircut, providerId: desk.id }),
      422,
      'provider_unavailable',
    );
    await expectRefusal(free(haircut, { serviceId: elsewhere.service.id }), 404);
    await expectRefusal(free({ ...haircut, followOnProviderId: elsewhere.provider.id }), 404);
    await expectRefusal(free(haircut, ...Array(10).fill(haircut)), 400);
    await expectRefusal(
      desk.api.listFreeTimes({ params, query: { ...haircut, further: '[' } }),
      400,
    );
  });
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

  test('every time offered for a whole visit can be booked', { timeout: 120_000 }, () =>
    fc.assert(
      fc.asyncProperty(scenario, fc.boolean(), async (drawn, beside) => {
        const { slotMinutes, minutes, gapMinutes, picks } = drawn;
        const salon = await salonWithBook(server, { timezone });
        const { desk, manager, provider, otherProvider, params, service, guest } = salon;
        const center = await manager.api.updateCenter({ params, body: { slotMinutes } });
        for (const each of [manager, provider, otherProvider]) {
          await salon.setHours(shiftsOn([0, 1, 2, 3, 4, 5, 6], 0, 24), each);
        }
        const followOn = gapMinutes === null ? {} : { followOnServiceId: service.id, gapMinutes };
        const treatment = await salon.addService('Treatment', minutes, followOn);
        const alongsideAtMinute = beside ? 0 : undefined;
        const further = JSON.stringify([
          { serviceId: treatment.id, providerId: otherProvider.id, alongsideAtMinute },
          { serviceId: service.id },
        ]);
        for (const pick of picks) {
          const query = { serviceId: treatment.id, further, date };
          const { items } = await desk.api.listFreeTimes({ params, query });
          const { start, providerId } = items[pick % items.length];
          const steps = [
            stepFor(treatment, providerId, [service]),
            { ...stepFor(treatment, otherProvider.id, [service]), alongsideAtMinute },
            stepFor(service, providerId, []),
          ];
          const details = { centerId: center.id, guestId: guest.id };
          const appointments = draftVisit(
            layOutVisit(steps, start, center),
            details,
            NOW,
            randomUUID,
          );
          const visit = await desk.api.createVisit({ body: { ...details, appointments } });
          expect(visit.appointments).toHaveLength(gapMinutes === null ? 3 : 5);
        }
      }),
      { seed: Date.parse(date) / 86_400_000, numRuns: 2, endOnFailure: true },
    ),
  );
});
