import { button, expectAccessible, field, title } from './support/screens';
import { expect, signIn, test } from './support/test';
import { registeredScreens, tour } from './support/tour';

const DESK = { width: 1280, height: 800 };

test.use({ permissions: ['camera'] });

async function expectAccessibleAtBothSizes(page) {
  for (const size of [page.viewportSize(), DESK]) {
    await page.setViewportSize(size);
    // A screen's body is drawn after its header, and is there once the browser has nothing to do.
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    await expectAccessible(page);
  }
}

test('the tour has every screen of the app', () => {
  expect(Object.keys(tour).sort()).toEqual(registeredScreens().sort());
});

for (const [screen, addressIn] of Object.entries(tour)) {
  test(`${screen} has no serious violation`, async ({ page, salon }) => {
    const address = `/app/${await addressIn(salon)}`;
    await signIn(page, salon.manager);
    await page.goto(address);
    await expect(title(page)).toBeVisible();
    await expectAccessibleAtBothSizes(page);
    // A screen that sent us elsewhere was not the one examined.
    expect(new URL(page.url()).pathname).toBe(address.split('?')[0]);
  });
}

for (const [screen, address, landmark] of [
  ['SignIn', 'sign-in', 'Username'],
  ['Setup', 'setup?code=any', 'Business name'],
]) {
  test(`${screen} has no serious violation`, async ({ page }) => {
    await page.goto(`/app/${address}`);
    await expect(page.getByLabel(landmark)).toBeVisible();
    await expectAccessibleAtBothSizes(page);
  });
}

test('CenterPicker has no serious violation', async ({ page, salon }) => {
  await salon.manager.api.createCenter({ body: { name: 'Harbor', timezone: 'America/Chicago' } });
  await signIn(page, salon.manager);
  await expect(title(page)).toHaveText('Choose a center');
  await expectAccessibleAtBothSizes(page);
});

test('at twice the font size, notes and typed text double, and no text leaves the screen', async ({
  page,
  salon,
}) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const address = await tour.GuestProfile(salon);
  await signIn(page, salon.manager);
  await page.goto(`/app/${address}`);
  await expect(page.getByText('Toner:', { exact: true })).toHaveCSS('font-size', '32px');
  const outside = await page
    .getByRole('main')
    .getByText(/\w/)
    .evaluateAll((all) =>
      all
        .filter((text) => text.getBoundingClientRect().right > innerWidth)
        .map((text) => text.textContent),
    );
  expect(outside).toEqual([]);

  await button(page, 'Edit').click();
  await expect(field(page, 'First name')).toHaveCSS('font-size', '32px');
});
