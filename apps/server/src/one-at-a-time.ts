export type Queue = <T>(work: () => Promise<T>) => Promise<T>;

/** For work that takes much memory, which Node would otherwise run four at once. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
