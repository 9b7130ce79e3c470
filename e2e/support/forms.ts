import { button } from './screens';

export async function sign(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 30, y + 110);
  await page.mouse.down();
  for (const [across, down] of [
    [90, 30],
    [140, 120],
    [250, 40],
  ])
    await page.mouse.move(x + across, y + down, { steps: 5 });
  await page.mouse.up();
}

export const handBack = (page) => button(page, 'Staff: hold to continue').click({ delay: 1_000 });
