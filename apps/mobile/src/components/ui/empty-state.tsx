import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, type Tone } from '@/constants/theme';
import { Button } from './button';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** What to do next. */
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, message, hint, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-5 py-10">
      <IconCircle name={icon} tone={tone} size={64} />
      <Text variant="heading" className="mt-1 text-center">
        {message}
      </Text>
      {hint ? (
        <Text variant="secondary" className="max-w-[360px] text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button compact variant="outline" className="mt-2" {...action} />}
    </View>
  );
}

export function Spinner(): ReactElement {
  return (
    <View className="items-center py-10">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
    </View>
  );
}
