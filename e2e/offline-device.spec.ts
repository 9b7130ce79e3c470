import { banner, cutOffServer, fetchedAhead } from './support/offline';
import { expect, signIn, test } from './support/test';

test('the banner follows the network, and whether the server answers', async ({
  page,
  context,
  salon,
}) => {
  await signIn(page, salon.desk);
  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await context.setOffline(false);
  await expect(banner(page)).toBeHidden();

  const reconnect = await cutOffServer(page);
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await reconnect();
  await expect(banner(page)).toBeHidden();
});

test('nothing about a guest can be read from the browser’s storage', async ({ page, salon }) => {
  await signIn(page, salon.desk);
  await fetchedAhead(page);
  const stored = await page.evaluate(() => JSON.stringify({ ...localStorage }));
  for (const secret of [salon.guest.email, salon.guest.phone, salon.desk.name]) {
    expect(stored).not.toContain(secret);
  }
  const extractable = await page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const reading = opening.result
            .transaction('keyval')
            .objectStore('keyval')
            .get('vault-key');
          reading.onsuccess = () => resolve(reading.result.extractable);
        };
      }),
  );
  expect(extractable).toBe(false);
});

test('one tab owns the outbox', async ({ page, context, salon }) => {
  const elsewhere = 'Salon POS is open in another tab';
  await signIn(page, salon.desk);
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(second.getByText(elsewhere)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();

  await second.getByRole('button', { name: 'Use it here' }).click();
  await expect(second.getByRole('button', { name: 'Menu' })).toBeVisible();
  await expect(page.getByText(elsewhere)).toBeVisible();

  await second.close();
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('twelve hours without a touch end the session and wipe the cache', async ({ page, salon }) => {
  await page.clock.install();
  await signIn(page, salon.desk);
  await fetchedAhead(page);
  await page.clock.fastForward('11:00:00');
  await page.keyboard.press('Shift');
  await page.clock.fastForward('11:00:00');
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();

  await page.clock.fastForward('01:05:00');
  await expect(page.getByText('You were signed out after 12 hours without use')).toBeVisible();
  const cached = () => Object.keys(localStorage).filter((key) => key.startsWith('vault/'));
  await expect.poll(() => page.evaluate(cached)).toEqual([]);
});
