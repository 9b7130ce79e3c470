import { addDays } from '@salon/core/time/calendar';
import { emptySalon, signInAs, TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { cutOffServer, openFromMenu } from './support/offline';
import { button, choose, expectAccessible, field, fillIn, title } from './support/screens';
import { expect, signIn, test } from './support/test';

test('acceptance 2: a new service and a new guest are found by search', async ({
  page,
  server,
}) => {
  const { manager } = await emptySalon(server);
  await signIn(page, manager);
  await button(page, /^Employees,/).click();
  await button(page, 'Catalog').click();
  await button(page, 'New item').click();
  await fillIn(page, { Name: 'Signature cut', Price: '50.00', Duration: '60' });
  await button(page, 'Save').click();
  await page.getByRole('searchbox').fill('color');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('searchbox').fill('cut');
  await expect(button(page, /Signature cut/)).toContainText(/Service · 1 h\s*\$50\.00/);
  await expectAccessible(page);
  await button(page, 'Back').click();

  await openFromMenu(page, 'Guests');
  await expect(page.getByText('Add your first guest')).toBeVisible();
  await button(page, 'New guest').click();
  await fillIn(page, { 'First name': 'Nora', 'Last name': 'Lind', Phone: '212 555 0177' });
  await button(page, 'Save guest').click();
  await expect(title(page)).toHaveText('Nora Lind');
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No guests found')).toBeVisible();
  await page.getByRole('searchbox').fill('lind');
  await expect(button(page, /Nora Lind/)).toBeVisible();
});

test('a failed save says why and keeps what was typed', async ({ page, salon }) => {
  await signIn(page, salon.manager);
  await openFromMenu(page, 'Settings');
  await button(page, /^Catalog/).click();
  await button(page, 'New item').click();
  await fillIn(page, { Name: 'Root color', Price: '1,2,3' });
  await button(page, 'Save').click();
  await expect(field(page, 'Price')).toHaveAccessibleDescription(/unclear/);

  await field(page, 'Price').fill('85,50');
  await button(page, 'Save').click();
  await expect(field(page, 'Duration')).toHaveAccessibleDescription('A service needs a duration');

  await field(page, 'Duration').fill('30');
  await choose(page, 'Follow-on service', 'Haircut');
  await field(page, 'Processing gap').fill('35');
  const reconnect = await cutOffServer(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('No connection to the server');
  await expect(field(page, 'Price')).toHaveValue('85,50');
  await expectAccessible(page);

  await reconnect();
  await button(page, 'Save').click();
  await expect(title(page)).toHaveText('Catalog');
  const { items } = await salon.desk.api.listCatalog({
    params: { id: salon.center.id },
    query: { q: 'root' },
  });
  expect(items).toMatchObject([
    { price: 8550, durationMinutes: 30, followOnServiceId: salon.service.id, gapMinutes: 35 },
  ]);
});

test('an archived item leaves the sale list but can be brought back', async ({ page, salon }) => {
  const onSale = async () =>
    (await salon.desk.api.listCatalog({ params: { id: salon.center.id }, query: {} })).items;
  await signIn(page, salon.manager);
  await page.goto('/app/catalog');
  for (const count of [1, 2]) {
    await button(page, /Argan oil/).click();
    await page.getByRole('switch', { name: 'On sale' }).press('Space');
    await button(page, 'Save').click();
    await expect(title(page)).toHaveText('Catalog');
    await expect(page.getByText('Archived')).toBeVisible({ visible: count === 1 });
    expect(await onSale()).toHaveLength(count);
  }
});

test('a new employee can sign in with the password that the manager set', async ({
  page,
  salon,
  server,
}) => {
  const username = `lee.${crypto.randomUUID()}`;
  await signIn(page, salon.manager);
  await openFromMenu(page, 'Employees');
  await button(page, 'New employee').click();
  await fillIn(page, {
    Name: 'Lee Park',
    Username: salon.desk.username,
    Password: 'first password',
    'Commission rate': '12,5',
  });
  await page.getByRole('radio', { name: 'Front desk' }).click();
  await expect(page.getByRole('switch', { name: 'Bookable' })).not.toBeChecked();
  await button(page, 'Save').click();
  await expect(field(page, 'Username')).toHaveAccessibleDescription(/username/i);
  await expectAccessible(page);

  await field(page, 'Username').fill(username);
  await button(page, 'Save').click();
  await expect(button(page, /Lee Park/)).toContainText(/Front desk\s*Active/);
  expect(await signInAs(server.url, username, 'first password')).toMatchObject({
    commissionRate: 12.5,
    bookable: false,
  });
});

test('deactivating a provider shows their future bookings', async ({ page, salon }) => {
  const { center, guest, provider, service } = salon;
  const start = `${addDays(new Date().toISOString().slice(0, 10), 3)}T15:00:00Z`;
  await salon.desk.api.createAppointment({
    body: {
      centerId: center.id,
      guestId: guest.id,
      providerId: provider.id,
      serviceId: service.id,
      start,
    },
  });
  await signIn(page, salon.manager);
  await openFromMenu(page, 'Employees');
  await button(page, /Ana Reyes/).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await expect(page.getByText('Ana Reyes still has bookings')).toBeVisible();
  await expect(button(page, /Haircut.*Zoë D’Ávila/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /Ana Reyes/)).toContainText('Inactive');
});

test('a manager changes the center and the tax rate, then adds a center', async ({
  page,
  salon,
}) => {
  await signIn(page, salon.manager);
  await openFromMenu(page, 'Settings');
  await page.getByRole('radio', { name: '20 min' }).click();
  await choose(page, 'Default provider', 'Ben Okafor');
  await page.getByRole('switch', { name: 'Signature required' }).click();

  await button(page, /^Center details/).click();
  await expectAccessible(page);
  await button(page, /^Time zone:/).click();
  await page.getByRole('searchbox').fill('denver');
  await expect(page.getByRole('radio', { name: 'America/Denver' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'America/Denver' }).click();
  await button(page, 'Save').click();

  await button(page, /^Business and tax/).click();
  await expectAccessible(page);
  await field(page, 'Tax rate').fill('4.35');
  await button(page, 'Save').click();
  await expect(page.getByText('Tax rate 4.35% · USD')).toBeVisible();
  expect((await salon.desk.api.getWorkplace()).centers).toMatchObject([
    {
      slotMinutes: 20,
      defaultProviderId: salon.otherProvider.id,
      requireSignature: true,
      timezone: 'America/Denver',
    },
  ]);

  await button(page, 'Add a center').click();
  await expectAccessible(page);
  await field(page, 'Center name').fill('Harbor');
  await button(page, 'Save').click();
  await choose(page, 'Active center', 'Harbor');
  await expect(button(page, 'Active center: Harbor')).toBeVisible();
  await expect(page.getByRole('radio', { name: '15 min' })).toBeChecked();
});

test('anyone can change their own password', async ({ page, salon, server }) => {
  await signIn(page, salon.provider);
  await openFromMenu(page, 'Settings');
  await button(page, 'Change password').click();
  await fillIn(page, { 'Current password': 'a wrong guess', 'New password': 'battery staple' });
  await button(page, 'Save').click();
  await expect(field(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expectAccessible(page);
  await button(page, 'Keep editing').click();

  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await signInAs(server.url, salon.provider.username, 'battery staple')).id).toBe(
    salon.provider.id,
  );
});
