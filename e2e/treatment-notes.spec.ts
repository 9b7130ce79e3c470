import { button, expectAccessible } from './support/screens';
import { expect, signIn, test } from './support/test';
import { bookVisit, drawOnPhoto, noteOf, stageOf, waitingFiles } from './support/treatments';

test.use({ permissions: ['camera'] });

const storedNote = (visit) => expect.poll(async () => (await visit.record()).noteHtml);

test('a note is saved as it is typed, through Back and a restart', async ({ page, salon }) => {
  const visit = await bookVisit(salon);
  await signIn(page, salon.provider);
  await page.goto(visit.url);
  await button(page, 'Heading').tap();
  await expect(noteOf(page)).toBeFocused();
  await page.keyboard.type('Mix\n');
  await button(page, 'Bulleted list').tap();
  await button(page, 'Bold').tap();
  await page.keyboard.type('6N & 7G');
  await button(page, 'Back').tap();
  const typed = '<h2>Mix</h2><ul><li><p><strong>6N &amp; 7G</strong></p></li></ul>';
  await storedNote(visit).toBe(typed);

  await page.goto(visit.url);
  await page.route('**/treatment-records/*', (route) =>
    route.request().method() === 'PATCH'
      ? route.fulfill({ status: 503, json: {} })
      : route.fallback(),
  );
  const refused = page.waitForResponse((response) => response.status() === 503);
  await noteOf(page).fill('1.5 * 2 * 3');
  await refused;
  await page.reload();
  await expect(noteOf(page)).toHaveText('1.5 * 2 * 3');
  await page.unrouteAll();
  await storedNote(visit).toContain('1.5 * 2 * 3');
});

test('typing on while saves are confirmed never conflicts or loses a letter', async ({
  page,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await signIn(page, salon.provider);
  await page.goto(visit.url);
  await noteOf(page).tap();
  for (const words of ['one ', 'two', ' three']) {
    const sent = page.waitForRequest((request) => request.method() === 'PATCH');
    await page.keyboard.press('Shift+Enter');
    await page.keyboard.type(words);
    await sent;
  }
  await storedNote(visit).toBe('<p><br />one <br />two<br /> three</p>');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('allergies head the screen, and the last note starts the new one', async ({ page, salon }) => {
  const { desk, guest, provider } = salon;
  await desk.api.updateGuest({ params: guest, body: { notes: 'Allergic to PPD', tags: ['VIP'] } });
  await (await bookVisit(salon, '2027-02-01T15:00:00Z')).write('<p>6N, 20 vol</p>');
  const visit = await bookVisit(salon);
  await signIn(page, provider);
  await page.goto(visit.url);
  await expect(page.getByText('Allergic to PPD')).toBeInViewport();
  await button(page, 'Start from last note').tap();
  await expect(noteOf(page)).toHaveText('6N, 20 vol');
  await storedNote(visit).toBe('<p>6N, 20 vol</p>');
});

test("a colleague's edit shows at once, with who made it, and can be taken back", async ({
  page,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await signIn(page, salon.provider);
  await page.goto(visit.url);
  await noteOf(page).fill('Level six');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await visit.write('<p>Level seven</p>', salon.manager);
  await expect(noteOf(page)).toHaveText('Level seven');

  await button(page, 'Earlier versions').tap();
  await expect(page.getByRole('dialog').getByText('Mara Quinn')).toBeVisible();
  await expect(page.getByText('six', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expectAccessible(page);
  await button(page, /^Restore/).tap();
  await expect(noteOf(page)).toHaveText('Level six');
  await storedNote(visit).toBe('<p>Level six</p>');
});

test('offline, a note, a photo and its marks wait, and then all arrive', async ({
  page,
  context,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await signIn(page, salon.provider);
  await page.goto(visit.url);
  await expect(noteOf(page)).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Facial').tap();
  await expect(page.getByText('Saved on this device', { exact: true })).toBeVisible();
  await button(page, 'Before photo').tap();
  await button(page, 'Take photo').tap();
  await button(page, 'Annotate').tap();
  await drawOnPhoto(page, [0.2, 0.2], [0.6, 0.6]);
  await button(page, 'Save').tap();
  await expect(button(page, 'Before, annotated')).toContainText('Waiting');
  await expect.poll(() => waitingFiles(page)).toBe(2);

  await context.setOffline(false);
  expect((await visit.annotated()).marks).toHaveLength(1);
  await storedNote(visit).toContain('<h2>Facial</h2>');
  await expect.poll(() => waitingFiles(page)).toBe(0);
});

test('the front desk reads the history from Guest profile, and cannot change it', async ({
  page,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await visit.write('<p>6N &lt;b&gt;</p>');
  const photo = await visit.addPhoto();
  const fetched = [];
  page.on('request', (request) =>
    fetched.push(...(/\/files\/(.+)/.exec(request.url())?.slice(1) ?? [])),
  );
  await signIn(page, salon.desk);
  await page.goto(`/app/guests/${salon.guest.id}`);
  const history = page.getByRole('list', { name: 'Treatment history' });
  await expect(history).toContainText('6N <b>');
  await expect(history.locator('img')).toBeAttached();
  expect(fetched).toEqual([photo.thumbnailPath]);

  await button(page, /Open record$/).tap();
  await button(page, 'Before, original').tap();
  await drawOnPhoto(page, [0.2, 0.2], [0.6, 0.6]);
  await expect(stageOf(page)).toHaveAccessibleName('Photo. No marks');
  await expect(button(page, 'Save')).toBeHidden();
});
