import type { Locator, Page } from '@playwright/test';
import { addDays } from '@salon/core/time/calendar';
import { instantAt, localDateOf } from '@salon/core/time/zone';
import type { SmallSalon } from '@salon/sandbox/small-salon';
import { button } from './screens';
import { expect, signIn } from './test';

/** A day ahead with no line at now, so that a test sees the same grid at any hour. */
export const bookingDay = ({ center }: SmallSalon) =>
  addDays(localDateOf(new Date().toISOString(), center.timezone), 3);

export function at(salon: SmallSalon, time: string, date = bookingDay(salon)) {
  const [hour, minute] = time.split(':').map(Number);
  return instantAt({ date, minute: hour * 60 + minute }, salon.center.timezone);
}

/** Zoë's haircut with Ana, unless `other` says otherwise. */
export function booking(salon: SmallSalon, time: string, other = {}) {
  const { center, guest, provider, service } = salon;
  const ids = { guestId: guest.id, providerId: provider.id, serviceId: service.id };
  return { centerId: center.id, ...ids, start: at(salon, time), ...other };
}

export const book = (salon: SmallSalon, time: string, other = {}) =>
  salon.desk.api.createAppointment({ body: booking(salon, time, other) });

export async function storedDay(salon: SmallSalon, date = bookingDay(salon)) {
  const params = { id: salon.center.id };
  return (await salon.desk.api.listDayAppointments({ params, query: { date } })).items;
}

export const addGuest = ({ desk }: SmallSalon, firstName: string, lastName: string) =>
  desk.api.createGuest({ body: { firstName, lastName, phone: '212 555 0177' } });

export const addService = ({ manager, center }: SmallSalon, name: string, fields = {}) =>
  manager.api.createCatalogItem({
    params: { id: center.id },
    body: { kind: 'service', name, price: 3000, durationMinutes: 30, ...fields },
  });

export const grid = (page: Page) => page.getByRole('region', { name: /^Schedule for/ });

export const card = (page: Page, name: RegExp) => button(grid(page), name);

export async function openSchedule(page: Page, salon: SmallSalon, user = salon.desk) {
  await signIn(page, user);
  await page.goto(`/app/schedule?date=${bookingDay(salon)}`);
  await expect(grid(page)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function middleOf(target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where a provider's column meets a time, read off the names and hours as a person would. */
export async function slotPoint(page: Page, providerName: string, time: string) {
  const [hour, minute] = time.split(':').map(Number);
  const label = (of: number) =>
    middleOf(grid(page).getByText(`${of % 12 || 12} ${of < 12 ? 'AM' : 'PM'}`, { exact: true }));
  const [from, to] = [await label(hour), await label(hour + 1)];
  const { x } = await middleOf(button(page, new RegExp(`^${providerName}:`)));
  return { x, y: from.y + ((to.y - from.y) * (minute + 4)) / 60 };
}

export async function tapSlot(page: Page, providerName: string, time: string) {
  const { x, y } = await slotPoint(page, providerName, time);
  await page.touchscreen.tap(x, y);
}

export const startTime = (page: Page, name: string | RegExp) =>
  page.getByRole('radiogroup', { name: 'Start time' }).getByRole('radio', { name });
