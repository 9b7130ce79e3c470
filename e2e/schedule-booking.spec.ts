import { addDays } from '@salon/core/time/calendar';
import {
  addGuest,
  addService,
  at,
  book,
  bookingDay,
  card,
  openSchedule,
  startTime,
  storedDay,
  tapSlot,
} from './support/book';
import { banner, fetchedAhead } from './support/offline';
import { button, choose, expectAccessible, field, fillIn, title } from './support/screens';
import { expect, test } from './support/test';

async function pickGuest(page, search, name) {
  await page.getByRole('searchbox').fill(search);
  await button(page.getByRole('dialog'), name).tap();
}

async function addToVisit(page, service) {
  await button(page, 'Add another service').tap();
  await page.getByRole('radio', { name: service }).tap();
}

const countTaps = (page) =>
  page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

const firstAvailable = (page, name?) =>
  page.getByRole('radiogroup', { name: 'First available' }).getByRole('radio', { name });

test('acceptance 3: with 20-minute slots the starts are :00, :20 and :40', async ({
  page,
  salon,
}) => {
  await salon.manager.api.updateCenter({
    params: { id: salon.center.id },
    body: { slotMinutes: 20 },
  });
  await openSchedule(page, salon);
  await button(page, 'Book').tap();
  await button(page, 'Earlier times').tap();
  await button(page, 'Later times').tap();
  await expect(startTime(page, /^10:.. AM/)).toHaveText([/^10:00/, /^10:20/, /^10:40/]);
  const minutes = (await startTime(page, /M/).allTextContents()).map(
    (text) => text.match(/:\d\d/)[0],
  );
  expect(new Set(minutes)).toEqual(new Set([':00', ':20', ':40']));
  await expectAccessible(page);
});

test('acceptance 4: booking over a busy provider is blocked', async ({ page, salon }) => {
  await addGuest(salon, 'Nora', 'Lind');
  await book(salon, '10:00');
  await openSchedule(page, salon);
  await tapSlot(page, 'Ana Reyes', '12:00');
  await expectAccessible(page);
  await pickGuest(page, 'nora', /Nora Lind/);
  await field(page, 'Notes').fill('Fringe only');
  await startTime(page, '10:30 AM, busy').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText(/Provider busy at this time$/);
  expect(await storedDay(salon)).toHaveLength(1);

  await startTime(page, '11:00 AM, free').tap();
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Save').tap();
  await expect(card(page, /^Nora Lind, Haircut, 11:00 AM/)).toBeVisible();
  expect((await storedDay(salon))[1]).toMatchObject({ notes: 'Fringe only' });
});

test('a known guest is booked from an empty slot in 3 taps, for their usual', async ({
  page,
  salon,
}) => {
  const colour = await addService(salon, 'Root color');
  await book(salon, '10:00', {
    serviceId: colour.id,
    start: at(salon, '10:00', addDays(bookingDay(salon), -30)),
  });
  await openSchedule(page, salon);
  await countTaps(page);

  await tapSlot(page, 'Ben Okafor', '09:45');
  await pickGuest(page, 'zoe', /Zoë/);
  await expect(button(page, 'Service: Root color')).toBeVisible();
  await button(page, 'Save').tap();

  await expect(
    card(page, /^Zoë D’Ávila, Root color, 9:45–10:15 AM with Ben Okafor/),
  ).toBeInViewport();
  expect(await page.evaluate(() => window.taps)).toBe(3);
  expect(await storedDay(salon)).toMatchObject([{ start: at(salon, '09:45') }]);
});

test('with no usual service and a long menu, it takes 4 taps', async ({ page, salon }) => {
  for (const name of [
    'Balayage',
    'Blowout',
    'Facial',
    'Gloss',
    'Manicure',
    'Massage',
    'Peel',
    'Tint',
  ]) {
    await addService(salon, name);
  }
  await openSchedule(page, salon);
  await countTaps(page);

  await tapSlot(page, 'Ben Okafor', '09:45');
  await pickGuest(page, 'zoe', /Zoë/);
  await page.getByRole('radio', { name: 'Facial' }).tap();
  await button(page, 'Save').tap();

  await expect(card(page, /^Zoë D’Ávila, Facial, 9:45–10:15 AM with Ben Okafor/)).toBeInViewport();
  expect(await page.evaluate(() => window.taps)).toBe(4);
});

test('an incomplete booking says what is missing', async ({ page, salon }) => {
  await addService(salon, 'Manicure');
  await openSchedule(page, salon);
  await button(page, 'Book').tap();
  await button(page, 'Save').tap();
  for (const missing of ['a guest', 'a service', 'a start time']) {
    await expect(page.getByText(`Choose ${missing}`, { exact: true })).toBeVisible();
  }
  await button(page, 'Manicure').tap();
  await expect(page.getByText('Choose a service', { exact: true })).toBeHidden();
});

test('a new guest gets a visit of two providers, with a gap that another guest takes', async ({
  page,
  salon,
}) => {
  const finish = await addService(salon, 'Finish');
  await addService(salon, 'Colour', { followOnServiceId: finish.id, gapMinutes: 35 });
  await addService(salon, 'Manicure');
  await openSchedule(page, salon);
  await tapSlot(page, 'Ana Reyes', '09:00');
  await button(page, 'New guest').tap();
  await fillIn(page, { 'First name': 'Nora', 'Last name': 'Lind', Phone: '212 555 0177' });
  await expectAccessible(page);
  await button(page, 'Save guest').tap();
  await button(page, 'Colour').tap();
  await addToVisit(page, 'Manicure');
  await choose(page, 'Provider 2', 'Ben Okafor');
  await expect(page.getByText('9:00–11:15 AM · Ana Reyes, Ben Okafor')).toBeVisible();
  await button(page, 'Save').tap();

  await expect(card(page, /^Nora/)).toHaveCount(3);
  await expect(page.getByText('Free while Nora processes')).toBeVisible();
  await tapSlot(page, 'Ana Reyes', '09:30');
  await pickGuest(page, 'zoe', /Zoë/);
  await button(page, 'Manicure').tap();
  await button(page, 'Save').tap();
  await expect(card(page, /^Zoë.*9:30–10:00 AM with Ana/)).toBeVisible();

  await card(page, /^Nora Lind, Colour/).tap();
  await button(page, 'Check in').tap();
  await expect
    .poll(() => storedDay(salon))
    .toMatchObject([
      { serviceName: 'Colour', start: at(salon, '09:00'), status: 'checked_in' },
      { guestName: 'Zoë D’Ávila', status: 'booked' },
      { serviceName: 'Finish', start: at(salon, '10:15'), status: 'checked_in' },
      { providerName: 'Ben Okafor', start: at(salon, '10:45'), status: 'checked_in' },
    ]);
});

test('first available looks across providers and days', async ({ page, salon }) => {
  const day = bookingDay(salon);
  const away = (provider, until) =>
    salon.manager.api.addTimeOff({
      params: { id: provider.id },
      body: { start: at(salon, '00:00'), end: until },
    });
  const opening = at(salon, '14:00', addDays(day, 2));
  await away(salon.otherProvider, opening);
  for (const other of [salon.provider, salon.manager])
    await away(other, at(salon, '00:00', addDays(day, 9)));
  await openSchedule(page, salon);
  await button(page, 'Book').tap();
  await button(page, /^Guest:/).tap();
  await pickGuest(page, 'zoe', /Zoë/);
  await firstAvailable(page, '2:00 PM, Ben Okafor').tap();
  await button(page, 'Save').tap();
  await expect(card(page, /2:00–3:00 PM with Ben Okafor/)).toBeInViewport();
  expect(await storedDay(salon, addDays(day, 2))).toMatchObject([{ start: opening }]);
});

test('first available fits a whole visit, and hands all of one provider’s parts to another', async ({
  page,
  salon,
}) => {
  const { manager, provider, otherProvider, center } = salon;
  const finish = await addService(salon, 'Finish');
  await addService(salon, 'Colour', { followOnServiceId: finish.id, gapMinutes: 30 });
  await addService(salon, 'Manicure');
  await manager.api.updateCenter({ params: center, body: { defaultProviderId: provider.id } });
  for (const [{ id }, until] of [
    [provider, '23:00'],
    [otherProvider, '14:00'],
  ]) {
    const body = { start: at(salon, '00:00'), end: at(salon, until) };
    await manager.api.addTimeOff({ params: { id }, body });
  }
  await openSchedule(page, salon);
  await button(page, 'Book').tap();
  await button(page, /^Guest:/).tap();
  await pickGuest(page, 'zoe', /Zoë/);
  await button(page, 'Colour').tap();
  await addToVisit(page, 'Manicure');

  const beside = page.getByRole('switch', { name: 'At the same time' });
  await beside.tap();
  await expect(page.getByText('Ana Reyes cannot do two services at the same time')).toBeVisible();
  await expect(page.getByText('No free time fits this visit')).toBeVisible();
  await beside.tap();

  await choose(page, 'Provider 2', 'Ben Okafor');
  await addToVisit(page, 'Haircut');
  await expect(firstAvailable(page).first()).toHaveAccessibleName(/12:30 PM, Mara Quinn$/);
  await firstAvailable(page).first().tap();
  await expect(firstAvailable(page).first()).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect
    .poll(() => storedDay(salon))
    .toMatchObject([
      { serviceName: 'Colour', providerName: 'Mara Quinn', start: at(salon, '12:30') },
      { serviceName: 'Finish', providerName: 'Mara Quinn', start: at(salon, '13:30') },
      { serviceName: 'Manicure', providerName: 'Ben Okafor', start: at(salon, '14:00') },
      { serviceName: 'Haircut', providerName: 'Mara Quinn', start: at(salon, '14:30') },
    ]);
});

test('on a day under way the start times begin at the current hour', async ({ page, salon }) => {
  await page.clock.setSystemTime(at(salon, '14:20'));
  await openSchedule(page, salon);
  await button(page, 'Book').tap();
  await expect(startTime(page, /M/).first()).toHaveAccessibleName('2:00 PM, past');
  await button(page, 'Earlier times').tap();
  await expect(startTime(page, '9:00 AM, past')).toBeVisible();
});

test('Rebook is prefilled 4 weeks on, and takes any other number', async ({ page, salon }) => {
  const first = await book(salon, '10:00', { providerId: salon.otherProvider.id });
  await openSchedule(page, salon);

  for (const weeks of [4, 7]) {
    await page.goto(`/app/appointments/${first.id}`);
    await button(page, 'Rebook').tap();
    await expect(title(page)).toHaveText('New appointment');
    for (const filled of ['Guest: Zoë D’Ávila', 'Service: Haircut', 'Provider: Ben Okafor']) {
      await expect(button(page, filled)).toBeVisible();
    }
    await expect(page.getByRole('radio', { name: '4 weeks' })).toBeChecked();
    await expect(page.getByText('Already booked', { exact: true })).toBeVisible({
      visible: weeks === 7,
    });
    if (weeks === 7) {
      await page.getByRole('radio', { name: 'Other' }).tap();
      await field(page, 'Number of weeks').fill('7');
    }
    await button(page, 'Save').tap();
    await expect(card(page, /10:00–11:00 AM with Ben Okafor/)).toBeInViewport();
    const date = addDays(bookingDay(salon), 7 * weeks);
    expect(await storedDay(salon, date)).toMatchObject([
      { start: at(salon, '10:00', date), rebookedFromId: first.id },
    ]);
  }
});

test('a booking and its check-in made offline are marked, then sent', async ({
  page,
  context,
  salon,
}) => {
  await openSchedule(page, salon);
  await fetchedAhead(page);
  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await tapSlot(page, 'Ana Reyes', '10:00');
  await pickGuest(page, 'zoe', /Zoë/);
  await button(page, 'Save').tap();
  await card(page, /^Zoë.*Booked, Waiting to send/).tap();
  await button(page, 'Check in').tap();
  await expect(button(page, 'Start')).toBeVisible();
  await button(page, 'Back').tap();
  expect(await storedDay(salon)).toEqual([]);

  await context.setOffline(false);
  await expect(card(page, /^Zoë.*Checked in, New guest, Forms due$/)).toBeVisible();
  await expect.poll(() => storedDay(salon)).toMatchObject([{ status: 'checked_in' }]);
});
