import { button, expectAccessible } from './support/screens';
import { expect, signIn, test } from './support/test';
import {
  bookVisit,
  drawOnPhoto,
  isNear,
  noteOf,
  onPhoto,
  QUARTERS,
  stageOf,
  swipe,
  waitingFiles,
} from './support/treatments';

test.use({ permissions: ['camera'] });

const RED = [224, 20, 44];
const arrow = {
  kind: 'arrow',
  color: 'red',
  weight: 6,
  from: { x: 100, y: 100 },
  to: { x: 300, y: 400 },
};

async function open(page, staff, url) {
  await signIn(page, staff);
  await page.goto(url);
}

test('acceptance 10: a before photo with an arrow is listed as original and annotated', async ({
  page,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await open(page, salon.provider, `/app/appointments/${visit.id}`);
  let taps = 0;
  const tap = async (name) => {
    taps += 1;
    await button(page, name).tap();
  };

  await tap(/^Treatment notes/);
  await tap('Before photo');
  await tap('Take photo');
  await expect.poll(async () => (await visit.record()).photos.length).toBe(1);
  expect(taps).toBe(3);

  await tap('Annotate');
  await drawOnPhoto(page, [0.2, 0.5], [0.8, 0.5]);
  taps += 1;
  await tap('Save');
  const photo = await visit.annotated();
  expect(taps).toBe(6);

  await expect(button(page, 'Before, original')).toBeVisible();
  await expect(button(page, 'Before, annotated')).toBeVisible();
  expect(isNear((await visit.pixels(photo.annotatedPath)).at(0.5, 0.5), RED)).toBe(true);
  expect((await visit.pixels(photo.originalPath)).redBox()).toBeNull();
  await expect.poll(() => waitingFiles(page)).toBe(0);
});

test('acceptance 12: without the camera, the explanation and the settings button show', async ({
  page,
  context,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await open(page, salon.provider, visit.url);
  await button(page, 'Before photo').tap();
  await expect(page.getByText(/needs permission to use the camera/)).toBeVisible();
  await button(page, 'Open settings').tap();
  await expect(page.getByText(/set Camera to Allow/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').tap();
  await noteOf(page).fill('No photos today');
  await expect.poll(async () => (await visit.record()).noteHtml).toBe('<p>No photos today</p>');
});

for (const [shape, width, height] of [
  ['portrait', 3000, 4000],
  ['landscape', 4000, 3000],
]) {
  for (const zoom of ['out', 'in']) {
    test(`an arrow drawn zoomed ${zoom} on a ${shape} photo is in its place in the copy`, async ({
      page,
      salon,
    }) => {
      const visit = await bookVisit(salon);
      const { id } = await visit.addPhoto(width, height);
      await open(page, salon.provider, `${visit.url}/photos/${id}`);
      if (zoom === 'in') {
        const { x, y } = await onPhoto(page, 0.3, 0.35);
        const spread = (side) => [20, 60].map((gap) => ({ x: x + side * gap, y }));
        await swipe(page, spread(-1), spread(1));
        await expect
          .poll(async () => (await page.getByTestId('sketch-photo').boundingBox()).width)
          .toBeGreaterThan(900);
      }
      await drawOnPhoto(page, [0.22, 0.35], [0.38, 0.35]);
      await expect(stageOf(page)).toHaveAccessibleName('Photo. 1 arrow');
      await button(page, 'Save').tap();

      const photo = await visit.annotated();
      const copy = await visit.pixels(photo.annotatedPath);
      expect([copy.width, copy.height]).toEqual([width * 0.64, height * 0.64]);
      const corners = [
        copy.at(0.02, 0.02),
        copy.at(0.98, 0.02),
        copy.at(0.98, 0.98),
        copy.at(0.02, 0.98),
      ];
      expect(corners.filter((color, quarter) => !isNear(color, QUARTERS[quarter]))).toEqual([]);
      const { left, right, top, bottom } = copy.redBox();
      for (const miss of [left - 0.22, right - 0.38, (top + bottom) / 2 - 0.35])
        expect(Math.abs(miss)).toBeLessThan(0.008);
      // The head is at the end where the finger lifted.
      const barb = 0.35 - (bottom - top) * 0.3;
      const inked = (from) =>
        Array.from({ length: 80 }, (_, n) => copy.at(from + n / 1000, barb)).some((color) =>
          isNear(color, RED),
        );
      expect([inked(0.22), inked(0.3)]).toEqual([false, true]);

      const original = await visit.pixels(photo.originalPath);
      expect([original.width, original.height, original.redBox()]).toEqual([width, height, null]);
    });
  }
}

test('stored marks can be moved, deleted, undone and added to, and leaving asks first', async ({
  page,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await visit.addPhoto(600, 800, { marks: [arrow] });
  await open(page, salon.provider, visit.url);
  await button(page, 'Before, annotated').tap();
  const choose = (name) => page.getByRole('radio', { name }).tap();

  await choose('Select');
  await drawOnPhoto(page, [1 / 3, 5 / 16], [1 / 2, 5 / 16]);
  await button(page, 'Delete mark').tap();
  await expect(stageOf(page)).toHaveAccessibleName('Photo. No marks');
  await button(page, 'Undo').tap();
  await choose('Pen');
  await choose('Yellow');
  await drawOnPhoto(page, [0.1, 0.9], [0.9, 0.9]);
  await button(page, 'Undo').tap();
  await button(page, 'Redo').tap();
  await choose('Text');
  await stageOf(page).tap();
  await page.getByRole('textbox', { name: 'Label' }).fill(' 4  units <b> ');
  await expectAccessible(page);
  await button(page, 'Add').tap();

  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await button(page, 'Save').tap();
  const { marks } = await visit.annotated();
  expect(marks).toMatchObject([
    { kind: 'arrow', from: { x: expect.closeTo(200, -1), y: expect.closeTo(100, -1) } },
    { kind: 'pen', color: 'yellow' },
    { kind: 'label', text: '4 units <b>' },
  ]);
});

test("last visit's marks start today's, and the two visits compare", async ({ page, salon }) => {
  const last = await bookVisit(salon, '2027-02-01T15:00:00Z');
  await last.addPhoto(600, 800, { marks: [arrow] });
  const visit = await bookVisit(salon);
  await visit.addPhoto(1200, 1600);
  await open(page, salon.provider, visit.url);
  await button(page, 'Before, original').tap();
  await button(page, 'Use last visit’s marks').tap();
  await button(page, 'Save').tap();
  expect((await visit.annotated()).marks).toMatchObject([{ weight: 12, to: { x: 600, y: 800 } }]);

  await button(page, 'Compare').tap();
  await expect(button(page, 'First photo: Before · Feb 1, 2027')).toBeVisible();
  await expect(button(page, 'Second photo: Before · Mar 1, 2027')).toBeVisible();
  await swipe(page, [
    { x: 195, y: 400 },
    { x: 78, y: 400 },
  ]);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '20');

  await button(page, /^Second photo/).tap();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Before, open photo').last().tap();
  await expect(button(page, 'Second photo: Before · Feb 1, 2027')).toBeVisible();
});

test('an After is aimed over the Before, and a retake takes its place', async ({ page, salon }) => {
  const visit = await bookVisit(salon);
  const before = await visit.addPhoto();
  const ids = async () => (await visit.record()).photos.map(({ id }) => id);
  await open(page, salon.provider, visit.url);
  await button(page, 'After photo').tap();
  await expect(page.getByTestId('ghost').locator('img')).toBeAttached();
  await button(page, 'Take photo').tap();
  await expect.poll(ids).toHaveLength(2);
  const [, blurred] = await ids();

  await button(page, 'Retake').tap();
  await button(page, 'Take photo').tap();
  await button(page, 'Another').tap();
  await button(page, 'Take photo').tap();
  await expect(page.getByText('2 photos saved')).toBeVisible();
  await expect.poll(ids).toHaveLength(3);
  expect(await ids()).toContain(before.id);
  expect(await ids()).not.toContain(blurred);
});

test('a failed upload keeps its files through a restart, and none is left once sent', async ({
  page,
  salon,
}) => {
  const visit = await bookVisit(salon);
  await open(page, salon.provider, visit.url);
  await page.route('**/treatment-records/*/photos', (route) =>
    route.fulfill({ status: 507, json: { code: 'disk_full', message: 'Disk full' } }),
  );
  await button(page, 'Before photo').tap();
  await button(page, 'Take photo').tap();
  await button(page, 'Annotate').tap();
  await drawOnPhoto(page, [0.2, 0.5], [0.8, 0.5]);
  await button(page, 'Save').tap();
  await expect(button(page, 'Before, annotated')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Retry now')).toBeVisible();
  await expect.poll(() => waitingFiles(page)).toBe(2);
  await page.unrouteAll();
  // The outbox's own retry may get there first.
  await button(page, 'Retry now').evaluateAll((found) => found[0]?.click());
  expect((await visit.annotated()).marks).toHaveLength(1);
  await expect.poll(() => waitingFiles(page)).toBe(0);
});

test('a manager withdraws a photo, on the record', async ({ page, salon }) => {
  const visit = await bookVisit(salon);
  await visit.addPhoto();
  await open(page, salon.manager, visit.url);
  await button(page, 'Before, original').tap();
  await button(page, 'Withdraw photo').tap();
  await button(page, 'Wrong guest').tap();
  await expectAccessible(page);
  await button(page, 'Withdraw').tap();
  await expect(page.getByText(/Mara Quinn withdrew a photo on .*: Wrong guest/)).toBeVisible();
  await expect(button(page, 'Before, original')).toBeHidden();
});
