/** A ref that animates its element off the main thread, unless the person has asked for less motion. */
export function animated(
  frames: PropertyIndexedKeyframes,
  timing: KeyframeAnimationOptions,
): (element: HTMLElement | null) => void {
  return (element) => {
    if (!matchMedia('(prefers-reduced-motion: reduce)').matches) element?.animate(frames, timing);
  };
}
