import { routes } from '@salon/core/contract/routes';
import { chanceFrom } from '@salon/sandbox/chance';
import { exampleNames, exampleOf } from '@salon/sandbox/examples/all';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { serverForFile } from '../harness';
import { stageOn, withValue } from './stage';

const server = await serverForFile();
const TRIES_PER_FIELD = Number(process.env.BAD_INPUT_TRIES ?? 6);

const nested = JSON.parse('['.repeat(500) + ']'.repeat(500));
const ofWrongType = [undefined, null, true, 7, 'text', [], {}, [null], nested];
const awkward = {
  string: [
    '',
    '   ',
    'a\0b',
    '\ud800',
    "'; drop table guests; --",
    '<script>1</script>',
    '__proto__',
    'constructor',
    '../../secret.key',
    '🙂'.repeat(40),
    'x'.repeat(200_000),
    '00000000-0000-0000-0000-000000000000',
    '1900-01-01',
    '2199-12-31',
    '2027-02-30',
    '1900-01-01T00:00:00Z',
    '2199-12-31T23:45:00-12:00',
    '2027-03-14T02:30:00',
    '+275760-09-13T00:00:00Z',
  ],
  number: [0, -1, 0.5, 1e-9, 99, 1e11, 2 ** 53, 1e308, '1'],
  array: [Array(5_001).fill(0), [[]], [{}]],
};

/** Every field that the contract describes, those inside lists and objects included. */
function fieldsOf(schema, path) {
  const [shape] = schema.anyOf ?? schema.oneOf ?? [schema];
  const inner = shape.items ? { 0: shape.items } : (shape.properties ?? {});
  const type = shape.type === 'integer' ? 'number' : shape.type;
  return [
    { path, type },
    ...Object.entries(inner).flatMap(([key, child]) => fieldsOf(child, [...path, key])),
  ];
}

function fieldsOfRoute(route) {
  const parts = ['params', 'query', 'body'].filter((part) => route[part]);
  const fields = parts.flatMap((part) =>
    fieldsOf(z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }), [part]),
  );
  return fields.filter(({ path }) => path.length > 1 || (path[0] === 'body' && !route.files));
}

/** The server connects to these, so they only get values that the contract refuses. */
const isAddress = (path) => ['host', 'port', 'url', 'security'].includes(path.at(-1));

/** A URL cannot carry a lone surrogate, and Node refuses one this long before any route sees it. */
const fitsUrl = (value) => String(value).isWellFormed() && String(value).length < 5_000;

async function expectClearAnswer(api, name, input, description) {
  const { status, body } = await api.send(name, input);
  expect(status, `${description}: ${body?.message}`).toBeLessThan(500);
  if (status >= 400)
    expect(body, description).toMatchObject({
      code: expect.any(String),
      message: expect.stringMatching(/\w/),
    });
  return status;
}

it.each(
  exampleNames.filter((name) => routes[name].params ?? routes[name].query ?? routes[name].body),
)('%s answers bad input without a 5xx', { timeout: 300_000 }, async (name) => {
  const route = routes[name];
  const chance = chanceFrom(`bad input ${name}`);
  const stage = await stageOn(server);
  let example = await exampleOf(name, stage);

  for (const { path, type } of fieldsOfRoute(route)) {
    for (let attempt = 0; attempt < TRIES_PER_FIELD; attempt += 1) {
      const value = chance.pick(
        attempt % 3 === 0 ? ofWrongType : (awkward[type] ?? awkward.string),
      );
      const input = withValue(example, path, value);
      if (path[0] !== 'body' && !fitsUrl(value)) continue;
      if (isAddress(path) && route.body.safeParse(input.body).success) continue;
      const status = await expectClearAnswer(
        stage.api,
        name,
        input,
        `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`,
      );
      if (status < 300 && route.method !== 'GET') example = await exampleOf(name, stage);
    }
  }
  for (const file of Object.keys(route.files ?? {})) {
    for (const bytes of [
      new Uint8Array(),
      Buffer.from('not a file'),
      stage.jpeg.subarray(0, 400),
      new Uint8Array(26 * 1024 * 1024),
    ]) {
      const input = withValue(example, ['files', file], bytes);
      expect(
        await expectClearAnswer(stage.api, name, input, `${file} of ${bytes.length} bytes`),
      ).toBeGreaterThanOrEqual(400);
    }
  }
});
