import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect } from './test';

export const stageOf = (page: Page) => page.getByRole('img', { name: /^Photo\./ });
export const noteOf = (page: Page) => page.getByRole('textbox', { name: 'Note' });

/** A haircut with the salon's provider, and ways to look at its record on the server. */
export async function bookVisit(salon, start = '2027-03-01T15:00:00Z') {
  const { center, guest, provider, service } = salon;
  const { api } = provider;
  const { id } = await api.createAppointment({
    body: {
      centerId: center.id,
      guestId: guest.id,
      providerId: provider.id,
      serviceId: service.id,
      start,
    },
  });
  const params = { id };
  const record = () => api.getTreatmentRecord({ params });
  return {
    id,
    url: `/app/treatments/${id}`,
    record,
    write: (noteHtml, author = provider) =>
      author.api.updateTreatmentRecord({ params, body: { noteHtml } }),
    addPhoto: async (width = 600, height = 800, body = {}) =>
      api.addPhoto({
        params,
        body: { phase: 'before', ...body },
        files: { original: await quartered(width, height) },
      }),
    /** The first photo, once its annotated copy has arrived. */
    annotated: async () => {
      await expect.poll(async () => (await record()).photos[0]?.annotatedPath).toBeTruthy();
      return (await record()).photos[0];
    },
    pixels: async (path) => pixelsOf(await api.getFile({ params: { path } })),
  };
}

/** Clockwise from the top left. None is near an ink's colour. */
export const QUARTERS = [
  [40, 120, 60],
  [120, 120, 120],
  [30, 30, 30],
  [60, 150, 150],
];

function quartered(width, height) {
  const raw = Buffer.from([0, 1, 3, 2].flatMap((quarter) => QUARTERS[quarter]));
  return sharp(raw, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}

async function pixelsOf(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const colorAt = (index) => [...data.subarray(index * 3, index * 3 + 3)];
  return {
    width,
    height,
    /** By shares of the width and the height. */
    at: (x, y) => colorAt(Math.floor(y * height) * width + Math.floor(x * width)),
    /** The box around all red ink, in shares, or null without any. */
    redBox() {
      let box = null;
      for (let index = 0; index < width * height; index += 1) {
        if (data[index * 3] < 180 || data[index * 3 + 1] > 70 || data[index * 3 + 2] > 90) continue;
        const [x, y] = [(index % width) / width, Math.floor(index / width) / height];
        box ??= { left: x, right: x, top: y, bottom: y };
        box = { ...box, left: Math.min(box.left, x), right: Math.max(box.right, x), bottom: y };
      }
      return box;
    },
  };
}

export const isNear = (color, wanted) => color.every((part, n) => Math.abs(part - wanted[n]) < 25);

/** Where a point of the photo, in shares of its width and height, is on the screen. */
export async function onPhoto(page: Page, x, y) {
  const box = await page.getByTestId('sketch-photo').boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Real touches: each finger goes from its first point to its second. */
export async function swipe(page: Page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const send = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  await send('touchStart', 0);
  for (let step = 1; step <= 8; step += 1) await send('touchMove', step / 8);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function drawOnPhoto(page: Page, from, to) {
  await swipe(page, [await onPhoto(page, ...from), await onPhoto(page, ...to)]);
}

/** How many photos wait, encrypted, in the browser's private storage. */
export function waitingFiles(page: Page) {
  return page.evaluate(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'waiting-files')) return 0;
    const answer = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await answer(indexedDB.open('waiting-files'));
    return answer(database.transaction('files').objectStore('files').count());
  });
}
