import { emptySalon, TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { card, middleOf } from './support/book';
import { openFromMenu } from './support/offline';
import { button, fillIn, title } from './support/screens';
import { expect, signIn, test } from './support/test';

const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('an empty business takes a guest from booking to a receipt and earnings', async ({
  page,
  server,
  browser,
}) => {
  const { manager } = await emptySalon(server);
  const username = `ana.${crypto.randomUUID()}`;
  await signIn(page, manager);

  await test.step('add a service, a product, a provider and a guest', async () => {
    await openFromMenu(page, 'Employees');
    await button(page, 'New employee').tap();
    await fillIn(page, {
      Name: 'Ana Reyes',
      Username: username,
      Password: TEST_PASSWORD,
      'Commission rate': '40',
    });
    await page.getByRole('radio', { name: 'Provider' }).tap();
    await button(page, 'Save').tap();

    await button(page, 'Catalog').tap();
    await button(page, 'New item').tap();
    await fillIn(page, { Name: 'Haircut', Price: '50.00', Duration: '60' });
    await button(page, 'Save').tap();
    await button(page, 'New item').tap();
    await page.getByRole('radio', { name: 'Product' }).tap();
    await fillIn(page, { Name: 'Argan oil', Price: '20' });
    await button(page, 'Save').tap();
    await expect(title(page)).toHaveText('Catalog');
    await button(page, 'Back').tap();

    await openFromMenu(page, 'Guests');
    await button(page, 'New guest').tap();
    await fillIn(page, { 'First name': 'Nora', 'Last name': 'Lind', Phone: '212 555 0177' });
    await button(page, 'Save guest').tap();
    await expect(title(page)).toHaveText('Nora Lind');
    await button(page, 'Back').tap();
  });

  await test.step('book the slot at now on Schedule', async () => {
    await openFromMenu(page, 'Schedule');
    await expect(page.getByText('Tap a time to book it.')).toBeVisible();
    const ana = button(page, /^Ana Reyes:/);
    // Waits until the drawer no longer covers it.
    await ana.tap({ trial: true });
    const [{ x }, { y }] = [await middleOf(ana), await middleOf(page.getByTestId('now-line'))];
    await page.touchscreen.tap(Math.min(x, 260), Math.min(y, 840));
    await button(page.getByRole('dialog'), /Nora Lind/).tap();
    await button(page, 'Save').tap();
    await card(page, /^Nora Lind, Haircut, .* with Ana Reyes, Booked/).tap();
  });

  await test.step('check in, start and add an upgrade', async () => {
    await button(page, 'Check in').tap();
    await button(page, 'Start').tap();
    await button(page, 'Add upgrade').tap();
    await button(page.getByRole('dialog'), /Argan oil/).tap();
    await button(page, 'Add to invoice · $20.00').tap();
    await expect(page.getByRole('heading', { name: 'Upgrades' })).toBeVisible();
    await button(page, 'Back').tap();
  });

  await test.step('take a tip and cash from the Checkout queue', async () => {
    await openFromMenu(page, /^Checkout queue/);
    await button(page, /Nora Lind.*\$77\.00/).tap();
    await expect(page.getByText('Upgrade', { exact: true })).toBeVisible();
    await page.getByRole('radio', { name: /^20%/ }).tap();
    await button(page, 'Take payment · $87.00').tap();
    await button(page, /^Cash,/).tap();
    await fillIn(page, { 'Amount tendered': '100' });
    await button(page, 'Take cash').tap();
    await expect(title(page)).toHaveText('Receipt');
    await expect(figure(page, 'Change due $13.00')).toBeVisible();
  });

  await test.step('the provider sees the completed visit and what it earned', async () => {
    const phone = await (await browser.newContext()).newPage();
    await signIn(phone, { username });
    await openFromMenu(phone, 'My earnings');
    for (const line of ['Commission $20.00', 'Tips $10.00', 'Day total $30.00']) {
      await expect(figure(phone, line)).toBeVisible();
    }
    await openFromMenu(phone, 'Schedule');
    await card(phone, /^Nora Lind.*Completed/).tap();
    await expect(button(phone, 'View invoice')).toBeVisible();
    await expect(button(phone, 'Add upgrade')).toBeHidden();
    await phone.context().close();
  });
});
