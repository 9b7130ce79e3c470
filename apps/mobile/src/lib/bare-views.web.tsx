import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import type { BareButtonProps, BareIconProps, BareProps, BareTextProps } from './bare-views';

// react-native-web's View, Text and Pressable cost several times as much to render, and each is a
// layer of its own for the browser to sort on every repaint.

const CLAMPS = { 1: 'truncate', 2: 'line-clamp-2 break-words' };

/** A column unless it says otherwise, like a native view. */
const flexOf = (className: string): string =>
  `flex ${className.includes('flex-row') ? '' : 'flex-col'} ${className}`;

export function BareView({ className = '', ...props }: BareProps): ReactElement {
  return <span className={flexOf(className)} {...props} />;
}

/** The browser neither lays out nor paints a strip while it is out of view. */
export function BareStrip(props: BareProps): ReactElement {
  return (
    <div
      className="pointer-events-none absolute inset-y-0 [contain:strict] [content-visibility:auto]"
      {...props}
    />
  );
}

export function BareText({ className = '', lines, ...props }: BareTextProps): ReactElement {
  return <span className={`min-w-0 ${lines ? CLAMPS[lines] : ''} ${className}`} {...props} />;
}

export function BareButton({
  className = '',
  label,
  onPress,
  ...props
}: BareButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      className={`pointer-events-auto text-left -outline-offset-2 active:opacity-70 ${flexOf(className)}`}
      onClick={onPress}
      {...props}
    />
  );
}

/** `lib/glyph` loads the font. */
export function BareIcon({ name, size, color }: BareIconProps): ReactElement {
  const style = { font: `${size}px/1 ${Ionicons.getFontFamily()}`, color: colors[color] };
  return (
    <span aria-hidden style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
