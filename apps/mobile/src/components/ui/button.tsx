import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { classNames } from '@/lib/class-names';
import { pinnedText } from '@/lib/large-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

const VARIANTS = {
  primary: { box: 'bg-accent-deep', color: 'card' },
  outline: { box: 'border border-accent-deep bg-card', color: 'accent-deep' },
  tinted: { box: 'bg-accent-tint', color: 'accent-deep' },
  quiet: { box: '', color: 'accent-deep' },
  danger: { box: 'bg-bad', color: 'card' },
  /** For the dark header. */
  onDark: { box: 'bg-ink-raised', color: 'card' },
} as const satisfies Record<string, { box: string; color: ColorName }>;

const DISABLED = { box: 'bg-line', color: 'ink-soft' } as const;

export interface ButtonProps {
  label: string;
  /** Says more than the label where that repeats down a list: "Check in Ana Silva". */
  spokenLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  variant?: keyof typeof VARIANTS;
  /** 44 high instead of 54, for cards and rows. */
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel, variant = 'primary', compact, icon, busy, disabled } = props;
  const { box, color } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touch
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      className={classNames(
        'max-w-full flex-row items-center justify-center gap-2 rounded-header py-2',
        compact ? 'min-h-target px-4' : 'min-h-button px-5',
        box,
        props.className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
      <Text
        variant={compact ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
        {...(variant === 'onDark' && pinnedText())}
      >
        {label}
      </Text>
    </Touch>
  );
}
