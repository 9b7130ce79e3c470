import { expect, test } from 'vitest';
import { nextPart } from './split';

test.each([
  [5500, 3, [1834, 1833, 1833]],
  [1001, 3, [335, 333, 333]],
  [2, 5, [1, 1]],
])('%i split %i ways is paid as %j', (total, ways, expected) => {
  const parts = [];
  for (let balance = total; balance > 0; balance -= parts.at(-1)) {
    parts.push(nextPart(balance, 1 + parts.length, { paidBefore: 1, ways }).amount);
  }
  expect(parts).toEqual(expected);
});

test('a part by amount is asked once, and never exceeds a balance that has since fallen', () => {
  const split = { paidBefore: 0, amount: 2000 };
  expect(nextPart(5500, 0, split).amount).toBe(2000);
  expect(nextPart(1500, 0, split).amount).toBe(1500);
  expect(nextPart(3500, 1, split)).toEqual({ amount: 3500 });
});

test('voiding an earlier payment ends the split', () => {
  expect(nextPart(5500, 0, { paidBefore: 1, ways: 2 })).toEqual({ amount: 5500 });
});
