import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium, expect, type Browser, type Locator, type Page } from '@playwright/test';
import { noonZone } from '@salon/sandbox/noon-zone';
import { DEMO_PASSWORD, frontDesk, providers } from '@salon/sandbox/sample/people';
import { fillSampleSalon } from '@salon/sandbox/sample/sample-salon';
import { signInAs, type Staff } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { installedBrowser } from '../lib/browser.mjs';
import { saveStrip, type Size } from './frame';

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };
const SETTLE_MS = 1_000;

const root = path.resolve(import.meta.dirname, '../..');
const images = path.join(root, 'docs/images');

async function signedIn(browser: Browser, url: string, user: Staff, size: Size): Promise<Page> {
  const page = await browser.newPage({ baseURL: url, viewport: size, hasTouch: size === PHONE });
  await page.goto('/app/');
  await page.getByLabel('Username').fill(user.username);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Username').waitFor({ state: 'hidden' });
  return page;
}

async function shoot(page: Page, address: string, ready: Locator): Promise<Buffer> {
  await page.goto(`/app/${address}`);
  await ready.first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 30_000 });
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

/** The colorist's guests give the fullest invoice and the marked photo. */
async function subjectsOf(
  { api, centerIds: [centerId = ''] }: Staff,
  { id }: Staff,
): Promise<{
  appointmentId: string;
  photoAddress: string;
}> {
  const { items } = await api.listDayAppointments({ params: { id: centerId }, query: {} });
  const own = items.filter(({ providerId }) => providerId === id);
  const inChair = [...own, ...items].find(({ status }) => status === 'in_service');
  if (!inChair) throw new Error('The sample salon has nobody in a chair');
  for (const { guestId } of [...own, ...items]) {
    const records = await api.listGuestTreatments({ params: { id: guestId }, query: {} });
    const record = records.items.find(({ photos }) => photos.length > 0);
    const photo = record?.photos.find(({ annotatedPath }) => annotatedPath);
    if (record && photo)
      return {
        appointmentId: inChair.id,
        photoAddress: `treatments/${record.id}/photos/${photo.id}`,
      };
  }
  throw new Error('The sample salon has no marked photo');
}

async function takePictures(browser: Browser, url: string): Promise<void> {
  const desk = await signInAs(url, frontDesk.username, DEMO_PASSWORD);
  const provider = await signInAs(url, providers[0]?.username ?? '', DEMO_PASSWORD);
  const { appointmentId, photoAddress } = await subjectsOf(desk, provider);
  const params = await desk.api.openInvoice({ body: { appointmentId } });
  await desk.api.updateInvoice({ params, body: { tip: Math.round(params.subtotal / 5) } });

  const wide = await signedIn(browser, url, desk, DESK);
  const grid = (page: Page): Locator => page.getByRole('region', { name: /^Schedule for/ });
  await saveStrip(path.join(images, 'desk.png'), [await shoot(wide, 'schedule', grid(wide))], DESK);

  const phone = await signedIn(browser, url, desk, PHONE);
  const shots = [
    await shoot(phone, 'home', phone.getByText('Checkout queue').filter({ visible: true })),
    await shoot(phone, 'schedule', grid(phone)),
    await shoot(phone, `invoices/${params.id}`, phone.getByText('Take payment')),
  ];
  const { balance } = await desk.api.getInvoice({ params });
  await desk.api.takePayment({ params, body: { method: 'cash', tendered: balance } });
  const chair = await signedIn(browser, url, provider, PHONE);
  shots.push(
    await shoot(phone, `invoices/${params.id}/receipt`, phone.getByText('Other times')),
    await shoot(chair, photoAddress, chair.getByTestId('sketch-photo')),
  );
  await saveStrip(path.join(images, 'phone.png'), shots, PHONE);
}

await mkdir(images, { recursive: true });
const server = await startTestServer({ webDir: path.join(root, 'dist/web') });
const browser = await chromium.launch({ executablePath: installedBrowser() });
try {
  await fillSampleSalon(server.services, noonZone());
  await takePictures(browser, server.url);
  console.log(`Wrote phone.png and desk.png to ${images}`);
} finally {
  await browser.close();
  await server.close();
}
