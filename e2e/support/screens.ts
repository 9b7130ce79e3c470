import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** A text field on the top screen. */
export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

export const title = (page: Page) => page.getByRole('heading', { level: 1 });

export async function fillIn(within: Page | Locator, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(within, name).fill(value);
}

export async function choose(page: Page, label: string, option: string | RegExp) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog', { name: label }).getByRole('radio', { name: option }).click();
}

export async function expectAccessible(page: Page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    grave.flatMap(({ nodes }) => nodes.map((node) => `${node.html} ${node.failureSummary}`)),
  ).toEqual([]);
}
