export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Equal shares of an amount. The first takes the whole remainder. */
export function equalShares(minor: number, count: number): number[] {
  const share = Math.floor(minor / count);
  return Array.from({ length: count }, (_, index) =>
    index === 0 ? minor - share * (count - 1) : share,
  );
}
