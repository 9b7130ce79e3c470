/** A phone stores and sends off the thread that draws, so neither holds up a frame. */
export function afterPaint(): Promise<void> {
  return Promise.resolve();
}
