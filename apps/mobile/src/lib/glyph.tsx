import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps): ReactElement {
  return <Ionicons aria-hidden {...props} />;
}
