import { currencyDecimals, plainAmount } from '@salon/core/money/currency';

// nexo counts in major units, as JSON numbers.

export function toMajorUnits(minor: number, currency: string): number {
  return Number(plainAmount(minor, currency));
}

export function toMinorUnits(major: number, currency: string): number {
  return Math.round(major * 10 ** currencyDecimals(currency));
}
