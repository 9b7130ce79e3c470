import { evenSplit } from './tender';

/** Even parts, or one amount. `paidBefore` counts the payments that had succeeded by then. */
export type Split = { paidBefore: number } & ({ ways: number } | { amount: number });

export interface Part {
  amount: number;
  /** Absent when no split is running, and the part is the whole balance. */
  name?: string;
}

/** What the next payment is for. Even parts come from the balance, so a short approval carries over. */
export function nextPart(balance: number, paidCount: number, split: Split | null): Part {
  const whole = { amount: balance };
  if (!split || balance <= 0) return whole;
  const done = paidCount - split.paidBefore;
  if ('amount' in split) {
    return done === 0 ? { amount: Math.min(split.amount, balance), name: 'This part' } : whole;
  }
  if (done < 0 || done >= split.ways) return whole;
  const [amount = balance] = evenSplit(balance, split.ways - done);
  return { amount, name: `Part ${done + 1} of ${split.ways}` };
}
