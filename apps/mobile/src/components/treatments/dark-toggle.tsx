import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { classNames } from '@/lib/class-names';
import { pinnedText } from '@/lib/large-text';

interface DarkToggleProps {
  icon: IconName;
  label: string;
  on: boolean;
  /** A switch is a round icon. A radio is one of a row of tools, with its name showing. */
  role?: 'switch' | 'radio';
  onPress: () => void;
}

export function DarkToggle({ icon, on, role = 'switch', ...touch }: DarkToggleProps): ReactElement {
  const color = on ? 'ink' : 'card';
  return (
    <Touch
      {...touch}
      role={role}
      aria-checked={on}
      className={classNames(
        'items-center justify-center',
        role === 'radio'
          ? 'min-h-button flex-1 rounded-card py-1'
          : 'h-target w-target rounded-full',
        on ? 'bg-card' : 'bg-ink-raised',
      )}
    >
      <Icon name={icon} size={22} color={color} />
      {role === 'radio' && (
        <Text variant="caption" color={color} {...pinnedText()}>
          {touch.label}
        </Text>
      )}
    </Touch>
  );
}
