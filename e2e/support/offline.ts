import type { Page } from '@playwright/test';
import { expect } from './test';

export const banner = (page: Page) => page.getByRole('status').filter({ hasText: /^\W*Offline/ });

/** Resolves when the last thing that the app fetches ahead is on the disk. */
export async function fetchedAhead(page: Page) {
  const isStored = () =>
    Object.keys(localStorage).some(
      (key) => key.includes('listRecentGuests') && key.includes('"limit":200'),
    );
  await expect.poll(() => page.evaluate(isStored), { timeout: 90_000 }).toBe(true);
}

/**
 * Puts the server out of reach but leaves the app's own files, as a phone has them installed, so
 * that the page can be reloaded. Returns the way back.
 */
export async function cutOffServer(page: Page) {
  const isApi = (url: URL) => url.protocol === 'http:' && !url.pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.abort());
  return () => page.unroute(isApi);
}

export async function openFromMenu(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('navigation').getByRole('button', { name }).click();
}
