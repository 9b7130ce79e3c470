import { setTimeout as delay } from 'node:timers/promises';
import { hash, verify } from '@node-rs/argon2';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { hashPassword, passwordMatches } from '../src/auth/secrets';
import { storeAnnotated, storeOriginal } from '../src/treatments/pictures';

vi.mock('@node-rs/argon2', () => ({ hash: vi.fn(), verify: vi.fn() }));

function overlapMeter() {
  const meter = { running: 0, most: 0 };
  const metered = async (work) => {
    meter.most = Math.max(meter.most, ++meter.running);
    await delay(20);
    return work().finally(() => (meter.running -= 1));
  };
  return { meter, metered };
}

it('hashes one password at a time, and goes on after one fails', async () => {
  const { meter, metered } = overlapMeter();
  vi.mocked(hash).mockImplementation(() => metered(async () => 'hash'));
  vi.mocked(verify).mockImplementation(() => metered(() => Promise.reject(new Error('damaged'))));
  const outcomes = await Promise.allSettled([
    passwordMatches('a', 'stored'),
    hashPassword('b'),
    passwordMatches('c', undefined),
  ]);
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'hash' }, { value: false }]);
  expect(meter.most).toBe(1);
});

it('decodes one photo at a time', async () => {
  const create = { width: 60, height: 40, channels: 3, background: 'white' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  const { meter, metered } = overlapMeter();
  const { toBuffer } = sharp.prototype;
  vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(function (options) {
    return metered(() => toBuffer.call(this, options));
  });
  const save = async () => 'name';
  await Promise.all([
    storeOriginal(jpeg, save),
    storeOriginal(jpeg, save),
    storeAnnotated(jpeg, save),
  ]);
  expect(meter.most).toBe(1);
});
