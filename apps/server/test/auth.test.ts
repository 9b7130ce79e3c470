import { addMinutes } from '@salon/core/time/calendar';
import { apiClient } from '@salon/sandbox/api-client';
import { emptySalon, signInAs, smallSalon, TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { GuessGuard } from '../src/auth/guess-guard';
import { issueSetupCode } from '../src/auth/set-up';
import { resetPassword, setBusinessEnabled } from '../src/cli/accounts';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile();
const { database } = server.services;
const stranger = apiClient(server.url);

const wait = (minutes) => server.travelTo(addMinutes(database.now(), minutes));
const signIn = (username, password = TEST_PASSWORD) =>
  stranger.signIn({ body: { username, password } });
const refresh = ({ refreshToken }, idleSeconds = 0) =>
  stranger.refresh({ body: { refreshToken, idleSeconds } });

describe('set-up', () => {
  const request = (code, username, changes = {}) => ({
    body: {
      code,
      business: { name: 'Salon', currency: 'eur', taxRate: 19 },
      center: { name: 'Mitte', timezone: 'europe/berlin' },
      manager: { name: 'Jo', username, password: TEST_PASSWORD },
      ...changes,
    },
  });

  it('makes a business from a code that works once', async () => {
    const code = await issueSetupCode(database);
    const replies = await Promise.all(
      ['jo', 'jo2'].map((name) => stranger.send('setUp', request(code, name))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 403]);
    expect(replies.find(({ status }) => status === 201).body).toMatchObject({
      business: { currency: 'EUR', taxRate: 19 },
      center: { timezone: 'Europe/Berlin', slotMinutes: 15 },
      employee: { role: 'manager', bookable: true },
    });
  });

  it('takes the codes that were printed at the start only while there is no business', async () => {
    const fresh = await startTestServer();
    onTestFinished(() => fresh.close());
    const issue = () => issueSetupCode(fresh.services.database, { firstOnly: true });
    const [earlier, later] = [await issue(), await issue()];
    await apiClient(fresh.url).setUp(request(later, 'jo'));
    await expectRefusal(apiClient(fresh.url).setUp(request(earlier, 'kim')), 403, 'invalid_code');
  });

  it('keeps the code when the request is refused', async () => {
    const { manager } = await emptySalon(server);
    const code = await issueSetupCode(database);
    await expectRefusal(stranger.setUp(request(code, manager.username)), 409, 'username_taken');
    await expectRefusal(
      stranger.setUp(request(code, 'kim', { business: { name: 'S', currency: 'ABC' } })),
      422,
    );
    await expectRefusal(
      stranger.setUp(request(code, 'kim', { center: { name: 'C', timezone: 'Nowhere' } })),
      400,
    );
    expect((await stranger.setUp(request(code, 'kim'))).employee.username).toBe('kim');
  });
});

describe('sign-in', () => {
  it('ignores case and spaces in the username, and never shows a hash', async () => {
    const { manager } = await emptySalon(server);
    const answer = await signIn(` ${manager.username.toUpperCase()} `);
    expect(answer).toMatchObject({
      businessEnabled: true,
      employee: { id: manager.id, authSubject: expect.any(String) },
    });
    expect(JSON.stringify(answer)).not.toMatch(/argon2|password/i);
  });

  it('answers a wrong password and an unknown user alike', async () => {
    const { manager } = await emptySalon(server);
    await expectRefusal(
      signIn(manager.username, 'wrong'),
      401,
      'wrong_credentials',
      'Incorrect username or password',
    );
    await expectRefusal(
      signIn('nobody'),
      401,
      'wrong_credentials',
      'Incorrect username or password',
    );
  });

  it('tells of a disabled business only after the right password', async () => {
    const { manager, business } = await emptySalon(server);
    await setBusinessEnabled(database, business.id, false);
    await expectRefusal(signIn(manager.username, 'wrong'), 401);
    await expectRefusal(
      signIn(manager.username),
      403,
      'not_enabled',
      'This account is not enabled for mobile',
    );
    await expectRefusal(manager.api.getBusiness(), 403, 'not_enabled');
    await setBusinessEnabled(database, business.id, true);
    expect((await manager.api.getBusiness()).id).toBe(business.id);
  });

  it('slows guessing without touching anyone else, or those signed in', async () => {
    const { desk, provider } = await smallSalon(server);
    const guesses = Array.from({ length: 14 }, (_, n) =>
      stranger.send('signIn', { body: { username: desk.username, password: `guess ${n}` } }),
    );
    const statuses = (await Promise.all(guesses)).map(({ status }) => status);
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
    await expectRefusal(signIn(desk.username), 429, 'too_many_attempts');
    expect((await signIn(provider.username)).employee.id).toBe(provider.id);
    expect((await desk.api.getWorkplace()).employee.id).toBe(desk.id);
  });

  it('checks no more of a burst than its allowance, and others meanwhile', async () => {
    const guard = new GuessGuard();
    const isRight = vi.fn(async () => false);
    const burst = Array.from({ length: 50 }, () => guard.attempt('one', 'user ana', isRight));
    const settled = Promise.allSettled(burst);
    await guard.attempt('another', 'user ana', async () => true);
    expect(isRight.mock.calls.length).toBeLessThan(10);
    await settled;
    expect(isRight).toHaveBeenCalledTimes(10);
  });
});

describe('sessions', () => {
  it('renews an expired token, and answers a repeated refresh alike', async () => {
    const { manager } = await emptySalon(server);
    wait(16);
    await expectRefusal(manager.api.getBusiness(), 401);
    const tokens = await refresh(manager);
    expect(await refresh(manager)).toEqual(tokens);
    expect((await apiClient(server.url, tokens.accessToken).getWorkplace()).employee.id).toBe(
      manager.id,
    );
    await refresh(tokens);
    await expectRefusal(refresh(manager), 401);
  });

  it('ends after 12 hours without a touch, whatever the background traffic', async () => {
    const { manager } = await emptySalon(server);
    wait(11 * 60);
    const tokens = await refresh(manager, 11 * 3600);
    wait(2 * 60);
    await expectRefusal(refresh(tokens, 13 * 3600), 401);
  });

  it('lasts while it is used', async () => {
    const { manager } = await emptySalon(server);
    wait(11 * 60);
    const tokens = await refresh(manager);
    wait(11 * 60);
    expect(await refresh(tokens)).toHaveProperty('accessToken');
  });

  it('ends at sign-out', async () => {
    const { manager } = await emptySalon(server);
    await stranger.signOut({ body: { refreshToken: manager.refreshToken } });
    await expectRefusal(manager.api.getBusiness(), 401);
    await expectRefusal(refresh(manager), 401);
  });
});

describe('passwords', () => {
  it('are changed by their owner, which ends the other sessions', async () => {
    const { manager } = await emptySalon(server);
    const otherDevice = await signInAs(server.url, manager.username);
    await expectRefusal(
      manager.api.changePassword({
        body: { currentPassword: 'wrong', newPassword: 'crème brûlée' },
      }),
      422,
    );
    await manager.api.changePassword({
      body: { currentPassword: TEST_PASSWORD, newPassword: 'crème brûlée' },
    });
    await expectRefusal(otherDevice.api.getBusiness(), 401);
    expect((await manager.api.getWorkplace()).employee.id).toBe(manager.id);
    expect((await signIn(manager.username, 'crème brûlée'.normalize('NFD'))).employee.id).toBe(
      manager.id,
    );
  });

  it('are reset by the admin command', async () => {
    const { manager } = await emptySalon(server);
    const password = await resetPassword(database, manager.username.toUpperCase());
    await expectRefusal(manager.api.getBusiness(), 401);
    expect((await signIn(manager.username, password)).employee.id).toBe(manager.id);
  });
});

it("lets only a manager send someone's waiting change, and keeps that on record", async () => {
  const { manager, desk, provider, guest, business } = await smallSalon(server);
  const edit = { params: guest, body: { notes: 'from the chair' } };
  const forProvider = { 'on-behalf-of': provider.id };
  await expectRefusal(desk.api.updateGuest(edit, forProvider), 403);
  await expectRefusal(manager.api.getWorkplace(undefined, forProvider), 403);
  await manager.api.updateGuest(edit, forProvider);
  const record = await database.read(business.id, ({ db }) =>
    db.from('auditEntries').selectAll().execute(),
  );
  expect(record).toMatchObject([
    { employeeId: manager.id, action: 'sent_on_behalf', subjectId: provider.id },
  ]);
});
