import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { salonWithBook, serverAtNow } from './book';
import { expectRefusal } from './harness';

// What a program sends that knows the entities' fields, but not this server's own shapes.

const server = await serverAtNow();
const { manager, desk, guest, product, book } = await salonWithBook(server);
const { api } = manager;
const picture = sharp({ create: { width: 60, height: 40, channels: 3, background: 'white' } });
const png = await picture.png().toBuffer();

describe('marks', async () => {
  const params = await book('10:00');
  const add = (marks, files = {}) =>
    api.addPhoto({ params, body: { phase: 'before', marks }, files: { original: png, ...files } });

  it('may leave their ink out, and give points as pairs', async () => {
    expect((await add([{ kind: 'arrow', from: [1, 2], to: [30, 4] }])).marks).toEqual([
      { kind: 'arrow', color: 'red', weight: 8, from: { x: 1, y: 2 }, to: { x: 30, y: 4 } },
    ]);
  });

  it.each([[[{ type: 'arrow' }]], [{ arrows: [] }], [['arrow']]])(
    'such as %j are refused with an example',
    (marks) => expectRefusal(add(marks), 400, 'invalid_input', /such as \[\{"kind":"arrow"/),
  );

  it('are not stored without a copy that came under a wrong name', () =>
    expectRefusal(add([], { annotation: png }), 400, 'invalid_input', /original or annotated/));
});

describe('a signature', async () => {
  const fields = [{ key: 'sig', label: 'Signature', type: 'signature' }];
  const { id } = await api.createFormTemplate({ body: { kind: 'consent', title: 'Peel', fields } });
  const submit = (body) => api.submitForm({ body: { templateId: id, guestId: guest.id, ...body } });
  const strokes = [[[1, 2]]];

  it('may give points as pairs, and its picture as a data URL', async () => {
    const signature = { strokes, png: `data:image/png;base64,${png.toString('base64')}` };
    const { signatureId } = await submit({ signature, signatureId: null });
    const stored = await api.getSignature({ params: { id: signatureId } });
    expect(stored.strokes).toEqual([[{ x: 1, y: 2 }]]);
  });

  it.each([
    [{ answers: { sig: 'Zoë' } }, 422],
    [{ answers: { sig: { strokes } } }, 400],
    [{ signatureId: id }, 400],
    [{ signature: 'Zoë' }, 400],
    [{ signature: { png: 'AAAA' } }, 400],
  ])('sent as %j is refused with an example, not dropped', (body, status) =>
    expectRefusal(submit(body), status, undefined, /\{"strokes":\[\[/),
  );
});

it('can send a catalog item back whole, but not as another kind', async () => {
  const change = (body) => api.updateCatalogItem({ params: product, body });
  expect((await change({ ...product, price: 2500 })).price).toBe(2500);
  await expectRefusal(change({ kind: 'membership' }), 422, 'kind_fixed');
});

it('can book someone whose role it changed to provider, unless it said otherwise', async () => {
  const change = async (body) => (await api.updateEmployee({ params: desk, body })).bookable;
  expect(await change({ role: 'manager', bookable: false })).toBe(false);
  expect(await change({ role: 'front_desk' })).toBe(false);
  expect(await change({ role: 'provider' })).toBe(true);
});

it('is told when a name is too long to index, on either database', async () => {
  const syllables = (count) =>
    String.fromCodePoint(...Array.from({ length: count }, (_, n) => 0xac01 + n * 83));
  const add = (count) =>
    api.createGuest({ body: { firstName: syllables(count), lastName: syllables(count).slice(1) } });
  await add(30);
  await expectRefusal(add(120), 422, 'name_too_long');
});
