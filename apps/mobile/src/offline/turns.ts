/** Runs steps one after another, in the order they were asked for. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  take<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(step);
    // The caller hears of a failure; the next step only waits for this one to end.
    this.last = Promise.allSettled([result]);
    return result;
  }
}
