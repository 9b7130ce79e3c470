import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { classNames } from '@/lib/class-names';

export interface TouchProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** What a screen reader says. `null` lets it read the text inside. */
  label: string | null;
  onPress?: () => void;
  children?: ReactNode;
}

/** The base of everything that can be tapped: it has a role and shows that it is pressed. */
export function Touch({
  label,
  role = 'button',
  className,
  onPress,
  ...rest
}: TouchProps): ReactElement {
  // In a browser the space bar presses only buttons, though it should tick and choose too.
  const spaceBar = role !== 'button' && {
    onKeyDown: (event: { key: string; preventDefault: () => void }) => {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      className={classNames('active:opacity-70', className)}
      onPress={() => onPress?.()}
      {...spaceBar}
      {...rest}
    />
  );
}
