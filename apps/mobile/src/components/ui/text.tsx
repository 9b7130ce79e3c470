import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { classNames } from '@/lib/class-names';

const VARIANTS = {
  display: 'text-4xl font-extrabold',
  figure: 'text-2xl font-extrabold',
  title: 'text-lg font-extrabold',
  heading: 'text-base font-extrabold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  secondary: 'text-sm',
  caption: 'text-xs font-semibold',
} as const;

/** In a browser each becomes a class, which costs less to apply than an inline style. */
const INKS = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Left out: soft ink for `secondary` and `caption`, full ink for the rest. */
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color,
  className,
  style,
  ...rest
}: TextProps): ReactElement {
  const usual = variant === 'secondary' || variant === 'caption' ? 'ink-soft' : 'ink';
  const ink = INKS[color ?? usual];
  return (
    <NativeText
      className={classNames(VARIANTS[variant], className)}
      style={style ? [ink, style] : ink}
      {...rest}
    />
  );
}
