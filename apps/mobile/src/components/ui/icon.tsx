import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type ColorName, type Tone } from '@/constants/theme';
import { Glyph, type GlyphProps } from '@/lib/glyph';

export type IconName = GlyphProps['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink-soft' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={colors[color]} />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tint] }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
