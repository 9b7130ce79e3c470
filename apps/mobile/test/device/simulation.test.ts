import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { planMove } from '@salon/core/scheduling/move';
import { blankRecord } from '@salon/core/treatments/record';
import { smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, expect, test } from 'vitest';
import { statusChange, visitMove } from '@/offline/appointment-changes';
import { changed } from '@/offline/effect';
import { guestCreation, guestEdit } from '@/offline/guest-changes';
import { orphansOf, sendable } from '@/offline/pending-change';
import { booking, dayInput, noteEdit, now, photoAddition, timeOf } from './changes';
import { Phone } from './phone';

const SEED = Number(process.env.SIMULATION_SEED ?? 20270106);
const EDITS = 1_000;
const DAYS = [1, 2, 3, 4, 5];
const GUESTS = { query: { limit: 200 } };
const FAULTS = ['dropped', 'replyLost', 'replyLost', 500, 503] as const;

const server = await startTestServer();
afterAll(() => server.close());

/** Park and Miller's generator. The seed fixes the choices; real sockets still vary their timing. */
function randomFrom(seed: number) {
  const next = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  return {
    chance: (share) => next() < share,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}

const occurrences = (text: string, mark: string) => text.split(mark).length - 1;

/** Each kind of edit gives its change, and a way to count how often the server has it. */
function editKinds(salon, { pick }) {
  const { api } = salon.manager;
  const anyTime = () => timeOf(salon, pick(DAYS), 6 + pick([...Array(64).keys()]) / 4);
  const guestsOn = (phone) => phone.shown('listRecentGuests', GUESTS).items;
  const appointmentOn = (phone, ...statuses) =>
    pick(
      DAYS.flatMap(
        (day) => phone.shown('listDayAppointments', dayInput(salon, day))?.items ?? [],
      ).filter(({ status }) => statuses.includes(status)),
    );
  const recordOn = (phone) => {
    const appointment = appointmentOn(phone, 'checked_in');
    return (
      appointment &&
      (phone.shown('getTreatmentRecord', { params: { id: appointment.id } }) ??
        blankRecord(appointment))
    );
  };
  const ifFound = async (request) =>
    request.catch((error) => (error.status === 404 ? null : Promise.reject(error)));
  const storedRecord = ({ id }) => ifFound(api.getTreatmentRecord({ params: { id } }));

  return {
    addGuest(_phone, mark) {
      const change = guestCreation(
        { firstName: mark },
        { id: randomUUID(), businessId: salon.business.id },
      );
      return {
        change,
        count: async () => (await api.searchGuests({ query: { q: mark } })).items.length,
      };
    },
    editGuest(phone, mark) {
      const guest = pick(guestsOn(phone));
      if (!guest) return;
      const count = async () =>
        occurrences((await ifFound(api.getGuest({ params: { id: guest.id } })))?.notes ?? '', mark);
      return { change: guestEdit(guest, { notes: guest.notes + mark }), count };
    },
    book(phone) {
      const provider = pick([salon.provider, salon.otherProvider, salon.manager]);
      const guest = pick(guestsOn(phone)) ?? salon.guest;
      const { appointment, change } = booking({ ...salon, provider }, guest, anyTime());
      return {
        change,
        count: async () =>
          Number(Boolean(await ifFound(api.getAppointment({ params: { id: appointment.id } })))),
      };
    },
    move(phone) {
      const row = appointmentOn(phone, 'booked');
      const moved =
        row && planMove([row], row, { start: anyTime(), providerId: row.providerId }, salon.center);
      return row && { change: visitMove(moved, salon.center.timezone) };
    },
    checkIn(phone) {
      const row = appointmentOn(phone, 'booked');
      return row && { change: statusChange([row], row, { status: 'checked_in' }, now()) };
    },
    upgrade(phone) {
      const row = appointmentOn(phone, 'checked_in');
      if (!row) return;
      // Sent without an id, so that only its Idempotency-Key stands between it and a second line.
      const input = { params: { id: row.id }, body: { catalogItemId: salon.product.id } };
      const change = {
        route: 'addUpgrade',
        input,
        label: 'Upgrade',
        effects: [changed('appointment', row, {})],
      };
      return { change };
    },
    note(phone, mark) {
      const record = recordOn(phone);
      const count = async () => occurrences((await storedRecord(record))?.noteHtml ?? '', mark);
      return record && { change: noteEdit(record, `${record.noteHtml}<p>${mark}</p>`), count };
    },
    photo(phone) {
      const record = recordOn(phone);
      if (!record) return;
      const change = photoAddition(record);
      const count = async () =>
        ((await storedRecord(record))?.photos ?? []).filter(({ id }) => id === change.input.body.id)
          .length;
      return { change, count };
    },
  };
}

test(`three devices make ${EDITS} edits through a bad network, and each ends on the server once or in review`, async () => {
  const random = randomFrom(SEED);
  const salon = await smallSalon(server);
  const users = [
    salon.manager,
    await salon.hire('Max Ito', 'manager'),
    await salon.hire('Mia Roy', 'manager'),
  ];
  const phones = await Promise.all(users.map((user) => Phone.signedIn(server.url, user)));
  const screens = [
    ['listRecentGuests', GUESTS],
    ...DAYS.map((day) => ['listDayAppointments', dayInput(salon, day)]),
  ];
  const kinds = Object.values(editKinds(salon, random));
  const seen = { faults: 0, restarts: 0 };
  const edits = [];
  const discarded = new Set();

  for (const phone of phones) {
    for (const [name, input] of screens) await phone.read(name, input);
    const network = randomFrom(SEED + phones.indexOf(phone) + 1);
    phone.fault = () => (network.chance(0.2) ? (seen.faults++, network.pick(FAULTS)) : undefined);
  }

  async function discard(phone, change) {
    for (const { id } of [change, ...orphansOf(change, phone.changes)]) discarded.add(id);
    await phone.account.outbox.discard(change);
  }

  async function weather(phone) {
    if (random.chance(0.04)) phone.goOffline();
    else if (random.chance(phone.airplaneMode ? 0.15 : 0.5)) await phone.reconnect();
    if (random.chance(0.4)) await Promise.allSettled([phone.read(...random.pick(screens))]);
    const refused = phone.changes.find(({ refusal }) => refusal);
    if (refused && random.chance(0.25)) await discard(phone, refused);
  }

  while (edits.length < EDITS) {
    const phone = random.pick(phones);
    await weather(phone);
    const edit = random.pick(kinds)(phone, `mark${edits.length}x`);
    if (!edit) continue;
    const { id } = await phone.account.outbox.add(edit.change, { id: '', name: '' });
    edits.push({ ...edit, id });
    void phone.account.sender.flush();
    if (random.chance(0.06)) {
      // Far enough for the request to be on its way.
      for (let turn = random.pick([0, 2, 10, 40]); turn > 0; turn--) await nextTurn();
      await phone.launch();
      seen.restarts++;
    }
  }

  for (const phone of phones) {
    phone.fault = () => undefined;
    while (sendable(phone.changes).length > 0) await phone.reconnect();
  }

  const inReview = new Set([
    ...discarded,
    ...phones.flatMap((phone) => phone.changes.map(({ id }) => id)),
  ]);
  const answered = await server.services.database.read(salon.business.id, ({ db }) =>
    db.from('answeredRequests').select('key').execute(),
  );
  const applied = new Set(answered.map(({ key }) => key));
  for (const { id, change, count } of edits) {
    const expected = inReview.has(id) ? 0 : 1;
    expect(Number(applied.has(id)), change.label).toBe(expected);
    if (count) expect(await count(), change.label).toBe(expected);
  }

  const { api } = salon.manager;
  const booked = (
    await Promise.all(DAYS.map((day) => api.listDayAppointments(dayInput(salon, day))))
  ).flatMap(({ items }) => items);
  const invoiceIds = new Set(booked.flatMap(({ invoiceId }) => invoiceId ?? []));
  const invoices = await Promise.all(
    [...invoiceIds].map((id) => api.getInvoice({ params: { id } })),
  );
  const upgradesSold = invoices
    .flatMap(({ items }) => items)
    .reduce((sum, line) => sum + (line.addedAsUpgrade ? line.qty : 0), 0);
  expect(upgradesSold).toBe(
    edits.filter(({ id, change }) => change.route === 'addUpgrade' && !inReview.has(id)).length,
  );

  for (const phone of phones) {
    while (phone.changes.length > 0) {
      const refused = phone.changes.find(({ refusal }) => refusal);
      await (refused ? phone.account.outbox.discard(refused) : phone.reconnect());
    }
    expect(phone.files.size).toBe(0);
  }
  for (const [name, input] of screens) {
    const truth = await api[name](input);
    for (const phone of phones) expect(await phone.read(name, input)).toEqual(truth);
  }

  // The run proves something only if it was rough, and most edits still arrived.
  expect(seen.faults).toBeGreaterThan(100);
  expect(seen.restarts).toBeGreaterThan(20);
  expect(inReview.size).toBeGreaterThan(10);
  expect(inReview.size).toBeLessThan(EDITS / 2);
}, 600_000);
