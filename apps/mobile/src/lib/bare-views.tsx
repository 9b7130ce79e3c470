import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { sizes, type ColorName } from '@/constants/theme';

// For what the day grid draws by the hundred. In a browser these are single DOM elements.

export interface BareProps {
  className?: string;
  style?: {
    left?: number;
    top?: number;
    width?: number;
    height?: number;
    backgroundColor?: string;
    borderLeftColor?: string;
  };
  children?: ReactNode;
}

export interface BareTextProps extends BareProps {
  lines?: 1 | 2;
}

export interface BareButtonProps extends BareProps {
  label: string;
  onPress: () => void;
}

export interface BareIconProps {
  name: IconName;
  size: number;
  color: ColorName;
}

export function BareView(props: BareProps): ReactElement {
  return <View {...props} />;
}

/** A full-height strip that holds cards, and lets taps between them through. */
export function BareStrip(props: BareProps): ReactElement {
  return <View pointerEvents="box-none" className="absolute inset-y-0" {...props} />;
}

export function BareText({ lines, ...props }: BareTextProps): ReactElement {
  return <Text numberOfLines={lines} maxFontSizeMultiplier={sizes.largestGridText} {...props} />;
}

export function BareButton(props: BareButtonProps): ReactElement {
  return <Touch {...props} />;
}

export function BareIcon(props: BareIconProps): ReactElement {
  return <Icon {...props} />;
}
