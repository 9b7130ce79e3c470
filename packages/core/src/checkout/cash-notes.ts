import { currencyDecimals } from '../money/currency';

/** What people pay with, in major units: the notes in common use, and the largest coin. */
const NOTES: Record<string, readonly number[]> = {
  USD: [1, 5, 10, 20, 50, 100],
  CAD: [1, 5, 10, 20, 50, 100],
  AUD: [1, 5, 10, 20, 50, 100],
  EUR: [1, 5, 10, 20, 50, 100],
  GBP: [1, 5, 10, 20, 50],
  CHF: [5, 10, 20, 50, 100, 200],
  MXN: [10, 20, 50, 100, 200, 500],
  INR: [10, 50, 100, 200, 500],
  JPY: [500, 1_000, 5_000, 10_000],
  KRW: [1_000, 5_000, 10_000, 50_000],
  KWD: [0.5, 1, 5, 10, 20],
};

const SUGGESTIONS = 4;

/** In minor units. Nearly every other currency has a 1-2-5 series, scaled here to the bill. */
function notesOf(currency: string, due: number): number[] {
  const known = NOTES[currency];
  if (known) return known.map((note) => note * 10 ** currencyDecimals(currency));
  const unit = 10 ** Math.max(0, String(due).length - 2);
  return [1, 5, 10, 20, 50, 100].map((note) => note * unit);
}

/**
 * What a guest is likely to hand over, smallest first: the exact amount, then up to four round
 * ones. 63.40 USD gives 63.40, 65.00, 70.00, 80.00 and 100.00.
 */
export function likelyTenders(due: number, currency: string): number[] {
  const rounded = notesOf(currency, due).map((note) => Math.ceil(due / note) * note);
  const above = [...new Set(rounded)].filter((amount) => amount > due).sort((a, b) => a - b);
  return [due, ...above.slice(-SUGGESTIONS)];
}
