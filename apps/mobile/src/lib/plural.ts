/** The noun for a count, without the count: `plural(2, 'guest')` is "guests". */
export function plural(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}
