export const RATE_DECIMALS = 4;

const RATE_SCALE = 10 ** RATE_DECIMALS;
const WHOLE = BigInt(100 * RATE_SCALE);

export function hasRatePrecision(rate: number): boolean {
  return Math.round(rate * RATE_SCALE) / RATE_SCALE === rate;
}

/** `rate` percent of a non-negative amount, rounded half up. On integers, as floats lose cents. */
export function percentOf(minor: number, rate: number): number {
  const scaled = BigInt(minor) * BigInt(Math.round(rate * RATE_SCALE));
  return Number((scaled + WHOLE / 2n) / WHOLE);
}
