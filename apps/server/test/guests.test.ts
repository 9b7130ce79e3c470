import { randomUUID } from 'node:crypto';
import { smallSalon } from '@salon/sandbox/small-salon';
import { describe, expect, it } from 'vitest';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile();

async function namesFound(api, q) {
  const { items } = await api.searchGuests({ query: { q } });
  return items.map((guest) => `${guest.firstName} ${guest.lastName}`);
}

describe('search', async () => {
  const { desk } = await smallSalon(server);
  await desk.api.createGuest({
    body: { firstName: 'Zoey', lastName: 'Marsh', phone: '020 7946 0958' },
  });

  it.each(["d'avila", 'davila zoe', '4155550142', '555 0142', '+1 415', 'zo 0142'])(
    'finds her by "%s"',
    async (q) => {
      expect(await namesFound(desk.api, q)).toEqual(['Zoë D’Ávila']);
    },
  );

  it('puts a whole word before a longer one', async () => {
    expect(await namesFound(desk.api, 'ZOE')).toEqual(['Zoë D’Ávila', 'Zoey Marsh']);
  });

  it.each(['%', '_', "' or 1=1 --", 'oe'])('finds nobody by "%s"', async (q) => {
    expect(await namesFound(desk.api, q)).toEqual([]);
  });
});

it.each(['', 'ann', '555'])('lists each guest once across the pages of "%s"', async (q) => {
  const { desk, guest } = await smallSalon(server);
  const ids = q === 'ann' ? [] : [guest.id];
  for (let n = 0; n < 7; n += 1) {
    const body = {
      firstName: 'Anna',
      lastName: n % 2 ? 'Annesley' : 'Berg',
      phone: `555 01${n} 555`,
    };
    ids.push((await desk.api.createGuest({ body })).id);
  }
  const listed = [];
  let cursor;
  do {
    const page = await desk.api.searchGuests({ query: { q, limit: 3, cursor } });
    listed.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(listed.sort()).toEqual(ids.filter((id) => q !== '555' || id !== guest.id).sort());
});

it('finds a renamed guest by the new name only', async () => {
  const { desk, guest } = await smallSalon(server);
  await desk.api.updateGuest({ params: guest, body: { lastName: 'Østby' } });
  expect(await namesFound(desk.api, 'ostby')).toEqual(['Zoë Østby']);
  expect(await namesFound(desk.api, 'davila')).toEqual([]);
});

it('creates one guest when the same id arrives many times at once', async () => {
  const { desk } = await smallSalon(server);
  const body = { id: randomUUID(), firstName: ' Ines ', email: ' ' };
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => desk.api.send('createGuest', { body })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
  expect(replies[0].body).toMatchObject({ firstName: 'Ines', email: null, tags: [] });
});

it('merges edits of different fields and refuses a clash', async () => {
  const { desk, provider, guest } = await smallSalon(server);
  await desk.api.updateGuest({ params: guest, body: { notes: 'desk', base: { notes: '' } } });
  const merged = await provider.api.updateGuest({
    params: guest,
    body: { tags: ['VIP'], base: { tags: [] } },
  });
  expect(merged).toMatchObject({ notes: 'desk', tags: ['VIP'] });
  await expectRefusal(
    provider.api.updateGuest({ params: guest, body: { notes: 'mine', base: { notes: '' } } }),
    409,
    'edit_conflict',
  );
});

it('applies an edit once for its Idempotency-Key', async () => {
  const { desk, guest } = await smallSalon(server);
  const key = { 'idempotency-key': randomUUID() };
  await desk.api.updateGuest({ params: guest, body: { notes: 'first' } }, key);
  await desk.api.updateGuest({ params: guest, body: { notes: 'second' } });
  expect((await desk.api.updateGuest({ params: guest, body: { notes: 'first' } }, key)).notes).toBe(
    'first',
  );
  expect((await desk.api.getGuest({ params: guest })).notes).toBe('second');
  await expectRefusal(
    desk.api.updateGuest({ params: guest, body: { notes: 'other' } }, key),
    409,
    'key_reused',
  );
});

it('keeps businesses apart', async () => {
  const { guest } = await smallSalon(server);
  const { manager } = await smallSalon(server);
  await expectRefusal(manager.api.getGuest({ params: guest }), 404);
  await expectRefusal(manager.api.createGuest({ body: { id: guest.id, firstName: 'Copy' } }), 409);
  expect(await namesFound(manager.api, 'zoe')).toHaveLength(1);
});

it.each([
  [{}, 400, 'firstName: Is required'],
  [{ firstName: 'A', email: 'nope' }, 400, /^email: Enter an e-mail/],
  [{ firstName: 'A', dateOfBirth: '1990-02-30' }, 400, /^dateOfBirth: Must be a date/],
  [{ firstName: 'A', dateOfBirth: '2190-02-03' }, 422, /future/],
  [{ firstName: 'A', notes: 'a\0b' }, 400, /^notes: Contains/],
])('explains what is wrong with %j', async (body, status, message) => {
  const { desk } = await smallSalon(server);
  await expectRefusal(desk.api.createGuest({ body }), status, undefined, message);
});
