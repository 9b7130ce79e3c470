import { noonZone } from '@salon/sandbox/noon-zone';
import { smallSalon } from '@salon/sandbox/small-salon';
import { openFromMenu } from './support/offline';
import { button, expectAccessible, field, fillIn, title } from './support/screens';
import { expect, signIn, test as base } from './support/test';

// A center where it is about noon, so that a sale and its void fall on one day.
const test = base.extend({
  salon: async ({ server }, use) => {
    await use(await smallSalon(server, { timezone: noonZone() }));
  },
});

test.beforeEach(async ({ page, salon }) => {
  await signIn(page, salon.manager);
  await openFromMenu(page, 'Guests');
});

test('search finds a guest by plain spelling or by phone', async ({ page, salon }) => {
  await salon.desk.api.createGuest({ body: { firstName: 'Ida', lastName: 'Berg' } });
  for (const search of ['davila zoe', '555 0142']) {
    await expect(button(page, /Ida Berg/)).toBeVisible();
    await page.getByRole('searchbox').fill(search);
    await expect(button(page, /Ida Berg/)).toBeHidden();
    await expect(button(page, /Zoë D’Ávila/)).toContainText('No visits yet');
    await button(page, 'Clear').click();
  }
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No guests found')).toBeVisible();
  await expectAccessible(page);
});

test('a search that finds nobody starts the new guest', async ({ page }) => {
  await page.getByRole('searchbox').fill('nora lind');
  await button(page, 'Add “nora lind”').click();
  await expect(field(page, 'Last name')).toHaveValue('Lind');
  await expectAccessible(page);
  await button(page, 'Save guest').click();
  await expect(title(page)).toHaveText('Nora Lind');
});

test('a long list keeps its place while a profile covers it', async ({ page, salon }) => {
  for (let number = 10; number < 50; number++) {
    await salon.desk.api.createGuest({ body: { firstName: `Guest ${number}` } });
  }
  const last = button(page, /Zoë D’Ávila/);
  await expect(button(page, /Guest 15/)).toBeVisible();
  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /Guest 49/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await last.click();
  await expect(title(page)).toHaveText('Zoë D’Ávila');
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
});

test('a known phone is pointed out, and still allowed', async ({ page, salon }) => {
  await button(page, 'New guest').click();
  await fillIn(page, {
    'First name': 'Mia',
    Phone: '415-555-0142',
    'E-mail': 'mia@',
    Tags: 'VIP, teen,',
  });
  await page.getByLabel('Date of birth').fill('2010-01-01');
  await expect(button(page, 'Use Zoë D’Ávila')).toBeVisible();
  await button(page, 'Save guest').click();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/Enter an e-mail address/);
  await expectAccessible(page);

  await field(page, 'E-mail').clear();
  await button(page, 'Save guest').click();
  await expect(title(page)).toHaveText('Mia');
  await expect(page.getByText('Jan 1, 2010')).toBeVisible();
  await expect
    .poll(async () => (await salon.desk.api.searchGuests({ query: { q: 'mia' } })).items)
    .toMatchObject([{ email: null, dateOfBirth: '2010-01-01', tags: ['VIP', 'teen'] }]);
});

test('an edit leaves alone what a colleague changed meanwhile', async ({ page, salon }) => {
  const params = { id: salon.guest.id };
  await button(page, /Zoë D’Ávila/).click();
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('Sensitive scalp');
  await salon.desk.api.updateGuest({ params, body: { email: 'new@example.com' } });
  await button(page, 'Save guest').click();
  await expect(page.getByText('new@example.com')).toBeVisible();
  await expect
    .poll(() => salon.desk.api.getGuest({ params }))
    .toMatchObject({ notes: 'Sensitive scalp', email: 'new@example.com' });
});

test('leaving typed text asks first, by the button and by the browser', async ({ page }) => {
  await button(page, 'New guest').click();
  await field(page, 'First name').fill('Half done');
  await page.goBack();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'First name')).toHaveValue('Half done');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(title(page)).toHaveText('Guests');
});

test('a sale shows on the profile and in the provider’s earnings, and so does its void', async ({
  page,
  salon,
}) => {
  const { api } = salon.manager;
  const { center, guest, provider, service } = salon;
  const club = await api.createCatalogItem({
    params: { id: center.id },
    body: { kind: 'membership', name: 'Blow-dry club', price: 10000, termMonths: 12 },
  });
  const { invoiceId } = await sell(api, { center, guest, provider }, [service, club]);

  await button(page, /Zoë D’Ávila/).click();
  await expect(button(page, /Haircut, Blow-dry club/)).toContainText('$170.00');
  await expectAccessible(page);
  await button(page, 'Cancel Blow-dry club').click();
  await expectAccessible(page);
  await button(page, 'Cancel membership').click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();

  await page.goto('/app/earnings');
  await button(page, 'Employee').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Ana Reyes' }).click();
  await expect(page.getByText('Zoë D’Ávila · 40% of $50.00')).toBeVisible();
  await expect(page.getByLabel('Day total $25.00')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/\$25\.00$/);

  const { payments } = await api.getInvoice({ params: { id: invoiceId } });
  await api.voidPayment({ params: { id: payments[0].id }, body: { reason: 'Wrong guest' } });
  await expect(page.getByText('Wrong guest')).toHaveCount(2);
  await expect(page.getByLabel('Day total $0.00')).toBeVisible();
  await expectAccessible(page);
});

/** Paid in cash, with a tip of 5.00. */
async function sell(api, { center, guest, provider }, items) {
  const { id } = await api.openInvoice({ body: { centerId: center.id, guestId: guest.id } });
  const params = { id };
  for (const item of items) {
    await api.addLine({ params, body: { catalogItemId: item.id, providerId: provider.id } });
  }
  const { total } = await api.updateInvoice({ params, body: { tip: 500 } });
  await api.takePayment({
    params,
    body: { id: crypto.randomUUID(), method: 'cash', amount: total },
  });
  return { invoiceId: id };
}
