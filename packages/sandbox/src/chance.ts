import { createHash } from 'node:crypto';

export interface Chance {
  /** A whole number from 0 up to, but not including, `bound`. */
  below(bound: number): number;
  percent(likelihood: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

/** The same choices for the same seed. */
export function chanceFrom(seed: string): Chance {
  let drawn = 0;
  const below = (bound: number): number =>
    createHash('md5').update(`${seed} ${drawn++}`).digest().readUInt32BE() % bound;
  return {
    below,
    percent: (likelihood) => below(100) < likelihood,
    pick: (choices) => choices[below(choices.length)] as never,
  };
}

/** The same UUID for the same seed. */
export function idFrom(seed: string): string {
  const hex = createHash('md5').update(seed).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
