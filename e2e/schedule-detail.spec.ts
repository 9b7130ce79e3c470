import {
  addGuest,
  addService,
  at,
  book,
  booking,
  bookingDay,
  card,
  grid,
  openSchedule,
  startTime,
  storedDay,
} from './support/book';
import { button, choose, expectAccessible, field, title } from './support/screens';
import { expect, signIn, test } from './support/test';
import { guestInChair } from './support/till';

const dialog = (page) => page.getByRole('dialog');
const step = (page, name) =>
  page.getByRole('list', { name: 'Status' }).getByRole('listitem', { name });

async function openDetail(page, salon, user = salon.desk) {
  await openSchedule(page, salon, user);
  await card(page, /^Zoë.*Haircut/).tap();
  await expect(title(page)).toHaveText('Zoë D’Ávila');
}

test('check in, undo it, check in again, start and advise a return', async ({ page, salon }) => {
  await salon.desk.api.updateGuest({
    params: { id: salon.guest.id },
    body: { notes: 'Allergic to PPD' },
  });
  await book(salon, '10:00');
  await openDetail(page, salon, salon.provider);
  await expect(page.getByText('Allergic to PPD')).toBeVisible();
  await expect(button(page, 'Call Zoë D’Ávila')).toBeVisible();
  await expect(button(page, 'Add upgrade')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Check in').tap();
  await expect(button(page, 'Start')).toBeEnabled();
  await button(page, 'Undo check-in').tap();
  await expect(step(page, /^Booked, now/)).toBeVisible();
  await button(page, 'Check in').tap();
  await button(page, 'Start').tap();
  await expect(step(page, /^In service, now/)).toBeVisible();
  await expect(button(page, 'Cancel')).toBeHidden();
  await page.getByRole('radio', { name: '6 weeks' }).tap();
  await expect
    .poll(() => storedDay(salon))
    .toMatchObject([{ status: 'in_service', returnInWeeks: 6 }]);
});

test('Home shows a provider the guest in their chair', async ({ page, salon }) => {
  await guestInChair(salon);
  await signIn(page, salon.provider);
  await button(page, /Zoë.*In service/).tap();
  await expect(button(page, 'Add upgrade')).toBeVisible();
});

test('cancelling needs a reason, and can take the whole visit', async ({ page, salon }) => {
  const nails = await addService(salon, 'Manicure');
  await salon.desk.api.createVisit({
    body: {
      appointments: [booking(salon, '09:00'), booking(salon, '10:00', { serviceId: nails.id })],
    },
  });
  await openDetail(page, salon);
  await button(page, 'Cancel').tap();
  await button(page, 'Cancel appointment').tap();
  await expect(dialog(page).getByRole('alert')).toContainText('Give a reason');
  await expectAccessible(page);
  await button(page, 'Guest is ill').tap();
  await page.getByRole('switch', { name: 'Cancel the whole visit' }).tap();
  await button(page, 'Cancel the visit').tap();
  await expect(step(page, /^Cancelled.*Guest is ill/)).toBeVisible();
  const cancelled = { status: 'cancelled', cancelReason: 'Guest is ill' };
  await expect.poll(() => storedDay(salon)).toMatchObject([cancelled, cancelled]);

  await button(page, 'Back').tap();
  await button(page, /cancelled/i).tap();
  await expect(button(dialog(page), /Guest is ill/)).toHaveCount(2);
  await expectAccessible(page);
});

for (const { frees, confirm, stored } of [
  { frees: false, confirm: 'Mark as no-show', stored: { status: 'no_show' } },
  {
    frees: true,
    confirm: 'No-show, free the slot',
    stored: { status: 'cancelled', cancelReason: 'No-show' },
  },
]) {
  test(`"${confirm}" ${frees ? 'frees' : 'keeps'} the slot`, async ({ page, salon }) => {
    await book(salon, '10:00');
    await openDetail(page, salon);
    await button(page, 'No-show').tap();
    if (frees) await page.getByRole('switch', { name: 'Free the slot' }).tap();
    else await expectAccessible(page);
    await button(page, confirm).tap();
    await expect(dialog(page)).toBeHidden();
    await button(page, 'Back').tap();
    await expect(card(page, /^Zoë.*No-show/)).toHaveCount(frees ? 0 : 1);
    await expect.poll(() => storedDay(salon)).toMatchObject([stored]);
  });
}

test('time is added only where the provider is free', async ({ page, salon }) => {
  const nora = await addGuest(salon, 'Nora', 'Lind');
  await book(salon, '10:00');
  await book(salon, '11:15', { guestId: nora.id });
  await openDetail(page, salon);
  await button(page, 'Add time').tap();
  await page.getByRole('radio', { name: '30 min, Busy' }).tap();
  await button(page, 'Add 30 min').tap();
  await expect(dialog(page).getByRole('alert')).toContainText('Provider busy at this time');
  await expectAccessible(page);
  await page.getByRole('radio', { name: '15 min, to 11:15 AM' }).tap();
  await button(page, 'Add 15 min').tap();
  await expect(page.getByText('Ana Reyes is kept until 11:15 AM')).toBeInViewport();
  await expect(button(page, /^Extra time \(15 min\)/)).toBeVisible();
  await expect
    .poll(async () => (await storedDay(salon))[1])
    .toMatchObject({ kind: 'extra_time', end: at(salon, '11:15') });
});

test('the service and the notes can be changed', async ({ page, salon }) => {
  await addService(salon, 'Fringe trim');
  await book(salon, '10:00');
  await openDetail(page, salon);
  await button(page, 'Change service').tap();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Fringe trim/ }).tap();
  await expect(page.getByText('10:00–10:30 AM · 30 min')).toBeVisible();
  await button(page, 'Add notes').tap();
  await expectAccessible(page);
  await field(page, 'Notes').fill('Leaves by 10:40');
  await button(page, 'Save').tap();
  await expect(button(page, 'Edit notes')).toBeVisible();
  await expect
    .poll(() => storedDay(salon))
    .toMatchObject([{ serviceName: 'Fringe trim', notes: 'Leaves by 10:40' }]);
});

test('hours, a break and time off shade the grid and warn, but do not block', async ({
  page,
  salon,
}) => {
  await book(salon, '12:00');
  await openSchedule(page, salon, salon.provider);
  await button(page, /^Ana Reyes:/).tap();
  await expectAccessible(page);
  await button(page, /^Working hours/).tap();
  await button(page, 'Set weekly hours').tap();
  await choose(page, 'From', '8:00 AM');
  await button(page, 'Add a break').tap();
  for (const name of ['Sat', 'Sun']) await page.getByRole('checkbox', { name }).tap();
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect(button(page, /^Sunday/)).toContainText('8:00 AM–5:00 PM, break 12:00–12:30 PM');

  await button(page, 'Add time off').tap();
  await field(page, 'Reason (optional)').fill('Dentist');
  await page.getByLabel('First day').fill(bookingDay(salon));
  await expect(dialog(page).getByText('1 appointment to move or cancel')).toBeVisible();
  await page.getByRole('switch', { name: 'All day' }).tap();
  await choose(page, 'From', '9:00 AM');
  await expectAccessible(page);
  await button(page, /^To:/).tap();
  await expect(page.getByRole('radio', { name: '9:00 AM' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: '6:00 PM' })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '10:00 AM' }).tap();
  await button(page, 'Save').tap();
  await expect(page.getByText(/, 9:00–10:00 AM/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').tap();
  for (const shade of ['Dentist', 'Break'])
    await expect(grid(page).getByText(shade)).toBeAttached();
  await button(page, 'Book').tap();
  await button(page, /^Guest:/).tap();
  await button(dialog(page), /Zoë/).tap();
  await startTime(page, '9:00 AM, off').tap();
  await expect(page.getByText('Ana Reyes has time off then')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(card(page, /9:00–10:00 AM/)).toBeVisible();
});

test('a manager removes time off and clears the hours', async ({ page, salon }) => {
  const { manager, provider, center } = salon;
  const shifts = [{ weekday: 0, fromMinute: 540, toMinute: 1020 }];
  await manager.api.setHours({
    params: { id: center.id, providerId: provider.id },
    body: { shifts },
  });
  await manager.api.addTimeOff({
    params: { id: provider.id },
    body: { start: at(salon, '09:00'), end: at(salon, '10:00'), label: 'Dentist' },
  });
  await signIn(page, manager);
  await page.goto(`/app/working-hours/${provider.id}`);
  for (const [action, confirm] of [
    ['Remove Dentist', 'Remove'],
    ['Clear hours', 'Clear'],
  ]) {
    await button(page, action).tap();
    await expectAccessible(page);
    await button(dialog(page), confirm).tap();
  }
  await expect(page.getByText('No time off is planned.')).toBeVisible();
  await expect(page.getByText('Open all day, every day')).toBeVisible();
});
