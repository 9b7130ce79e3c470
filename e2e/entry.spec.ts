import { signInAs, TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { issueSetupCode } from '@salon/server/auth/set-up';
import { setBusinessEnabled } from '@salon/server/cli/accounts';
import { openFromMenu } from './support/offline';
import { button, expectAccessible, field, fillIn, title } from './support/screens';
import { expect, signIn, test } from './support/test';

test('acceptance 1: a wrong password is refused and Sign-in stays', async ({ page, salon }) => {
  await page.goto('/app/');
  await fillIn(page, { Username: salon.desk.username, Password: 'not the password' });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Incorrect username or password');
  await expect(field(page, 'Username')).toHaveValue(salon.desk.username);
  await expectAccessible(page);

  await field(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(title(page)).toHaveText('Home');
});

test('a disabled business is told so', async ({ page, salon, server }) => {
  await setBusinessEnabled(server.services.database, salon.business.id, false);
  await page.goto('/app/');
  await fillIn(page, { Username: salon.desk.username, Password: TEST_PASSWORD });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('This account is not enabled for mobile');
});

test('the set-up link creates a salon and signs its manager in', async ({
  page,
  server,
  salon,
}) => {
  const username = `owner.${crypto.randomUUID()}`;
  await page.goto(`/app/setup?code=${await issueSetupCode(server.services.database)}`);
  await expect(button(page, 'Time zone: Asia/Tokyo')).toBeVisible();
  await expect(button(page, 'Currency: JPY')).toBeVisible();
  await button(page, 'Create salon').click();
  await expect(field(page, 'Business name')).toBeFocused();
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await expectAccessible(page);

  await fillIn(page, {
    'Business name': 'Hana Studio',
    'Tax rate': '8,875 %',
    'Center name': 'Ginza',
    'Your name': 'Hana Mori',
    Username: salon.desk.username,
    Password: TEST_PASSWORD,
  });
  await button(page, /^Currency:/).click();
  await page.getByRole('searchbox').fill('euro');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'EUR, Euro' }).click();
  await button(page, 'Create salon').click();
  await expect(page.getByRole('alert')).toContainText(/username/i);

  await field(page, 'Username').fill(username);
  await button(page, 'Create salon').click();
  await expect(title(page)).toHaveText('Home');
  await expect(button(page, /Add what you sell/)).toBeVisible();
  const { api } = await signInAs(server.url, username);
  expect(await api.getWorkplace()).toMatchObject({
    business: { name: 'Hana Studio', currency: 'EUR', taxRate: 8.875 },
    centers: [{ name: 'Ginza', timezone: 'Asia/Tokyo' }],
  });
});

test('someone with two centers picks one, and the choice outlives a reload', async ({
  page,
  salon,
}) => {
  await salon.manager.api.createCenter({ body: { name: 'Harbor', timezone: 'America/Chicago' } });
  await signIn(page, salon.manager);
  await expect(title(page)).toHaveText('Choose a center');
  await expectAccessible(page);
  await button(page, /Harbor/).click();
  await expect(title(page)).toHaveText('Home');
  await page.reload();
  await expect(page.getByRole('main').getByText('Harbor')).toBeVisible();
});

for (const [role, manages] of [
  ['provider', false],
  ['desk', false],
  ['manager', true],
] as const) {
  test(`Home, the drawer and Settings fit the role: ${role}`, async ({ page, salon }) => {
    await signIn(page, salon[role]);
    for (const card of [/^Schedule, 0/, /^Guests,/, /^Checkout queue, 0/, /^My earnings, \$0.00/]) {
      await expect(button(page, card)).toBeVisible();
    }
    await expect(button(page, /^Employees,/)).toBeVisible({ visible: manages });
    await expect(page.getByText('No appointments today')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Menu').click();
    await expect(button(page, 'Settings')).toBeVisible();
    await expect(button(page, 'Employees')).toBeVisible({ visible: manages });
    await button(page, 'Settings').click();
    await expect(button(page, 'Change password')).toBeVisible();
    await expect(page.getByRole('radiogroup', { name: 'Slot length' })).toBeVisible({
      visible: manages,
    });

    await page.goto('/app/employees');
    await expect(title(page)).toHaveText(manages ? 'Employees' : 'Home');
  });
}

test('the browser’s Back, Forward and reload follow the screens', async ({ page, salon }) => {
  await signIn(page, salon.desk);
  await openFromMenu(page, 'Guests');
  await button(page, /Zoë D’Ávila/).click();
  await expect(page).toHaveURL(`/app/guests/${salon.guest.id}`);
  await page.goBack();
  await expect(title(page)).toHaveText('Guests');
  await page.goForward();
  await expect(title(page)).toHaveText('Zoë D’Ávila');
  await page.reload();
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('Home');
});

test('on a desk the drawer stays open, and signing out asks first', async ({ page, salon }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, salon.desk);
  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(button(page, 'Menu')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Username')).toBeVisible();
  await page.goto('/app/guests');
  await expect(field(page, 'Username')).toBeVisible();
});

test('outside a secure context the desk says how to open it', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await page.goto('/app/');
  await expect(title(page)).toHaveText('Open this over https');
  await expect(field(page, 'Password')).toBeHidden();
});
