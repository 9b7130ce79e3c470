import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '@/lib/large-text';
import { Text } from './text';

interface SectionTitleProps {
  title: string;
  /** A compact button or a figure, at the right, or under the title when there is no room. */
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View className="mt-2 flex-row flex-wrap items-center gap-2">
      <View className="h-4 w-1.5 rounded-full bg-accent" />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        className={isTextLarge() ? 'max-w-[90%] grow' : 'flex-1'}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
