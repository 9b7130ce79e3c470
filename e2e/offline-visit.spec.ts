import { addDays } from '@salon/core/time/calendar';
import { instantAt, localDateOf } from '@salon/core/time/zone';
import { handBack, sign } from './support/forms';
import { banner, cutOffServer, fetchedAhead, openFromMenu } from './support/offline';
import { button, choose, expectAccessible, fillIn } from './support/screens';
import { expect, signIn, test } from './support/test';
import { drawOnPhoto, noteOf, waitingFiles } from './support/treatments';

test.use({ permissions: ['camera'] });

const todayAt = ({ center }) => localDateOf(new Date().toISOString(), center.timezone);
const cardOf = (page, name) => button(page, new RegExp(`^${name}, Haircut`));

async function goOffline(page, user) {
  await signIn(page, user);
  await fetchedAhead(page);
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
}

async function bookNewGuest(page) {
  await openFromMenu(page, /Schedule/);
  await button(page, 'Book').tap();
  await button(page, /^Guest:/).tap();
  await button(page, 'New guest').tap();
  await fillIn(page, { 'First name': 'Noor', 'Last name': 'Haddad', Phone: '415 555 0188' });
  await button(page, 'Save guest').tap();
  await choose(page, 'Service', /Haircut/);
  await page.getByRole('radio', { name: /^2:00 PM/ }).tap();
  await button(page, 'Save').tap();
  await expect(cardOf(page, 'Noor Haddad')).toHaveAccessibleName(/waiting/i);
}

async function signConsent(page) {
  await button(page, /Treatment consent/).tap();
  await page.getByRole('checkbox', { name: /I agree/ }).tap();
  await sign(page);
  await button(page, 'Submit').tap();
  await handBack(page);
  await expect(button(page, /Treatment consent/)).toHaveCount(0);
}

async function recordTreatment(page) {
  await button(page, 'Treatment notes').tap();
  await noteOf(page).fill('6N, 20 vol');
  await button(page, 'Before photo').tap();
  await button(page, 'Take photo').tap();
  await button(page, 'Annotate').tap();
  await drawOnPhoto(page, [0.2, 0.2], [0.6, 0.6]);
  await button(page, 'Save').tap();
  await expect(button(page, 'Before, annotated')).toContainText('Waiting');
}

test('a whole visit made offline survives a restart, and reaches the server exactly once', async ({
  page,
  context,
  salon,
}) => {
  test.slow();
  const { api } = salon.manager;
  await goOffline(page, salon.provider);
  await bookNewGuest(page);
  await cardOf(page, 'Noor Haddad').tap();
  await button(page, 'Check in').tap();
  await signConsent(page);
  await button(page, 'Start').tap();
  await button(page, 'Add upgrade').tap();
  await button(page, /^Argan oil/).tap();
  await button(page, /^Add to invoice/).tap();
  await button(page, 'Checkout').tap();
  await expect(page.getByText('Payments need a connection')).toBeVisible();
  await recordTreatment(page);
  // The form's PDF, the photo and its annotated copy.
  await expect.poll(() => waitingFiles(page)).toBe(3);
  const waiting = await banner(page).innerText();

  const reconnect = await cutOffServer(page);
  await context.setOffline(false);
  await page.reload();
  await expect(noteOf(page)).toHaveText('6N, 20 vol');
  await expect(button(page, 'Before, annotated')).toContainText('Waiting');
  await expect(banner(page)).toHaveText(waiting, { useInnerText: true });
  expect((await api.searchGuests({ query: { q: 'noor' } })).items).toEqual([]);

  await reconnect();
  await expect(banner(page)).toBeHidden();
  const unsent = () => Object.keys(localStorage).filter((key) => key.includes('/outbox'));
  await expect.poll(() => page.evaluate(unsent), { timeout: 60_000 }).toEqual([]);
  await expect.poll(() => waitingFiles(page)).toBe(0);

  const guests = (await api.searchGuests({ query: { q: 'noor' } })).items;
  expect(guests).toMatchObject([{ lastName: 'Haddad' }]);
  const ofGuest = { params: { id: guests[0].id }, query: {} };
  const appointments = (await api.listGuestAppointments(ofGuest)).items;
  expect(appointments).toMatchObject([{ status: 'in_service' }]);
  const [{ id, invoiceId }] = appointments;
  expect((await api.getInvoice({ params: { id: invoiceId } })).items).toMatchObject([
    { name: 'Haircut', qty: 1 },
    { name: 'Argan oil', qty: 1, addedAsUpgrade: true },
  ]);
  expect((await api.listGuestForms(ofGuest)).items).toMatchObject([
    { status: 'signed', appointmentId: id, pdfPath: expect.any(String) },
  ]);
  expect((await api.listGuestTreatments(ofGuest)).items).toMatchObject([
    {
      noteHtml: '<p>6N, 20 vol</p>',
      photos: [{ phase: 'before', annotatedPath: expect.any(String), marks: [{}] }],
    },
  ]);
  expect((await api.listNoteVersions({ params: { id }, query: {} })).items).toHaveLength(1);
});

test('a booking that clashes on its return offers the nearest free times', async ({
  page,
  context,
  salon,
}) => {
  const { center, desk, guest, provider, service } = salon;
  const date = addDays(todayAt(salon), 3);
  const at = (hour) => instantAt({ date, minute: hour * 60 }, center.timezone);
  await goOffline(page, provider);
  await openFromMenu(page, /Schedule/);
  for (let day = 0; day < 3; day++) await button(page, 'Next day').tap();
  await button(page, 'Book').tap();
  await button(page, /^Guest:/).tap();
  await expectAccessible(page);
  await button(page, /Zoë D’Ávila/).tap();
  await choose(page, 'Service', /Haircut/);
  await page.getByRole('radio', { name: /^2:00 PM/ }).tap();
  await button(page, 'Save').tap();
  await expect(banner(page)).toContainText('1 change waiting');

  await desk.api.createAppointment({
    body: {
      centerId: center.id,
      guestId: guest.id,
      providerId: provider.id,
      serviceId: service.id,
      start: at(13.5),
    },
  });
  await context.setOffline(false);
  await button(page, /1 change to review/).tap();
  await expect(page.getByText('Provider busy at this time')).toBeVisible();
  await expect(button(page, '2:15 PM')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Discard').tap();
  await expectAccessible(page);
  await button(page, 'Not now').tap();
  await button(page, '2:30 PM').tap();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  const starts = async () =>
    (await desk.api.listDayAppointments({ params: { id: center.id }, query: { date } })).items.map(
      ({ start }) => start,
    );
  await expect.poll(starts).toEqual([at(13.5), at(14.5)]);
});

test('from a cold start without the server, bookings never opened can be moved and cancelled', async ({
  page,
  salon,
}) => {
  const { center, desk, guest, provider, service } = salon;
  const date = addDays(todayAt(salon), 14);
  const at = (hour) => instantAt({ date, minute: hour * 60 }, center.timezone);
  const book = (hour) =>
    desk.api.createAppointment({
      body: {
        centerId: center.id,
        guestId: guest.id,
        providerId: provider.id,
        serviceId: service.id,
        start: at(hour),
      },
    });
  const [moved, cancelled] = [await book(10), await book(16)];
  await signIn(page, desk);
  await fetchedAhead(page);
  const reconnect = await cutOffServer(page);

  await page.goto(`/app/appointments/${moved.id}`);
  await button(page, 'Move').tap();
  await page.getByRole('radio', { name: /^2:00 PM/ }).tap();
  await button(page, /^Move/).tap();
  await expect(banner(page)).toContainText('1 change waiting');
  await page.goto(`/app/appointments/${cancelled.id}`);
  await button(page, 'Cancel').tap();
  await fillIn(page, { Reason: 'Unwell' });
  await button(page.getByRole('dialog'), /^Cancel/).tap();
  await expect(banner(page)).toContainText('2 changes waiting');

  await reconnect();
  const day = async () =>
    (await desk.api.listDayAppointments({ params: { id: center.id }, query: { date } })).items;
  await expect.poll(day).toMatchObject([
    { start: at(14), status: 'booked' },
    { status: 'cancelled', cancelReason: 'Unwell' },
  ]);
});
