import { addDays } from '@salon/core/time/calendar';
import { formatDateTime } from '@salon/core/time/display';
import { instantAt, localDateOf } from '@salon/core/time/zone';
import { banner, fetchedAhead, openFromMenu } from './support/offline';
import { button, choose, expectAccessible, title } from './support/screens';
import { expect, signIn, test } from './support/test';

/** The salon's book, with days counted from today at the center. */
function bookOf({ center, desk, guest, provider, service }) {
  const today = localDateOf(new Date().toISOString(), center.timezone);
  const at = (days: number, hour = 10) =>
    instantAt({ date: addDays(today, days), minute: hour * 60 }, center.timezone);
  const book = (start: string, others = {}) =>
    desk.api.createAppointment({
      body: {
        centerId: center.id,
        guestId: guest.id,
        providerId: provider.id,
        serviceId: service.id,
        start,
        ...others,
      },
    });
  const invoiceOf = ({ id }) =>
    desk.api.openInvoice({ body: { centerId: center.id, guestId: guest.id, appointmentId: id } });
  const pay = async (appointment) => {
    const { id, balance } = await invoiceOf(appointment);
    await desk.api.takePayment({ params: { id }, body: { method: 'cash', amount: balance } });
    return { appointment, receipt: `/app/invoices/${id}/receipt` };
  };
  return {
    at,
    book,
    invoiceOf,
    pay,
    when: (start: string) => formatDateTime(start, center.timezone, 'short'),
    /** Paid visits on those days. Gives the last. */
    visited: async (...days: number[]) => {
      let last;
      for (const day of days) last = await pay(await book(at(day)));
      return last;
    },
    bookOther: async (start: string) =>
      book(start, { guestId: (await desk.api.createGuest({ body: { firstName: 'Kim' } })).id }),
    booked: async () => {
      const { items } = await desk.api.listGuestAppointments({
        params: { id: guest.id },
        query: {},
      });
      return items.filter(({ status }) => status === 'booked').reverse();
    },
  };
}

const cardOn = (page) => page.getByRole('region', { name: 'Next visit' });
const timesOn = (page) => page.getByRole('radiogroup', { name: 'Free times' }).getByRole('radio');

async function bookFirstTime(page) {
  await timesOn(page).first().tap();
  await cardOn(page)
    .getByRole('button', { name: /^Book / })
    .tap();
  await expect(cardOn(page).getByText('Booked', { exact: true })).toBeVisible();
}

test('rebooking from Receipt takes 2 taps, for the whole visit without its upgrades', async ({
  page,
  salon,
}) => {
  const { at, book, pay, invoiceOf, booked, when } = bookOf(salon);
  const { manager, desk, center, service, product } = salon;
  const addService = (body) =>
    manager.api.createCatalogItem({
      params: { id: center.id },
      body: { kind: 'service', price: 9000, durationMinutes: 30, ...body },
    });
  const colour = await addService({
    name: 'Colour',
    followOnServiceId: service.id,
    gapMinutes: 30,
  });
  const visit = await book(at(0), { serviceId: colour.id });
  await desk.api.updateAppointment({ params: { id: visit.id }, body: { status: 'checked_in' } });
  const params = { id: (await invoiceOf(visit)).id };
  for (const { id } of [product, await addService({ name: 'Gloss' })]) {
    await desk.api.addLine({
      params,
      body: { catalogItemId: id, providerId: visit.providerId, addedAsUpgrade: true },
    });
  }
  const { receipt } = await pay(visit);
  await signIn(page, desk);
  await page.goto(receipt);

  await expect(timesOn(page)).toHaveCount(3);
  await expect(timesOn(page).first()).toHaveAccessibleName(`${when(at(28))}, Same time`);
  await expect(page.getByRole('button', { name: 'Pick a time to book' })).toBeInViewport({
    ratio: 1,
  });
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('touchend', () => (window.taps += 1), true);
  });
  await bookFirstTime(page);
  expect(await page.evaluate(() => window.taps)).toBe(2);
  await expect.poll(booked).toMatchObject([
    { serviceName: 'Colour', start: at(28), rebookedFromId: visit.id },
    { serviceName: 'Haircut', start: at(28, 11), kind: 'follow_on' },
  ]);
});

test("the desk sees a future booking, the provider's advice and the guest's rhythm", async ({
  page,
  salon,
}) => {
  const { at, book, visited, when } = bookOf(salon);
  const { appointment, receipt } = await visited(-70, -35, 0);
  await salon.provider.api.updateAppointment({
    params: { id: appointment.id },
    body: { returnInWeeks: 3 },
  });
  await book(at(10, 15));
  await signIn(page, salon.desk);
  await page.goto(receipt);

  const card = cardOn(page);
  const expectTarget = (days) =>
    expect(timesOn(page).first()).toHaveAccessibleName(`${when(at(days))}, Same time`);
  await expect(card.getByRole('status')).toContainText(`Already booked${when(at(10, 15))}`);
  await expect(card).toContainText('Their provider advises 3 weeks. Usually every 5 weeks.');
  await expectTarget(21);
  await card.getByRole('radio', { name: '5 weeks' }).tap();
  await expectTarget(35);
  await card.getByRole('radio', { name: '8 weeks' }).tap();
  await expectTarget(56);
  await card.getByRole('radio', { name: 'Other' }).tap();
  await card.getByLabel('Number of weeks').fill('9');
  await expectTarget(63);
});

test('a time that is taken meanwhile gives way to another', async ({ page, salon }) => {
  const { at, visited, bookOther, when } = bookOf(salon);
  const { receipt } = await visited(0);
  await signIn(page, salon.desk);
  await page.goto(receipt);
  await timesOn(page).first().tap();
  await bookOther(at(28));
  await expect(timesOn(page).first()).toHaveAccessibleName(when(at(28, 9)));
  await expect(page.getByRole('button', { name: 'Pick a time to book' })).toBeDisabled();
});

test('a standing booking previews each clash with another time', async ({ page, salon }) => {
  const { at, book, visited, bookOther, booked, when } = bookOf(salon);
  const { receipt } = await visited(0);
  await Promise.all([book(at(29)), bookOther(at(84)), bookOther(at(112))]);
  await signIn(page, salon.desk);
  await page.goto(receipt);
  await page.getByRole('button', { name: 'Standing booking' }).tap();

  const turn = (days) => page.getByRole('group', { name: when(at(days)) });
  await expect(turn(29)).toContainText('Already booked');
  await expect(turn(56)).toContainText('Free');
  await page.getByRole('button', { name: 'Decrease visits' }).tap();
  await turn(84)
    .getByRole('radio', { name: when(at(84, 11)) })
    .tap();
  await turn(112).getByRole('checkbox', { name: 'Skip this visit' }).tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Book 3 visits' }).tap();

  await expect(cardOn(page)).toContainText('and 2 more after that');
  await expect
    .poll(async () => (await booked()).map(({ start }) => start))
    .toEqual([at(29), at(56), at(84, 11), at(140)]);
});

test('Due back is one tap from rebooking, with a stand-in for a provider who left', async ({
  page,
  salon,
}) => {
  const { visited, booked } = bookOf(salon);
  const { appointment } = await visited(-147, -105, -63);
  await salon.manager.api.updateEmployee({
    params: { id: salon.provider.id },
    body: { active: false },
  });
  await signIn(page, salon.otherProvider);
  await openFromMenu(page, 'Due back');
  await expect(page.getByText('Usually every 6 weeks')).toBeVisible();
  await expect(page.getByText('3 weeks overdue')).toBeVisible();

  await page.getByRole('button', { name: 'Rebook Zoë D’Ávila' }).tap();
  await expect(cardOn(page)).toContainText(
    'Ana Reyes no longer takes bookings here. These times are with Ben Okafor.',
  );
  await expect(button(page, 'Call Zoë D’Ávila')).toBeVisible();
  await expectAccessible(page);
  await timesOn(page).last().tap();
  await cardOn(page)
    .getByRole('button', { name: /^Book .*M$/ })
    .tap();
  await expect
    .poll(booked)
    .toMatchObject([{ providerName: 'Ben Okafor', rebookedFromId: appointment.id }]);
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByText('Nobody is due back')).toBeVisible();
});

test("a provider rebooks a colleague's past visit from the profile, offline too", async ({
  page,
  context,
  salon,
}) => {
  const { at, visited, booked } = bookOf(salon);
  await visited(-7);
  await signIn(page, salon.otherProvider);
  await page.goto(`/app/guests/${salon.guest.id}`);
  await fetchedAhead(page);
  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();

  await page.getByRole('button', { name: 'Rebook Haircut' }).tap();
  await expect(cardOn(page)).toContainText('these times may be taken');
  await bookFirstTime(page);
  await expect(cardOn(page)).toContainText('Waiting to send');
  await context.setOffline(false);
  await expect.poll(booked).toMatchObject([{ start: at(21), providerName: 'Ana Reyes' }]);
  await expect(cardOn(page)).not.toContainText('Waiting to send');
});

test("Other times keeps the chosen weeks, from a colleague's visit too", async ({
  page,
  salon,
}) => {
  const { at, visited, booked } = bookOf(salon);
  const { appointment } = await visited(-7);
  await signIn(page, salon.otherProvider);
  await page.goto(`/app/guests/${salon.guest.id}`);
  await page.getByRole('button', { name: 'Rebook Haircut' }).tap();
  await page.getByRole('radio', { name: '6 weeks' }).tap();
  await page.getByRole('button', { name: 'Other times' }).tap();
  await page.getByRole('button', { name: /^Save/ }).tap();
  await expect.poll(booked).toMatchObject([{ start: at(35), rebookedFromId: appointment.id }]);
});

test('Other times keeps the chosen stand-in', async ({ page, salon }) => {
  const { visited } = bookOf(salon);
  const { receipt } = await visited(0);
  await salon.manager.api.updateEmployee({
    params: { id: salon.provider.id },
    body: { active: false },
  });
  await signIn(page, salon.desk);
  await page.goto(receipt);
  await choose(page, 'Book with', 'Mara Quinn');
  await button(page, 'Other times').tap();
  await expect(button(page, 'Provider: Mara Quinn')).toBeVisible();
});

test('a visit at another center is rebooked here, and says so', async ({ page, salon }) => {
  const { appointment } = await bookOf(salon).visited(-7);
  const { api } = salon.manager;
  const { id } = await api.createCenter({
    body: { name: 'Riverside', timezone: salon.center.timezone },
  });
  await api.createCatalogItem({
    params: { id },
    body: { kind: 'service', name: 'Haircut', price: 6000, durationMinutes: 45 },
  });
  await signIn(page, salon.manager);
  await button(page, /Riverside/).tap();
  await expect(title(page)).toHaveText('Home');
  await page.goto(`/app/appointments/${appointment.id}`);
  await button(page, 'Rebook').tap();
  await expect(button(page, 'Service: Haircut')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'at another center' })).toBeVisible();
  await expect(page.getByText('no longer offered')).toBeHidden();
});

test('a past visit offers its rebooking on its own screen, and then the new booking', async ({
  page,
  salon,
}) => {
  const { at, visited, booked } = bookOf(salon);
  const { appointment } = await visited(-7);
  await signIn(page, salon.provider);
  await page.goto(`/app/appointments/${appointment.id}`);
  await bookFirstTime(page);
  await expect.poll(booked).toMatchObject([{ start: at(21) }]);
  await button(page, 'Open booking').tap();
  await expect(button(page, 'Check in')).toBeVisible();
});
