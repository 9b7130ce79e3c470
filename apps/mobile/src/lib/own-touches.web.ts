/**
 * Chrome takes a quick stroke for a fling, even with `touch-action: none`, and spends the next tap
 * on stopping it. It also sends a click after a tap, to any dialog that the tap has opened.
 */
export function ownTouches(surface: HTMLElement | null): () => void {
  const claim = (event: TouchEvent): void => event.preventDefault();
  surface?.addEventListener('touchstart', claim, { passive: false });
  return () => surface?.removeEventListener('touchstart', claim);
}
