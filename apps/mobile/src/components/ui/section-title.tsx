import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface SectionTitleProps {
  title: string;
  /** A compact button or a figure, at the right. */
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View className="mt-2 flex-row items-center gap-2">
      <View className="h-4 w-1.5 rounded-full bg-accent" />
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}
