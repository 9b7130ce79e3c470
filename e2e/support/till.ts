import type { Page } from '@playwright/test';
import type { Invoice } from '@salon/core/contract/invoices';
import { instantAt, wallTimeOf } from '@salon/core/time/zone';
import type { SmallSalon } from '@salon/sandbox/small-salon';
import { pairStandIn, type PairedStandIn } from '@salon/sandbox/terminal/pair-stand-in';
import { button } from './screens';
import { test as base, signIn } from './test';

/** `terminal` is a stand-in that the salon's manager has paired. */
export const test = base.extend<{ terminal: PairedStandIn }>({
  terminal: async ({ salon }, use) => {
    const terminal = await pairStandIn(salon);
    await use(terminal);
    await terminal.close();
  },
});

/** Zoë in Ana's chair for a 50.00 haircut, which comes to 55.00 with tax. */
export async function guestInChair(
  { desk, center, guest, provider, service }: SmallSalon,
  steps = ['checked_in', 'in_service'],
) {
  const { date, minute } = wallTimeOf(new Date().toISOString(), center.timezone);
  const appointment = await desk.api.createAppointment({
    body: {
      centerId: center.id,
      guestId: guest.id,
      providerId: provider.id,
      serviceId: service.id,
      start: instantAt({ date, minute: minute - (minute % center.slotMinutes) }, center.timezone),
    },
  });
  for (const status of steps) {
    await desk.api.updateAppointment({ params: { id: appointment.id }, body: { status } });
  }
  return appointment;
}

export async function openBill(salon: SmallSalon) {
  const { id: appointmentId } = await guestInChair(salon);
  return salon.desk.api.openInvoice({ body: { appointmentId } });
}

export const stored = ({ desk }: SmallSalon, { id }: Pick<Invoice, 'id'>) =>
  desk.api.getInvoice({ params: { id } });

export async function visit(page: Page, user: { username: string }, path: string) {
  await signIn(page, user);
  await page.goto(`/app/${path}`);
}

export const method = (page: Page, name: string) => button(page, new RegExp(`^${name},`));

/** A line of a totals card, or the large amount in a header: "Total $60.00". */
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Text on the top screen only. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + 40, y + height * 0.6);
  await page.mouse.down();
  for (let step = 1; step <= 24; step++) {
    const along = 40 + ((width - 80) * step) / 24 + Math.cos(step) * 18;
    await page.mouse.move(x + along, y + height * 0.6 - Math.sin(step) * 36);
  }
  await page.mouse.up();
}
