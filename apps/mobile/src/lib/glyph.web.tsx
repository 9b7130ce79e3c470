import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { GlyphProps } from './glyph';

// Once for all: the library's own component searches the page's styles for the font at each mount.
Ionicons.loadFont().catch((error: unknown) => console.warn('The icons did not load', error));

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <div
      aria-hidden
      className="plain-text select-none"
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, color }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </div>
  );
}
