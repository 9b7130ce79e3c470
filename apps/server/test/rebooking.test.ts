import { describe, expect, test } from 'vitest';
import { NOW, salonWithBook, serverAtNow, shiftsOn } from './book';
import { expectRefusal } from './harness';

const server = await serverAtNow();
const IN_FOUR_WEEKS = '2027-03-23';

async function rebookingSalon() {
  const salon = await salonWithBook(server);
  const options = ({ id }, query = {}, staff = salon.desk) =>
    staff.api.getRebookOptions({ params: { id }, query });
  const starts = async (...args) => (await options(...args)).items.map(({ start }) => start);
  return { ...salon, options, starts };
}

describe('rebook options', () => {
  test('New York, 2027-02-23 10:00, in 4 weeks is 10:00 local after the clocks change', async () => {
    const { book, options, provider } = await rebookingSalon();
    const booked = await book('10:00');
    const { target, items } = await options(booked);
    expect(target).toBe('2027-03-23T14:00:00.000Z');
    expect(items).toHaveLength(3);
    expect(items[0]).toEqual({ start: target, providerId: provider.id });
    expect((await options(booked, { weeks: 2 })).target).toBe('2027-03-09T15:00:00.000Z');
    await expectRefusal(options(booked, { weeks: 0 }), 400);
  });

  test('a taken target gives the nearest times within hours', async () => {
    const { book, starts, setHours, at } = await rebookingSalon();
    const booked = await book('10:00');
    await setHours(shiftsOn([1, 2], 10, 17));
    await book('10:00', { date: IN_FOUR_WEEKS });
    expect(await starts(booked)).toEqual([
      at('11:00', IN_FOUR_WEEKS),
      at('12:00', IN_FOUR_WEEKS),
      at('10:00', '2027-03-24'),
    ]);
  });

  test('a target that has gone by gives the first free times from now', async () => {
    const { book, options, at } = await rebookingSalon();
    const { target, items } = await options(await book('10:00', { date: '2026-09-01' }));
    expect(target).toBe(at('10:00', '2026-09-29'));
    expect(items[0].start).toBe(NOW);
  });

  test('a long leave still gives three, and no hours at all give none', async () => {
    const { book, starts, provider, setHours, at } = await rebookingSalon();
    const booked = await book('10:00');
    const end = at('0:00', '2027-09-01');
    await provider.api.addTimeOff({ params: { id: provider.id }, body: { start: NOW, end } });
    expect((await starts(booked)).filter((start) => start >= end)).toHaveLength(3);
    await setHours([]);
    expect(await starts(booked)).toEqual([]);
  });

  test('the whole visit has to fit, without its extra time', async () => {
    const { desk, book, request, starts, addColour, otherProvider, at } = await rebookingSalon();
    const withBen = { providerId: otherProvider.id };
    const appointments = [
      request('10:00', { serviceId: (await addColour()).id }),
      request('12:00', withBen),
    ];
    const cut = (await desk.api.createVisit({ body: { appointments } })).appointments[2];
    await desk.api.addTime({ params: { id: cut.id }, body: { minutes: 30 } });
    await book('13:00', { ...withBen, date: IN_FOUR_WEEKS });
    expect((await starts(cut))[0]).toBe(at('10:00', IN_FOUR_WEEKS));
    await book('12:00', { ...withBen, date: IN_FOUR_WEEKS });
    expect((await starts(cut))[0]).toBe(at('9:00', IN_FOUR_WEEKS));
  });

  test('a provider who has left is replaced by a colleague of choice', async () => {
    const { book, options, manager, provider, otherProvider } = await rebookingSalon();
    const booked = await book('10:00');
    await manager.api.updateEmployee({ params: { id: provider.id }, body: { active: false } });
    expect((await options(booked)).items[0].providerId).toBe(otherProvider.id);
    expect((await options(booked, { standInId: manager.id })).items[0].providerId).toBe(manager.id);
  });

  test("a provider can rebook from a colleague's visit once it is history", async () => {
    const { book, complete, starts, otherProvider } = await rebookingSalon();
    const booked = await book('10:00');
    await complete(booked);
    expect(await starts(booked, {}, otherProvider)).toHaveLength(3);
  });
});

test('a standing booking offers another time for each clash, and skips turns gone by', async () => {
  const { book, desk, at } = await rebookingSalon();
  const { id } = await book('10:00', { date: '2026-12-01' });
  await book('10:00', { date: '2027-02-23' });
  const standing = (query) => desk.api.getStandingOptions({ params: { id }, query });
  const { items } = await standing({ weeks: 4, count: 3 });
  expect(items.map(({ target, options }) => [target, options[0].start])).toEqual([
    [at('10:00', '2027-01-26'), at('10:00', '2027-01-26')],
    [at('10:00', '2027-02-23'), at('9:00', '2027-02-23')],
    [at('10:00', '2027-03-23'), at('10:00', '2027-03-23')],
  ]);
  await expectRefusal(standing({ count: 13 }), 400);
});

describe('due back', () => {
  async function salonWithRegulars() {
    const salon = await salonWithBook(server);
    const { desk, book, complete, params } = salon;
    let hour = 8;
    const regular = async (firstName, dates) => {
      const { id: guestId } = await desk.api.createGuest({ body: { firstName } });
      const time = `${(hour += 1)}:00`;
      let last;
      for (const date of dates) await complete((last = await book(time, { guestId, date })));
      return last;
    };
    const due = (query = {}) => desk.api.listDueBack({ params, query });
    const dueNames = async () => (await due()).items.map(({ guestName }) => guestName);
    return { ...salon, regular, due, dueNames };
  }

  test('lists guests past their own interval, most recently due first', async () => {
    const { regular, due, dueNames } = await salonWithRegulars();
    await regular('Lapsed', ['2026-05-05', '2026-06-02', '2026-06-30']);
    const last = await regular('Due', ['2026-08-25', '2026-10-06', '2026-11-17']);
    await regular('Not yet', ['2026-07-28', '2026-09-22', '2026-11-17']);
    await regular('Once', ['2026-01-06']);
    expect(await dueNames()).toEqual(['Due', 'Lapsed']);
    const first = await due({ limit: 1 });
    expect(first.items).toMatchObject([
      {
        appointmentId: last.id,
        weeks: 6,
        basis: 'rhythm',
        lastVisitAt: last.start,
        serviceName: 'Haircut',
      },
    ]);
    expect((await due({ cursor: first.nextCursor })).items).toMatchObject([
      { guestName: 'Lapsed' },
    ]);
  });

  test('a booking takes a guest off the list, until it is cancelled or missed', async () => {
    const { regular, dueNames, book, patch, at } = await salonWithRegulars();
    const { guestId } = await regular('Due', ['2026-08-25', '2026-10-06', '2026-11-17']);
    const next = await book('10:00', { guestId });
    expect(await dueNames()).toEqual([]);
    await patch(next, { status: 'cancelled', cancelReason: 'Ill' });
    expect(await dueNames()).toEqual(['Due']);
    const again = await book('10:00', { guestId });
    await patch(again, { start: at('10:00', '2027-01-04') });
    expect(await dueNames()).toEqual(['Due']);
  });

  test("the provider's advice comes before the rhythm, and covers a first visit", async () => {
    const { regular, due, patch, provider } = await salonWithRegulars();
    await patch(
      await regular('Due', ['2026-08-25', '2026-10-06', '2026-11-17']),
      { returnInWeeks: 12 },
      provider,
    );
    await patch(await regular('Once', ['2026-12-01']), { returnInWeeks: 3 }, provider);
    expect((await due()).items).toMatchObject([{ guestName: 'Once', weeks: 3, basis: 'advice' }]);
  });
});
