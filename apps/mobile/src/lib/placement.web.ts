import type { CSSProperties } from 'react';
import type { Place } from './placement';

/**
 * By margins that cancel out. A browser gives each positioned element a layer, and goes through
 * all layers at every touch and repaint, which on a full day costs frames.
 */
export function placedAt({ left, top, width, height }: Place): CSSProperties {
  const margins = { marginLeft: left, marginTop: top, marginBottom: -(top + height) };
  return { position: 'static', zIndex: 'auto', width, height, ...margins };
}
