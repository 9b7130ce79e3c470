import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { expectRefusal } from './harness';
import { salonWithTill, serverWithClock } from './till';

const server = await serverWithClock();
const strokes = [
  [
    { x: 10, y: 80 },
    { x: 60, y: 10 },
    { x: 140, y: 90 },
  ],
  [{ x: 150, y: 20 }],
];

async function paidSale() {
  const salon = await salonWithTill(server);
  const { manager, desk, center, business, sale, cash, service, of } = salon;
  await manager.api.updateCenter({ ...of(center), body: { requireSignature: true } });
  const invoice = await sale([service]);
  const payment = await cash(invoice);
  return {
    ...salon,
    invoice,
    payment,
    sign: (body) => desk.api.signPayment({ ...of(payment), body }),
    stored: async ({ signatureId }) => {
      const signature = await desk.api.getSignature({ params: { id: signatureId } });
      const file = await desk.api.getFile({ params: { path: signature.imagePath } });
      return { ...signature, picture: sharp(file) };
    },
    files: () => readdir(path.join(server.services.config.DATA_DIR, 'files', business.id)),
  };
}

test('an unsigned invoice stays paid and says so, until it is signed', async () => {
  const { invoice, reread, sign, stored } = await paidSale();
  expect(await reread(invoice)).toMatchObject({ status: 'paid', signatureMissing: true });
  const signature = await stored(await sign({ strokes }));
  expect((await reread(invoice)).signatureMissing).toBe(false);
  expect(signature.strokes).toEqual(strokes);
  const [ink] = (await signature.picture.stats()).channels;
  expect([ink.min < 60, ink.max]).toEqual([true, 255]);
});

test("keeps the device's picture, once", async () => {
  const { sign, stored, files } = await paidSale();
  const drawn = sharp({ create: { width: 90, height: 30, channels: 4, background: 'black' } });
  const body = {
    id: randomUUID(),
    strokes,
    png: (await drawn.png().toBuffer()).toString('base64'),
  };
  const [first, again] = await Promise.all([sign(body), sign(body)]);
  expect(again).toEqual(first);
  await expectRefusal(sign({ strokes }), 409, 'already_signed');
  const { picture, imagePath } = await stored(first);
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 90, height: 30 });
  expect(await files()).toEqual([imagePath]);
});

test('refuses no strokes, a picture that is not a PNG, and a voided payment', async () => {
  const { sign, payment, voidPayment, files } = await paidSale();
  await expectRefusal(sign({ strokes: [] }), 400);
  for (const bytes of ['<svg xmlns="http://www.w3.org/2000/svg"/>', '\x89PNG cut short'])
    await expectRefusal(sign({ strokes, png: btoa(bytes) }), 422, 'not_a_picture');
  await voidPayment(payment);
  await expectRefusal(sign({ strokes }), 409, 'not_signable');
  expect(await files()).toEqual([]);
});

test('asking for signatures later does not mark earlier sales', async () => {
  const { manager, center, sale, cash, reread, service, of } = await salonWithTill(server);
  const invoice = await sale([service]);
  await cash(invoice);
  await manager.api.updateCenter({ ...of(center), body: { requireSignature: true } });
  expect((await reread(invoice)).signatureMissing).toBe(false);
});
