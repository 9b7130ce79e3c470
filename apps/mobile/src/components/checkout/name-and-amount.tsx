import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { isTextLarge } from '@/lib/large-text';

/** The first line of a row. An amount that would squeeze the name goes under it. */
export function NameAndAmount({ name, amount }: { name: string; amount: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="strong" className={isTextLarge() ? 'w-full' : 'shrink grow basis-[58%]'}>
        {name}
      </Text>
      <Text variant="strong">{amount}</Text>
    </View>
  );
}
