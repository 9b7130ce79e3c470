import { randomUUID } from 'node:crypto';
import { emptySalon, signInAs, smallSalon } from '@salon/sandbox/small-salon';
import { describe, expect, it } from 'vitest';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile();

describe('employees', () => {
  it('shows a commission rate to its owner and to managers only', async () => {
    const { manager, provider, otherProvider } = await smallSalon(server);
    const rateSeenBy = async ({ api }) =>
      (await api.listEmployees()).items.find(({ id }) => id === provider.id).commissionRate;
    expect(await Promise.all([manager, provider, otherProvider].map(rateSeenBy))).toEqual([
      40,
      40,
      undefined,
    ]);
  });

  it('applies a new role and a deactivation on the next request', async () => {
    const { manager, desk, center } = await smallSalon(server);
    const edit = { params: center, body: { slotMinutes: 20 } };
    await expectRefusal(desk.api.updateCenter(edit), 403);
    await manager.api.updateEmployee({ params: desk, body: { role: 'manager' } });
    expect((await desk.api.updateCenter(edit)).slotMinutes).toBe(20);
    await manager.api.updateEmployee({ params: desk, body: { active: false } });
    await expectRefusal(desk.api.getBusiness(), 401);
    await expectRefusal(signInAs(server.url, desk.username), 401);
  });

  it('keeps one active manager, even when two step down at once', async () => {
    const { manager, hire } = await emptySalon(server);
    await expectRefusal(
      manager.api.updateEmployee({ params: manager, body: { active: false } }),
      409,
      'last_manager',
    );
    const second = await hire('Sam Ito', 'manager');
    const stepDown = (who) =>
      who.api.send('updateEmployee', { params: who, body: { role: 'provider' } });
    const replies = await Promise.all([manager, second].map(stepDown));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('keeps usernames unique across businesses, but lets a create be repeated', async () => {
    const [{ manager }, other] = await Promise.all([emptySalon(server), emptySalon(server)]);
    const body = {
      id: randomUUID(),
      name: 'Lee',
      username: randomUUID(),
      password: 'long enough',
      role: 'front_desk',
    };
    expect(await manager.api.send('createEmployee', { body })).toMatchObject({
      status: 201,
      body: { bookable: false },
    });
    expect((await manager.api.send('createEmployee', { body })).status).toBe(200);
    const copy = { ...body, id: undefined, username: ` ${body.username.toUpperCase()}` };
    await expectRefusal(other.manager.api.createEmployee({ body: copy }), 409, 'username_taken');
    await expectRefusal(
      manager.api.updateEmployee({ params: manager, body: { centerIds: [other.center.id] } }),
      404,
    );
  });

  it('signs someone out when a manager resets their password', async () => {
    const { manager, desk } = await smallSalon(server);
    await manager.api.updateEmployee({ params: desk, body: { password: 'a new password' } });
    await expectRefusal(desk.api.getBusiness(), 401);
    expect((await signInAs(server.url, desk.username, 'a new password')).id).toBe(desk.id);
  });
});

describe('centers', () => {
  it('are joined by the manager who adds them, and closed to others', async () => {
    const { manager, desk } = await smallSalon(server);
    const added = await manager.api.createCenter({
      body: { name: 'Harbor', timezone: 'Asia/Kathmandu' },
    });
    expect((await manager.api.getWorkplace()).centers.map(({ name }) => name)).toEqual([
      'Harbor',
      'Main Street',
    ]);
    expect((await desk.api.listCenters()).items).toHaveLength(1);
    await expectRefusal(desk.api.listCatalog({ params: added }), 403);
  });

  it.each(['PST', 'asia/kolkata'])('can leave a zone that was stored as %s', async (stored) => {
    const { manager, business, center } = await emptySalon(server);
    await server.services.database.write(business.id, ({ db }) =>
      db.change('centers', center.id, { timezone: stored }),
    );
    const body = { timezone: 'America/Denver', base: { timezone: stored } };
    expect((await manager.api.updateCenter({ params: center, body })).timezone).toBe(body.timezone);
  });

  it('have a default provider only while that person takes bookings', async () => {
    const { manager, desk, provider, center } = await smallSalon(server);
    await expectRefusal(
      manager.api.updateCenter({ params: center, body: { defaultProviderId: desk.id } }),
      422,
    );
    await manager.api.updateCenter({ params: center, body: { defaultProviderId: provider.id } });
    await manager.api.updateEmployee({ params: provider, body: { bookable: false } });
    expect((await manager.api.listCenters()).items[0].defaultProviderId).toBeNull();
  });
});

describe('the catalog', () => {
  it('is searched by any word, without what is archived', async () => {
    const { manager, center, product } = await smallSalon(server);
    const names = async (query) =>
      (await manager.api.listCatalog({ params: center, query })).items.map(({ name }) => name);
    expect(await names({ q: 'OIL árg' })).toEqual(['Argan oil']);
    await manager.api.updateCatalogItem({ params: product, body: { active: false } });
    expect(await names({})).toEqual(['Haircut']);
    expect(await names({ archived: 'include' })).toEqual(['Argan oil', 'Haircut']);
  });

  it('refuses a service without a duration, a broken price and a chain of follow-ons', async () => {
    const { manager, center, service, product } = await smallSalon(server);
    const add = (body) =>
      manager.api.createCatalogItem({
        params: center,
        body: { kind: 'service', name: 'Color', price: 100, durationMinutes: 30, ...body },
      });
    await expectRefusal(add({ durationMinutes: null }), 422, 'duration_required');
    await expectRefusal(
      add({ price: 12.5 }),
      400,
      'invalid_input',
      'price: Must be a whole number of minor units',
    );
    await expectRefusal(add({ followOnServiceId: product.id }), 422, 'invalid_follow_on');
    const color = await add({ followOnServiceId: service.id, gapMinutes: 35 });
    await expectRefusal(add({ followOnServiceId: color.id }), 422, 'invalid_follow_on');
  });
});
