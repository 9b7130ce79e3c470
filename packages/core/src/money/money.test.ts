import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { briefAmount, formatMoney, plainAmount } from './currency';
import { percentOf } from './percent';
import { equalShares, sum } from './shares';
import { parseAmount, parsePercent } from './typed-number';

const seed = 20270106;

describe('percentOf', () => {
  it('rounds half up where floats round down', () => {
    expect(percentOf(11000, 4.35)).toBe(479);
  });

  it('stays exact at the largest amount', () => {
    expect(percentOf(99_999_999_999, 99.9999)).toBe(99_999_899_999);
  });
});

describe('equalShares', () => {
  it('gives the first share the whole remainder', () => {
    expect(equalShares(1001, 3)).toEqual([335, 333, 333]);
  });

  it('never loses a cent', () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 1, max: 20 }), (amount, count) => {
        expect(sum(equalShares(amount, count))).toBe(amount);
      }),
      { seed },
    );
  });
});

describe('parseAmount', () => {
  it.each([
    ['12,50', 'USD', 1250],
    ['12.5', 'USD', 1250],
    ['19.99', 'USD', 1999],
    [' $12.5 ', 'USD', 1250],
    ['1,250.00', 'USD', 125000],
    ['1.250,00 €', 'EUR', 125000],
    ['1\u202f250,5', 'EUR', 125050],
    ["1'250.00", 'CHF', 125000],
    ['1,25,000', 'INR', 12500000],
    ['usd 7', 'USD', 700],
    ['.5', 'USD', 50],
    ['5.', 'USD', 500],
    ['￥１,２５０', 'JPY', 1250],
    ['500.00', 'JPY', 500],
    ['1.250', 'KWD', 1250],
  ])('reads %s in %s', (text, currency, value) => {
    expect(parseAmount(text, currency)).toEqual({ ok: true, value });
  });

  it.each([
    ['1,2,3', 'USD', /separators/],
    ['1,250,00', 'USD', /separators/],
    ['12 50', 'USD', /separators/],
    ['1,250', 'USD', /could be 1250 or 1.25/],
    ['1,250', 'KWD', /could be/],
    ['0.125', 'USD', /at most 2 decimals/],
    ['12.5', 'JPY', /no decimals/],
    ['-4', 'USD', /negative/],
    ['1e3', 'USD', /Enter a number/],
    ['', 'USD', /Enter an amount/],
    ['9999999999999', 'USD', /The most/],
  ])('explains why it refuses "%s" in %s', (text, currency, message) => {
    expect(parseAmount(text, currency)).toEqual({
      ok: false,
      message: expect.stringMatching(message),
    });
  });

  it('reads back whatever the app shows', () => {
    const amounts = fc.integer({ min: 0, max: 100_000_000_000 });
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'CAD', 'COP'),
        (value, currency) => {
          expect(parseAmount(formatMoney(value, currency), currency)).toEqual({ ok: true, value });
          expect(parseAmount(plainAmount(value, currency), currency)).toEqual({ ok: true, value });
        },
      ),
      { seed },
    );
  });
});

describe('parsePercent', () => {
  it.each([
    ['8,875 %', 8.875],
    ['8.875', 8.875],
    ['40', 40],
  ])('reads %s', (text, value) => {
    expect(parsePercent(text)).toEqual({ ok: true, value });
  });

  it('refuses more than the whole', () => {
    expect(parsePercent('101')).toEqual({ ok: false, message: 'The most is 100%' });
  });
});

describe('briefAmount', () => {
  it.each([
    [42_050, 'USD', '421'],
    [-4_200, 'USD', '-42'],
    [999_950, 'USD', '10k'],
    [48_000, 'JPY', '48k'],
    [2_350_001, 'VND', '2.4M'],
  ])('shows %i %s as %s', (minor, currency, text) => {
    expect(briefAmount(minor, currency)).toBe(text);
  });
});
