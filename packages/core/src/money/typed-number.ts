import { limits } from '../limits';
import { currencyDecimals, formatMoney } from './currency';
import { RATE_DECIMALS } from './percent';

export type Typed<T> = { ok: true; value: T } | { ok: false; message: string };

type Digits = { whole: string; fraction: string };

const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;
const NOT_A_NUMBER = 'Enter a number, such as 12.50';

function refuse(message: string): Typed<never> {
  return { ok: false, message };
}

/** Reads digits with either decimal mark and any usual grouping. */
function readDigits(text: string, decimals: number): Typed<Digits> {
  const number = text.replace(/[\s'’]+/g, ' ').trim();
  if (/^[-−(]/.test(number)) return refuse('This cannot be negative');
  if (!/^[\d., ]*\d[\d., ]*$/.test(number)) return refuse(NOT_A_NUMBER);

  const [, before, mark, after = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const threeAfterOneMark = /^[1-9]\d{0,2}[.,]\d{3}$/.test(number);
  const isDecimal = decimals > 3 || (decimals === 3 && mark === '.');
  if (threeAfterOneMark && decimals > 0 && !isDecimal) {
    return refuse(
      `"${number}" could be ${before}${after} or ${Number(`${before}.${after}`)}. Type one of those`,
    );
  }

  const onlyGroups = GROUPED.test(number) && !(threeAfterOneMark && isDecimal);
  const [whole, fraction] = before === undefined || onlyGroups ? [number, ''] : [before, after];
  const groupsAreSound = GROUPED.test(whole) && (onlyGroups || !mark || !whole.includes(mark));
  if (!/^\d*$/.test(whole) && !groupsAreSound) {
    return refuse(`The separators in "${number}" are unclear. ${NOT_A_NUMBER}`);
  }
  if (fraction.replace(/0+$/, '').length > decimals) {
    return refuse(
      decimals === 0 ? 'This currency has no decimals' : `Use at most ${decimals} decimals`,
    );
  }
  return {
    ok: true,
    value: {
      whole: whole.replace(/\D/g, ''),
      fraction: fraction.padEnd(decimals, '0').slice(0, decimals),
    },
  };
}

/** What someone typed into a money field, in minor units. Never passes through a float. */
export function parseAmount(text: string, currency: string): Typed<number> {
  const sign = `(?:${currency}|[a-z]{0,2}\\p{Sc})`;
  const bare = text
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`^${sign}|${sign}$`, 'iu'), '');
  if (bare.trim() === '') return refuse('Enter an amount');
  const digits = readDigits(bare, currencyDecimals(currency));
  if (!digits.ok) return digits;
  const minor = Number(digits.value.whole + digits.value.fraction);
  return minor > limits.amountMinor
    ? refuse(`The most is ${formatMoney(limits.amountMinor, currency)}`)
    : { ok: true, value: minor };
}

/** What someone typed into a percentage field: "8,875 %" → 8.875. */
export function parsePercent(text: string): Typed<number> {
  const bare = text.normalize('NFKC').replace('%', '');
  if (bare.trim() === '') return refuse('Enter a percentage');
  const digits = readDigits(bare, RATE_DECIMALS);
  if (!digits.ok) return digits;
  const rate = Number(`0${digits.value.whole}.${digits.value.fraction}`);
  return rate > 100 ? refuse('The most is 100%') : { ok: true, value: rate };
}
