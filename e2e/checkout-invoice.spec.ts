import { emptySalon, smallSalon } from '@salon/sandbox/small-salon';
import { cutOffServer } from './support/offline';
import { button, choose, expectAccessible, field, title } from './support/screens';
import { expect } from './support/test';
import { figure, guestInChair, method, openBill, shown, stored, test, visit } from './support/till';

test('acceptance 5: a 50.00 service, 10% tax and a 5.00 tip total 60.00', async ({
  page,
  salon,
}) => {
  const invoice = await openBill(salon);
  await visit(page, salon.desk, `invoices/${invoice.id}`);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await field(page, 'Tip amount').fill('5,00');
  await expectAccessible(page);
  await button(page, 'Set tip').click();

  await expect(figure(page, 'Total $60.00')).toBeVisible();
  await expect(shown(page, 'Ana Reyes gets $5.00')).toBeVisible();
  await expect.poll(() => stored(salon, invoice)).toMatchObject({ tip: 500, total: 6000 });
  await expectAccessible(page);
});

test('acceptance 8: an upgrade takes three taps, is flagged, and is not offered once paid', async ({
  page,
  salon,
}) => {
  const { id } = await guestInChair(salon);
  await visit(page, salon.provider, `appointments/${id}`);
  await button(page, 'Add upgrade').click();
  await button(page, /^Argan oil/).click();
  await expectAccessible(page);
  await button(page, 'Add to invoice · $20.00').click();

  await button(page, 'Checkout').click();
  await expect(button(page, /Argan oil.*Upgrade/)).toBeVisible();
  await button(page, 'Take payment · $77.00').click();
  await method(page, 'Cash').click();
  await button(page, '$77.00, Exact').click();
  await button(page, 'Done').click();

  await expect(button(page, 'Rebook')).toBeVisible();
  await expect(shown(page, 'Completed').first()).toBeVisible();
  await expect(button(page, 'Add upgrade')).toBeHidden();
});

test('an upgrade made offline waits, then reaches the invoice', async ({ page, salon }) => {
  const invoice = await openBill(salon);
  await visit(page, salon.provider, `appointments/${invoice.appointmentId}`);
  await button(page, 'Add upgrade').click();
  await button(page, /^Argan oil/).click();
  const reconnect = await cutOffServer(page);
  await button(page, 'Add to invoice · $20.00').click();
  await expect(shown(page, 'Waiting to send').last()).toBeVisible();
  await button(page, 'Checkout').click();
  await expect(figure(page, 'Total $77.00')).toBeVisible();
  expect((await stored(salon, invoice)).items).toHaveLength(1);

  await reconnect();
  await expect
    .poll(async () => (await stored(salon, invoice)).items)
    .toMatchObject([{ name: 'Haircut' }, { name: 'Argan oil', addedAsUpgrade: true }]);
  await expect(shown(page, 'Waiting to send')).toHaveCount(0);
  await expect(figure(page, 'Total $77.00')).toBeVisible();
});

test('totals change before the server answers, and a refused edit is undone', async ({
  page,
  salon,
}) => {
  const invoice = await openBill(salon);
  const params = { id: invoice.id };
  await salon.desk.api.addLine({ params, body: { catalogItemId: salon.product.id } });
  await visit(page, salon.desk, `invoices/${invoice.id}`);
  const held = [];
  await page.route('**/items/*', (route) => void held.push(route));

  await button(page, 'Increase quantity of Argan oil').click();
  await button(page, 'Increase quantity of Argan oil').click();
  await expect(figure(page, 'Total $121.00')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect.poll(() => held.length).toBe(2);

  await salon.desk.api.takePayment({ params, body: { method: 'cash' } });
  await held[1].continue();
  await expect(shown(page, /^The change was undone/)).toBeVisible();
  await expect(figure(page, 'Total $99.00')).toBeVisible();
});

test('a line takes a price, a discount and a provider, and a free visit is closed on purpose', async ({
  page,
  salon,
}) => {
  const invoice = await openBill(salon);
  await visit(page, salon.desk, `invoices/${invoice.id}`);
  await button(page, /^Haircut/).click();
  await field(page, 'Price').fill('$45');
  await field(page, 'Discount').fill('45.01');
  await button(page, /^Save/).click();
  await expect(
    shown(page, 'The discount cannot be more than the amount of its line'),
  ).toBeVisible();

  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Percent' }).click();
  await field(page, 'Discount').fill('100');
  await choose(page, 'Provider', 'Ben Okafor');
  await button(page, 'Save · $0.00').click();
  await button(page, 'Close, nothing due').click();

  await expect(title(page)).toHaveText('Receipt');
  expect(await stored(salon, invoice)).toMatchObject({
    status: 'paid',
    items: [{ unitPrice: 4500, discount: 4500, providerId: salon.otherProvider.id }],
  });
});

test('a walk-in pays cash, and the change is shown', async ({ page, salon }) => {
  await visit(page, salon.desk, 'checkout');
  await expect(shown(page, 'Nobody is waiting to pay')).toBeVisible();
  await button(page, 'New sale').click();
  await page.getByRole('searchbox').fill('ARG');
  await expect(button(page, /^Haircut/)).toBeHidden();
  await button(page, /^Argan oil, /).click();
  await button(page, /^Argan oil, /).click();
  await button(page, 'Clear').click();
  await button(page, /^Haircut, /).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Ben Okafor' }).click();
  await expectAccessible(page);
  await button(page, 'Done · $99.00').click();

  await button(page, 'Take payment · $99.00').click();
  await method(page, 'Cash').click();
  await field(page, 'Amount tendered').fill('120');
  await expect(figure(page, 'Change due $21.00')).toBeVisible();
  await button(page, 'Take cash').click();
  await expect(title(page)).toHaveText('Receipt');
  await expect(figure(page, 'Change due $21.00')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Nobody is waiting to pay')).toBeVisible();
});

test('a membership for a walk-in asks who it is for', async ({ page, salon }) => {
  await salon.manager.api.createCatalogItem({
    params: { id: salon.center.id },
    body: { kind: 'membership', name: 'Blowout club', price: 10_000 },
  });
  await visit(page, salon.desk, 'checkout');
  await button(page, 'New sale').click();
  await button(page, /^Blowout club/).click();
  await button(page, /Zoë/).click();
  await button(page, 'Done · $110.00').click();
  await expect
    .poll(async () => (await salon.desk.api.listCheckoutQueue({ params: salon.center })).items)
    .toMatchObject([{ guestName: 'Zoë D’Ávila', itemNames: ['Blowout club'] }]);
});

test('an empty catalog blocks invoicing, and a manager discards the sale', async ({
  page,
  server,
}) => {
  const { manager } = await emptySalon(server);
  await visit(page, manager, 'checkout');
  await button(page, 'New sale').click();
  await expect(button(page, 'Open the catalog')).toBeVisible();
  await expect(shown(page, 'Add services in Employees/Settings')).toBeVisible();
  await expect(button(page, 'Take payment')).toBeDisabled();

  await button(page, 'Discard invoice').click();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await expect(shown(page, 'Nobody is waiting to pay')).toBeVisible();
});

test('the guest chooses a tip on a screen with no way into the rest', async ({ page, salon }) => {
  await guestInChair(salon);
  await visit(page, salon.desk, 'checkout');
  await button(page, /Zoë/).click();
  await button(page, 'Ask the guest').click();
  await expect(shown(page, 'Would you like to add a tip?')).toBeVisible();
  await expect(button(page, /^(Back|Menu)$/)).toBeHidden();
  await expectAccessible(page);

  await page.goBack();
  await button(page, '20%, $10.00').click();
  await expect(figure(page, 'Your total $65.00')).toBeVisible();
  await expect(button(page, /^(Back|Menu)$/)).toBeHidden();
  await button(page, 'Continue to payment').click();
  await expect(figure(page, 'Amount due $65.00')).toBeVisible();
});

/** The words on the top screen or sheet that are split over two lines, or stick out of their button. */
function squeezedWords(page) {
  return page.evaluate(() => {
    const top = [...document.querySelectorAll('[role=main], main, [role=dialog]')].at(-1);
    const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
    const squeezed = [];
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      const frame = (
        text.parentElement.closest('[role=button], [role=radio]') ?? top
      ).getBoundingClientRect();
      for (const { 0: word, index } of text.textContent.matchAll(/[^\s-]{2,}/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const [first, second] = range.getClientRects();
        if (second || first.right > frame.right + 1) squeezed.push(word);
      }
    }
    return squeezed;
  });
}

test('at 200% text, a bill in yen splits no word and clips no amount', async ({ page, server }) => {
  const salon = await smallSalon(server, { currency: 'JPY' });
  const { id } = await openBill(salon);
  const body = {
    catalogItemId: salon.service.id,
    providerId: salon.provider.id,
    unitPrice: 185_500,
  };
  await salon.desk.api.addLine({ params: { id }, body });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await visit(page, salon.desk, 'checkout');
  await expect(shown(page, 'Zoë D’Ávila')).toHaveCSS('font-size', '32px');

  for (const next of [/Zoë/, /^20%/, /^Take payment/, /^Cash,/, /Exact$/, /Same time$/]) {
    const control = button(page, next).or(page.getByRole('radio', { name: next }));
    await expect(control).toBeVisible();
    expect(await squeezedWords(page)).toEqual([]);
    await control.click();
  }
});
