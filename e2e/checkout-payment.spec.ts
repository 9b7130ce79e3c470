import { addMinutes } from '@salon/core/time/calendar';
import { addService } from './support/book';
import { cutOffServer } from './support/offline';
import { button, expectAccessible, field, title } from './support/screens';
import { expect } from './support/test';
import { figure, guestInChair, method, openBill, shown, stored, test, visit } from './support/till';

const charges = (terminal) => terminal.ledger.map(({ amount }) => amount);

async function atPayment(page, salon, user = salon.desk) {
  const invoice = await openBill(salon);
  await visit(page, user, `invoices/${invoice.id}/payment`);
  return invoice;
}

test('acceptance 6: with the reader disconnected, cards are off', async ({
  page,
  salon,
  terminal,
}) => {
  terminal.unplug();
  await atPayment(page, salon);
  await expect(shown(page, 'Reader not connected')).toBeVisible();
  await expect(method(page, 'Card')).toBeDisabled();
  await expect(method(page, 'Phone wallet')).toBeDisabled();
  await expect(method(page, 'Cash')).toBeEnabled();
  await expectAccessible(page);

  terminal.plugIn();
  await expect(method(page, 'Card')).toBeEnabled();
});

test('acceptance 7: a card pays the invoice, completes the visit and earns', async ({
  page,
  salon,
  terminal,
}) => {
  const { id } = await guestInChair(salon);
  await visit(page, salon.provider, 'checkout');
  await button(page, /Zoë/).click();
  await page.getByRole('radio', { name: /^20%/ }).click();
  await button(page, 'Take payment · $65.00').click();
  await method(page, 'Card').click();
  await expect(figure(page, 'Paid in full $65.00')).toBeVisible();

  const appointment = await salon.desk.api.getAppointment({ params: { id } });
  expect(appointment.status).toBe('completed');
  expect((await stored(salon, { id: appointment.invoiceId })).status).toBe('paid');
  expect(charges(terminal)).toEqual([6500]);
  await page.goto('/app/earnings');
  await expect(figure(page, 'Commission $20.00')).toBeVisible();
  await expect(figure(page, 'Tips $10.00')).toBeVisible();
});

test('payment waits for a change of service that is still being sent', async ({ page, salon }) => {
  await addService(salon, 'Fringe trim', { price: 1000 });
  const { id } = await guestInChair(salon, ['checked_in']);
  await salon.desk.api.openInvoice({ body: { appointmentId: id } });
  await visit(page, salon.desk, `appointments/${id}`);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route(
    (url) => url.pathname === `/appointments/${id}`,
    async (route) => {
      if (route.request().method() === 'PATCH') await held;
      await route.continue();
    },
  );
  await button(page, 'Change service').click();
  await page.getByRole('radio', { name: /^Fringe trim/ }).click();
  await button(page, 'Checkout').click();
  await button(page, /^Take payment/).click();
  await expect(shown(page, /still on its way to the invoice/)).toBeVisible();
  await expect(method(page, 'Cash')).toBeDisabled();

  letThrough();
  await expect(figure(page, 'Amount due $11.00')).toBeVisible();
  await expect(method(page, 'Cash')).toBeEnabled();
});

for (const { tip, taps, total } of [
  { tip: null, taps: 3, total: 5500 },
  { tip: /^18%/, taps: 4, total: 6400 },
]) {
  test(`${taps} taps lead from the queue to Receipt by card`, async ({ page, salon, terminal }) => {
    await guestInChair(salon);
    await visit(page, salon.desk, 'checkout');
    let counted = 0;
    await page.exposeFunction('countTap', () => counted++);
    await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));

    await button(page, /Zoë/).tap();
    if (tip) await page.getByRole('radio', { name: tip }).tap();
    await button(page, /^Take payment/).tap();
    await method(page, 'Card').tap();
    await expect(title(page)).toHaveText('Receipt');
    expect(counted).toBe(taps);
    expect(charges(terminal)).toEqual([total]);
  });
}

test('paying before Start warns that it ends the visit', async ({ page, salon }) => {
  const { id } = await guestInChair(salon, ['checked_in']);
  await visit(page, salon.desk, 'checkout');
  await button(page, /Zoë.*Checked in/).click();
  await button(page, /^Take payment/).click();
  await expect(shown(page, /Paying ends it/)).toBeInViewport();

  await salon.provider.api.updateAppointment({ params: { id }, body: { status: 'in_service' } });
  await expect(shown(page, /Paying ends it/)).toBeHidden();
});

test('a decline gives its reason, and a retry pays', async ({ page, salon, terminal }) => {
  terminal.payments.push({ does: 'decline', reason: 'Not enough balance' });
  const invoice = await atPayment(page, salon);
  await method(page, 'Card').click();
  await expect(shown(page, 'Not enough balance')).toBeVisible();
  await expect(method(page, 'Cash')).toBeEnabled();

  await button(page, 'Try again').click();
  await expect(title(page)).toHaveText('Receipt');
  expect((await stored(salon, invoice)).payments).toMatchObject([
    { status: 'failed' },
    { status: 'succeeded' },
  ]);
  expect(charges(terminal)).toEqual([5500]);
  await button(page, 'Timeline').click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Not enough balance' })).toBeVisible();
  await expectAccessible(page);
});

test('a split mixes cash, a short approval and a wallet', async ({ page, salon, terminal }) => {
  terminal.payments.push({ does: 'approve', amount: 1000 }, { does: 'approve', by: 'wallet' });
  const invoice = await atPayment(page, salon);
  await method(page, 'Split').click();
  await expectAccessible(page);
  await button(page, /^3 ways/).click();
  await expect(figure(page, 'Part 1 of 3 $18.34')).toBeVisible();
  await method(page, 'Cash').click();
  await expectAccessible(page);
  await button(page, /^\$20\.00/).dblclick();
  await expect(figure(page, 'Change due $1.66')).toBeVisible();

  await button(page, 'Next payment · $18.33').click();
  await method(page, 'Card').click();
  await expect(shown(page, 'The card covered only $10.00')).toBeVisible();
  await button(page, 'Next payment · $26.66').click();
  await method(page, 'Phone wallet').click();
  await expect(title(page)).toHaveText('Receipt');
  expect((await stored(salon, invoice)).payments).toMatchObject([
    { method: 'cash', amount: 1834 },
    { method: 'card', amount: 1000 },
    { method: 'wallet', amount: 2666 },
  ]);
});

test('a part by amount is at most the balance, and a double tap charges it once', async ({
  page,
  salon,
  terminal,
}) => {
  await atPayment(page, salon);
  await method(page, 'Split').click();
  await button(page, 'By amount').click();
  await field(page, 'Amount of this part').fill('55.01');
  await button(page, 'Continue').click();
  await expect(shown(page, 'A payment cannot be more than the balance')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Amount of this part').fill('12,5');
  await button(page, 'Continue').click();

  await method(page, 'Card').dblclick();
  await expect(figure(page, 'Left to pay $42.50')).toBeVisible();
  expect(charges(terminal)).toEqual([1250]);
});

test('a lost reply and a restart end in one charge', async ({ page, salon, terminal }) => {
  const invoice = await atPayment(page, salon);
  await expect(method(page, 'Card')).toBeEnabled();
  const reconnect = await cutOffServerAfterPayment(page);
  await method(page, 'Card').click();
  await expect(shown(page, 'The result is not known yet')).toBeVisible();
  await expect(shown(page, 'Payments need a connection')).toBeVisible();
  await expect.poll(() => charges(terminal)).toEqual([5500]);

  await page.goto('/app/checkout');
  await reconnect();
  await button(page, 'Check payment').click();
  await expect(title(page)).toHaveText('Receipt');
  expect((await stored(salon, invoice)).payments).toHaveLength(1);
  expect(charges(terminal)).toEqual([5500]);
  await button(page, 'Done').click();
  await expect(shown(page, 'Nobody is waiting to pay')).toBeVisible();
  await expect(button(page, 'Check payment')).toBeHidden();
});

/** The payment arrives, but neither its reply nor any later word of it gets back. */
async function cutOffServerAfterPayment(page) {
  await page.route(/\/payments/, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  return () => page.unroute(/\/payments/);
}

/** Takes cash in a request that never arrives, restarts the app, and returns that request. */
async function loseCashRequest(page) {
  const isLost = page.waitForRequest('**/payments');
  await page.route('**/payments', (route) => route.abort(), { times: 1 });
  await method(page, 'Cash').click();
  await button(page, '$55.00, Exact').click();
  await expect(shown(page, 'The result is not known yet')).toBeVisible();
  const isUnknown = page.waitForResponse(
    (response) => /payments/.test(response.url()) && response.status() === 404,
  );
  await page.reload();
  await isUnknown;
  await expect(shown(page, 'The result is not known yet')).toBeVisible();
  return (await isLost).postDataJSON();
}

test('a request that never arrived waits for Retry, which reuses its id', async ({
  page,
  salon,
}) => {
  const invoice = await atPayment(page, salon);
  const lost = await loseCashRequest(page);
  expect((await stored(salon, invoice)).payments).toEqual([]);

  await button(page, 'Retry').click();
  await expect(title(page)).toHaveText('Receipt');
  expect((await stored(salon, invoice)).payments).toMatchObject([{ id: lost.id }]);
});

test('Cancel makes the server refuse a request that arrives late', async ({ page, salon }) => {
  const invoice = await atPayment(page, salon);
  const body = await loseCashRequest(page);
  await button(page, 'Cancel payment').click();
  await expect(shown(page, 'The payment was cancelled. Nothing was charged.')).toBeVisible();

  await expect(
    salon.desk.api.takePayment({ params: { id: invoice.id }, body }),
  ).rejects.toMatchObject({
    code: 'payment_cancelled',
  });
  await expect(method(page, 'Cash')).toBeEnabled();
});

test('payments need a connection, and none is queued', async ({ page, salon, terminal }) => {
  const invoice = await atPayment(page, salon);
  await expect(method(page, 'Card')).toBeEnabled();
  const reconnect = await cutOffServer(page);
  await expect(shown(page, 'Payments need a connection')).toBeVisible();
  for (const name of ['Card', 'Phone wallet', 'Cash'])
    await expect(method(page, name)).toBeDisabled();

  await reconnect();
  await expect(method(page, 'Card')).toBeEnabled();
  expect((await stored(salon, invoice)).payments).toEqual([]);
  expect(charges(terminal)).toEqual([]);
});

test('a payment from another device is picked up, cancelled and taken again', async ({
  page,
  salon,
  terminal,
}) => {
  terminal.payments.push({ does: 'wait' }, { does: 'wait' });
  const invoice = await openBill(salon);
  await salon.provider.api.takePayment({ params: { id: invoice.id }, body: { method: 'card' } });
  await visit(page, salon.desk, 'checkout');
  await button(page, /Zoë.*On the reader/).click();
  await expect(shown(page, 'Swipe, dip or tap the card')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Demo card' })).toBeHidden();
  await button(page, 'Cancel payment').click();

  await button(page, 'Try again').click();
  await expect.poll(() => terminal.play({ does: 'approve' })).toBe(true);
  await expect(title(page)).toHaveText('Receipt');
  expect(charges(terminal)).toEqual([5500]);
});

test('a manager settles by hand a payment that the reader never answers', async ({
  page,
  server,
  salon,
  terminal,
}) => {
  terminal.payments.push({ does: 'hang' });
  const invoice = await atPayment(page, salon, salon.manager);
  await method(page, 'Card').click();
  await expect.poll(() => terminal.waitingFor).not.toBeNull();
  terminal.unplug();

  server.travelTo(addMinutes(new Date().toISOString(), 3));
  await button(page, 'It was charged').click();
  await button(page, 'Shown on the reader’s slip').click();
  await expectAccessible(page);
  await button(page, 'Settle by hand').click();
  await expect(title(page)).toHaveText('Receipt');
  expect((await stored(salon, invoice)).payments).toMatchObject([
    { status: 'succeeded', settledByHand: true },
  ]);
});

test.afterEach(({ server }) => server.travelTo(new Date().toISOString()));

test.describe('on the desk', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  test('a guest is checked out by keyboard alone', async ({ page, salon, terminal }) => {
    await guestInChair(salon);
    await visit(page, salon.desk, 'checkout');
    async function press(control) {
      await expect(control).toBeEnabled();
      const isFocused = () => control.evaluate((element) => element === document.activeElement);
      for (let tabs = 0; tabs < 40 && !(await isFocused()); tabs++)
        await page.keyboard.press('Tab');
      await expect(control).toBeFocused();
      await expect(control).toHaveCSS('outline-style', 'solid');
      await page.keyboard.press('Enter');
    }

    await press(button(page, /Zoë/));
    await expect(page.locator(':focus')).toContainText('Add item');
    await press(button(page, 'Add item'));
    await expect(button(page, /^Argan oil/)).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeFocused();
    await page.keyboard.type('arg');
    await page.keyboard.press('Enter');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Add item')).toBeFocused();
    await press(page.getByRole('radio', { name: /^20%/ }));
    await press(button(page, 'Take payment · $87.00'));
    await expect(method(page, 'Card')).toBeVisible();
    await press(button(page, 'Back'));
    await expect(button(page, 'Take payment · $87.00')).toBeFocused();
    await page.keyboard.press('Enter');
    await press(method(page, 'Card'));
    await press(button(page, 'Done'));
    await expect(shown(page, 'Nobody is waiting to pay')).toBeVisible();
    expect(charges(terminal)).toEqual([8700]);
  });
});
