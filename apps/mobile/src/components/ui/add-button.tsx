import type { ReactElement } from 'react';
import { shadows } from '@/constants/theme';
import { pinnedText } from '@/lib/large-text';
import { Icon } from './icon';
import { Text } from './text';
import { Touch } from './touch';

/** The floating button of a list. Give it to `<Screen floating>`. */
export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touch
      label={label}
      onPress={onPress}
      className="min-h-button flex-row items-center gap-1.5 rounded-full bg-accent-deep pl-4 pr-5"
      style={{ boxShadow: shadows.floating }}
    >
      <Icon name="add" size={24} color="card" />
      <Text variant="strong" color="card" {...pinnedText()}>
        {label}
      </Text>
    </Touch>
  );
}
