import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { classNames } from '@/lib/class-names';
import { Icon, type IconName } from './icon';
import { Touch } from './touch';

const VARIANTS = {
  plain: { box: '', color: 'ink-soft' },
  tinted: { box: 'bg-accent-tint', color: 'accent-deep' },
  /** For the dark header. */
  onDark: { box: 'bg-ink-raised', color: 'card' },
} as const satisfies Record<string, { box: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({ icon, variant = 'plain', ...touch }: IconButtonProps): ReactElement {
  const { box, color } = VARIANTS[variant];
  return (
    <Touch
      {...touch}
      className={classNames(
        'h-target w-target items-center justify-center rounded-full',
        box,
        touch.disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Touch>
  );
}
