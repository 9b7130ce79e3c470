import { describe, expect, test } from 'vitest';
import { addMinutes } from '../time/calendar';
import { actionsFor, nextActionFor } from './actions';
import { openingWeeks, rhythmWeeks, upcomingVisits, usualBooking } from './habits';
import { planRebooking } from './rebook-plan';
import { previewTurn } from './standing';

const day = (n) => addMinutes('2026-01-06T15:00:00.000Z', n * 24 * 60);
const visitOn = (n, others = {}) => ({
  start: day(n),
  status: 'completed',
  kind: 'service',
  ...others,
});

test.each([
  [[0, 42], null],
  [[0, 42, 84], 6],
  [[0, 40, 85, 126], 6],
  [[0, 28, 56, 180, 208], 4],
  [[0, 0, 2, 42, 42, 84], 6],
  [[0, 90, 180, 270, 291, 312, 333, 354], 3],
])('visits on days %j make a rhythm of %s weeks', (days, weeks) => {
  const missed = visitOn(10, { status: 'no_show' });
  expect(rhythmWeeks([missed, ...days.map((n) => visitOn(n))])).toBe(weeks);
});

test('the usual service is the most booked, with its latest provider', () => {
  const history = [
    visitOn(0, { serviceId: 'cut', providerId: 'ana' }),
    visitOn(30, { serviceId: 'cut', providerId: 'ben' }),
    visitOn(60, { serviceId: 'perm' }),
    visitOn(61, { serviceId: 'perm', status: 'cancelled' }),
  ];
  expect(usualBooking(history)).toMatchObject({ serviceId: 'cut', providerId: 'ben' });
  expect(usualBooking([])).toBeUndefined();
});

test('each upcoming visit is named once', () => {
  const booked = (n, visitId) => visitOn(n, { status: 'booked', visitId });
  const history = [
    booked(30.1, 'b'),
    booked(30, 'b'),
    booked(20, 'a'),
    booked(1, 'past'),
    booked(11, 'this'),
  ];
  expect(upcomingVisits(history, day(10), 'this')).toEqual([booked(20, 'a'), booked(30, 'b')]);
});

test('buttons follow the status and the role', () => {
  const ana = { id: 'ana', role: 'provider' };
  const own = (status) => ({ status, providerId: 'ana' });
  expect(actionsFor(ana, own('in_service'))).toContain('addUpgrade');
  expect(actionsFor(ana, own('completed'))).toEqual(['treatmentNotes', 'viewInvoice', 'rebook']);
  expect(nextActionFor(ana, own('booked'))).toBe('checkIn');
  expect(nextActionFor(ana, { status: 'booked', providerId: 'ben' })).toBeNull();
});

describe('a rebooking plan', () => {
  const service = (id, name, active = true) => ({
    id,
    name,
    active,
    kind: 'service',
    durationMinutes: 60,
    followOnServiceId: null,
    gapMinutes: 0,
  });
  const employee = (id, active = true) => ({
    id,
    name: id,
    active,
    bookable: true,
    centerIds: ['c'],
  });
  const offer = {
    center: { id: 'c', defaultProviderId: 'Cy' },
    catalog: [
      service('old', 'Classic cut', false),
      service('new', 'Signature cut'),
      service('wax', 'Wax', false),
    ],
    employees: [employee('Ana', false), employee('Ben'), employee('Cy')],
  };
  const row = (serviceId, providerId, minute = 0) => {
    const start = addMinutes(day(0), minute);
    return visitOn(0, {
      id: `${minute}`,
      leadId: null,
      serviceId,
      providerId,
      start,
      end: addMinutes(start, 60),
    });
  };

  test('explains what is gone and takes the closest that is left', () => {
    const { steps, substitutions } = planRebooking(
      [row('old', 'Ana'), row('wax', 'Ben', 60)],
      offer,
    );
    expect(steps).toEqual([{ serviceId: 'new', providerId: 'Cy', minutes: 60 }]);
    expect(substitutions.map(({ message }) => message)).toEqual([
      'Classic cut is no longer offered. These times are for Signature cut.',
      'Ana no longer takes bookings here. These times are with Cy.',
      'Wax is no longer offered.',
    ]);
  });

  test('keeps services side by side, unless one provider would now do both', () => {
    const visit = [row('new', 'Ben'), row('new', 'Ana', 15)];
    expect(planRebooking(visit, offer).steps[1].alongsideAtMinute).toBe(15);
    expect(planRebooking(visit, offer, 'Ben').steps[1].alongsideAtMinute).toBeUndefined();
  });
});

test('the weeks offered first are the advice, an overdue rhythm, or else 4', () => {
  expect(openingWeeks({ advised: 6, rhythm: 3 }, day(0), day(30))).toBe(6);
  expect(openingWeeks({ advised: null, rhythm: 3 }, day(0), day(25))).toBe(3);
  expect(openingWeeks({ advised: null, rhythm: 3 }, day(0), day(1))).toBe(4);
});

test("a standing turn keeps a pick only while it is free, and leaves the guest's own booking alone", () => {
  const grid = { timezone: 'UTC', slotMinutes: 15 };
  const turn = (...days) => ({ target: day(7), options: days.map((n) => ({ start: day(n) })) });
  expect(previewTurn(turn(7, 8), undefined, [day(3)], grid)).toMatchObject({
    state: 'free',
    start: day(7),
  });
  expect(previewTurn(turn(7), undefined, [day(10)], grid)).toMatchObject({
    state: 'booked',
    start: null,
  });
  expect(previewTurn(turn(6, 8), day(8), [], grid)).toMatchObject({
    state: 'clash',
    start: day(8),
  });
  expect(previewTurn(turn(6, 9), day(8), [], grid).start).toBe(day(6));
  expect(previewTurn(turn(6), null, [], grid).start).toBeNull();
  expect(previewTurn(turn(), undefined, [], grid).start).toBeNull();
});
