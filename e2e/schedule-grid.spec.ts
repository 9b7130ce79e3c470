import { formatDate } from '@salon/core/time/display';
import {
  addGuest,
  addService,
  at,
  book,
  booking,
  bookingDay,
  card,
  grid,
  middleOf,
  openSchedule,
  slotPoint,
  startTime,
  storedDay,
} from './support/book';
import { fingerOn } from './support/finger';
import { button, choose, expectAccessible, title } from './support/screens';
import { expect, signIn, test } from './support/test';

const dropLabel = (page) => grid(page).getByRole('status');
const scrollOf = (page) =>
  grid(page).evaluate(({ scrollLeft, scrollTop }) => ({ scrollLeft, scrollTop }));

/** Holds a finger on a slot until its card lifts. */
async function hold(page, providerName, time) {
  const finger = await fingerOn(page);
  await finger.press(await slotPoint(page, providerName, time));
  await expect(dropLabel(page)).toBeVisible();
  return finger;
}

test('an empty day says so, and opens at the line at now', async ({ page, salon }) => {
  await signIn(page, salon.desk);
  await button(page, /^Schedule,/).tap();
  await expect(page.getByText('No appointments today').last()).toBeVisible();
  await expect(page.getByTestId('now-line')).toBeInViewport();
  await expectAccessible(page);
});

test('a held card moves to another time and provider, and Undo puts it back', async ({
  page,
  salon,
}) => {
  await book(salon, '10:00');
  await openSchedule(page, salon);
  const before = await scrollOf(page);
  const finger = await hold(page, 'Ana Reyes', '10:00');
  await finger.slide(await slotPoint(page, 'Ben Okafor', '11:17'));
  await expect(dropLabel(page)).toHaveText('11:15 AM · Ben Okafor');
  await finger.lift();

  await expect(card(page, /11:15 AM–12:15 PM with Ben Okafor/)).toBeVisible();
  expect(await scrollOf(page)).toEqual(before);
  await expect
    .poll(() => storedDay(salon))
    .toMatchObject([{ start: at(salon, '11:15'), providerId: salon.otherProvider.id }]);

  // The toast lies over the header, and lets a tap through to it.
  await button(page, 'Menu').tap({ trial: true });
  await button(page, 'Undo').tap();
  await expect(card(page, /10:00–11:00 AM with Ana Reyes/)).toBeVisible();
  await expect
    .poll(() => storedDay(salon))
    .toMatchObject([{ start: at(salon, '10:00'), providerId: salon.provider.id }]);
});

test('Undo does not outlive the tab’s turn with the outbox', async ({ page, context, salon }) => {
  await book(salon, '10:00');
  await openSchedule(page, salon);
  const finger = await hold(page, 'Ana Reyes', '10:00');
  await finger.slide(await slotPoint(page, 'Ben Okafor', '11:17'));
  await finger.lift();
  await expect(button(page, 'Undo')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/app/');
  await button(second, 'Use it here').click();
  await expect(button(second, 'Menu')).toBeVisible();
  await second.close();
  await expect(card(page, /with Ben Okafor/)).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
});

test('a conflict shows while dragging, and dropping on it moves nothing', async ({
  page,
  salon,
}) => {
  const nora = await addGuest(salon, 'Nora', 'Lind');
  await book(salon, '09:00');
  await book(salon, '11:00', { guestId: nora.id });
  await openSchedule(page, salon);
  const finger = await hold(page, 'Ana Reyes', '09:00');
  await finger.slide(await slotPoint(page, 'Ana Reyes', '10:00'));
  await expect(dropLabel(page)).toHaveText('10:00 AM · Ana Reyes');
  await finger.slide(await slotPoint(page, 'Ana Reyes', '10:30'));
  await expect(dropLabel(page)).toContainText('Provider busy at this time');
  await finger.lift();

  await expect(page.getByRole('alert')).toContainText('Provider busy at this time');
  await expect(card(page, /^Zoë.*9:00–10:00 AM/)).toBeVisible();
  expect((await storedDay(salon))[0].start).toBe(at(salon, '09:00'));
});

test('a swipe that starts on a card scrolls, under pinned names', async ({ page, salon }) => {
  await book(salon, '11:00');
  await openSchedule(page, salon);
  const before = await scrollOf(page);
  const { x, y } = await middleOf(card(page, /^Zoë/));
  await (await fingerOn(page)).swipe({ x, y }, { x, y: y - 200 });
  await expect.poll(async () => (await scrollOf(page)).scrollTop).toBeGreaterThan(before.scrollTop);
  await expect(button(page, /^Ana Reyes:/)).toBeInViewport();
  expect((await storedDay(salon))[0].start).toBe(at(salon, '11:00'));
});

test('a drag at the edge scrolls to a column out of view', async ({ page, salon }) => {
  await Promise.all(['Uma Roy', 'Vic Ito', 'Yan Lee'].map((name) => salon.hire(name, 'provider')));
  await book(salon, '10:00');
  await openSchedule(page, salon);
  await expect(button(page, /^Yan Lee:/)).not.toBeInViewport();
  const finger = await hold(page, 'Ana Reyes', '10:00');
  await finger.slide({ ...(await slotPoint(page, 'Ana Reyes', '10:00')), x: 385 });
  await expect(dropLabel(page)).toHaveText('10:00 AM · Yan Lee');
  await finger.lift();
  await expect(card(page, /with Yan Lee/)).toBeInViewport();
});

test('a mouse drags a whole visit, and Escape lets go of it', async ({ page, salon }) => {
  const nails = await addService(salon, 'Manicure');
  const second = { serviceId: nails.id, providerId: salon.otherProvider.id };
  await salon.desk.api.createVisit({
    body: { appointments: [booking(salon, '09:00'), booking(salon, '10:00', second)] },
  });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSchedule(page, salon);
  const [from, to] = [
    await slotPoint(page, 'Ana Reyes', '09:00'),
    await slotPoint(page, 'Ana Reyes', '10:30'),
  ];

  for (const escapes of [true, false]) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 5 });
    await expect(dropLabel(page)).toHaveText('10:30 AM · Ana Reyes');
    if (escapes) await page.keyboard.press('Escape');
    await page.mouse.up();
    await expect(dropLabel(page)).toBeHidden();
    await expect(card(page, escapes ? /Haircut, 9:00/ : /Haircut, 10:30/)).toBeVisible();
  }
  await expect(card(page, /Manicure, 11:30 AM–12:00 PM with Ben/)).toBeVisible();
  await expect
    .poll(() => storedDay(salon))
    .toMatchObject([{ start: at(salon, '10:30') }, { start: at(salon, '11:30') }]);
});

test('Move needs only a keyboard', async ({ page, salon }) => {
  await book(salon, '10:00');
  await openSchedule(page, salon);
  await expectAccessible(page);
  await card(page, /^Zoë/).press('Enter');
  await button(page, 'Move').press('Enter');
  await choose(page, 'Provider', 'Ben Okafor');
  await startTime(page, '6:30 PM, free').press('Space');
  await expectAccessible(page);
  await button(page, 'Move').press('Enter');
  await expect(title(page)).toHaveText('Schedule');
  await expect(card(page, /6:30–7:30 PM with Ben Okafor/)).toBeInViewport();
});

test("another device's booking, check-in and cancellation appear", async ({ page, salon }) => {
  await openSchedule(page, salon);
  const { id } = await book(salon, '10:00');
  await expect(card(page, /^Zoë.*Booked, New guest/)).toBeVisible();
  const { api } = salon.provider;
  await api.updateAppointment({ params: { id }, body: { status: 'checked_in' } });
  await expect(card(page, /^Zoë.*Checked in/)).toBeVisible();
  await api.undoCheckIn({ params: { id } });
  await api.updateAppointment({
    params: { id },
    body: { status: 'cancelled', cancelReason: 'Flu' },
  });
  await expect(card(page, /^Zoë/)).toBeHidden();
  await button(page, '1 cancelled').tap();
  await expect(button(page.getByRole('dialog'), /Zoë.*Flu/)).toBeVisible();
});

test('a provider sees only their own column, and their week', async ({ page, salon }) => {
  const nora = await addGuest(salon, 'Nora', 'Lind');
  await book(salon, '10:00');
  await book(salon, '10:00', { guestId: nora.id, providerId: salon.otherProvider.id });
  await openSchedule(page, salon, salon.provider);
  await expect(card(page, /^Zoë/)).toBeVisible();
  await expect(grid(page).getByRole('button')).toHaveText([/Ana Reyes/, /Zoë/]);

  await button(page, 'Week view').tap();
  await expect(
    page.getByRole('heading', { name: formatDate(bookingDay(salon), 'long') }),
  ).toBeInViewport();
  await expect(button(page, /^Zoë.*10:00–11:00 AM/)).toBeVisible();
  await expect(page.getByText('Nora Lind')).toHaveCount(0);
  await expectAccessible(page);
});
